import pLimit from 'p-limit';

import { UserFacingError } from '@/lib/errors';
import { setDeadline } from '@/services/timers/deadlines';

import type { AdapterLink, OpenLink } from '../links/link';

const PROMPT = '>';
/** Far above any real reply, so that a stream with no prompt can't fill the memory. */
const MAX_REPLY_CHARS = 16_384;

interface Request<Answer> {
  command: string;
  timeoutMs: number;
  /** Given a reply's lines, in capitals and without spaces. Null passes over a stray reply. */
  read(lines: string[]): Answer | null;
}

interface Waiter {
  onReply(lines: string[]): void;
  onClosed(): void;
}

const closedError = (): Error => new UserFacingError('The adapter closed the connection.');

function toLines(reply: string): string[] {
  return reply
    .replace(/[\0 ]/g, '')
    .toUpperCase()
    .split(/[\r\n]+/)
    .filter((line) => line !== '');
}

/** Sends an ELM327 one command at a time, and cuts what comes back into replies at each prompt. */
export class CommandChannel {
  /** Undefined only while `open` runs. */
  private link: AdapterLink | undefined;
  private received = '';
  private waiter: Waiter | null = null;
  private readonly inTurn = pLimit(1);
  private closed = false;

  static async open(openLink: OpenLink): Promise<CommandChannel> {
    const channel = new CommandChannel();
    channel.link = await openLink({
      onText: (text) => channel.receive(text),
      onClosed: () => channel.close(),
    });
    return channel;
  }

  /** Null when no answer came in time. Rejects once the link has closed. */
  ask<Answer>(request: Request<Answer>): Promise<Answer | null> {
    return this.inTurn(() => this.exchange(request));
  }

  close(): void {
    this.closed = true;
    this.waiter?.onClosed();
    this.link?.close();
  }

  private async exchange<Answer>({
    command,
    timeoutMs,
    read,
  }: Request<Answer>): Promise<Answer | null> {
    if (this.closed) throw closedError();
    let cancelTimeout: (() => void) | undefined;
    try {
      return await new Promise<Answer | null>((resolve, reject) => {
        cancelTimeout = setDeadline(() => resolve(null), timeoutMs);
        this.received = '';
        this.waiter = {
          onReply: (lines) => {
            const answer = read(lines.filter((line) => line !== command));
            if (answer !== null) resolve(answer);
          },
          onClosed: () => reject(closedError()),
        };
        this.link?.write(`${command}\r`).catch(() => this.close());
      });
    } finally {
      cancelTimeout?.();
      this.waiter = null;
    }
  }

  private receive(text: string): void {
    const replies = (this.received + text).split(PROMPT);
    this.received = replies.pop() ?? '';
    for (const reply of replies) this.waiter?.onReply(toLines(reply));
    if (this.received.length > MAX_REPLY_CHARS) this.close();
  }
}
