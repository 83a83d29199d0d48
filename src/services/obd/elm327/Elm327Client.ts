import { UserFacingError } from '@/lib/errors';

import type { CommandChannel } from './CommandChannel';
import { CLEAR_FAULT_CODES, faultCodesIn, READ_FAULT_CODES } from './faultCodes';
import { answersMode, hexByte, readReply, refusesMode, type Bus, type Reply } from './messages';
import {
  pidData,
  READ_LIVE_DATA,
  SUPPORT_BYTES,
  SUPPORT_PIDS,
  supportedIds,
  type Pid,
} from './pids';
import { setUpAdapter, vehicleSilentError } from './setUp';

const LIVE_DATA_TIMEOUT_MS = 1000;
const FAULT_CODE_TIMEOUT_MS = 5000;
const FAULT_CODE_ATTEMPTS = 4;
const SUPPORT_ATTEMPTS = 3;

/** OBD2 requests to a vehicle. Every method rejects once the link has closed. */
export class Elm327Client {
  private readonly supported = new Set<number>();

  private constructor(
    private readonly channel: CommandChannel,
    private readonly bus: Bus,
  ) {}

  static async connect(channel: CommandChannel): Promise<Elm327Client> {
    const client = new Elm327Client(channel, await setUpAdapter(channel));
    await client.learnSupport();
    return client;
  }

  supports(pid: Pid): boolean {
    return this.supported.has(pid.id);
  }

  /** Null when the vehicle gave no sound answer this time. */
  async read(pid: Pid): Promise<number | null> {
    const [data] = await this.readPid(pid.id, pid.byteCount);
    return data ? pid.decode(data) : null;
  }

  /** The adapter's text has no checksum on CAN, so a list counts only when it comes twice. */
  async readFaultCodes(): Promise<string[]> {
    const seen = new Set<string>();
    for (let attempt = 0; attempt < FAULT_CODE_ATTEMPTS; attempt++) {
      const reply = await this.askMode(READ_FAULT_CODES);
      const codes = reply && faultCodesIn(reply, this.bus);
      if (!codes) continue;
      if (seen.has(codes.join())) {
        // Some units say nothing when they have no codes, and so does one that is switched off.
        if (reply.noData && (await this.readSupport(0x00)).length === 0) throw vehicleSilentError();
        return codes;
      }
      seen.add(codes.join());
    }
    throw new UserFacingError('The fault codes didn’t come through clearly. Read them again.');
  }

  async clearFaultCodes(): Promise<void> {
    const messages = (await this.askMode(CLEAR_FAULT_CODES))?.messages ?? [];
    if (messages.some((message) => answersMode(message, CLEAR_FAULT_CODES))) return;
    throw new UserFacingError(
      'The vehicle didn’t clear the codes. Stop the engine, leave the ignition on and try again.',
    );
  }

  private async learnSupport(): Promise<void> {
    for (const supportPid of SUPPORT_PIDS) {
      const ids = await this.readSupport(supportPid);
      ids.forEach((id) => this.supported.add(id));
      if (!ids.includes(supportPid + 0x20)) break;
    }
    if (this.supported.size === 0) throw vehicleSilentError();
  }

  private async readSupport(supportPid: number): Promise<number[]> {
    for (let attempt = 0; attempt < SUPPORT_ATTEMPTS; attempt++) {
      const answers = await this.readPid(supportPid, SUPPORT_BYTES);
      if (answers.length > 0) return answers.flatMap((bits) => supportedIds(supportPid, bits));
    }
    return [];
  }

  private async readPid(id: number, byteCount: number): Promise<number[][]> {
    const dataIn = (reply: Reply): number[][] => pidData(reply, id, byteCount);
    const answered = (reply: Reply): boolean => dataIn(reply).length > 0;
    const reply = await this.ask([READ_LIVE_DATA, id], LIVE_DATA_TIMEOUT_MS, answered);
    return reply ? dataIn(reply) : [];
  }

  private askMode(mode: number): Promise<Reply | null> {
    return this.ask([mode], FAULT_CODE_TIMEOUT_MS, ({ messages }) =>
      messages.some((message) => answersMode(message, mode)),
    );
  }

  /** A reply that only answers an earlier request is passed over, and the wait goes on. */
  private ask(
    bytes: number[],
    timeoutMs: number,
    answered: (reply: Reply) => boolean,
  ): Promise<Reply | null> {
    return this.channel.ask({
      command: bytes.map(hexByte).join(''),
      timeoutMs,
      read: (lines) => {
        const reply = readReply(lines, this.bus);
        const refused = reply.messages.some((message) => refusesMode(message, bytes[0]));
        return answered(reply) || refused || reply.noData || reply.damaged ? reply : null;
      },
    });
  }
}
