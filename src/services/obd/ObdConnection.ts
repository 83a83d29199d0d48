import pLimit from 'p-limit';

import { messageOf, UserFacingError } from '@/lib/errors';
import { Listeners } from '@/services/recorder/Listeners';
import { setDeadline } from '@/services/timers/deadlines';

import { CommandChannel } from './elm327/CommandChannel';
import { Elm327Client } from './elm327/Elm327Client';
import type { OpenLink } from './links/link';
import { pollEngine } from './pollEngine';
import { OBD_OFF, type EngineValues, type ObdState } from './state';

const RETRY_DELAY_MS = 5000;
/** A round of requests takes about a second on the slowest buses. */
const FRESH_FOR_MS = 2000;

export interface Adapter {
  demo: boolean;
  openLink: OpenLink;
}

interface Session {
  channel: CommandChannel | null;
  client: Elm327Client | null;
  cancelRetry?(): void;
}

/** Keeps one adapter connected, retrying for as long as it is wanted, and holds its values. */
export class ObdConnection {
  private state = OBD_OFF;
  private valuesReadAt = 0;
  private session: Session | null = null;
  private readonly inTurn = pLimit(1);
  private readonly listeners = new Listeners();

  readonly getState = (): ObdState => this.state;
  readonly subscribe = this.listeners.subscribe;

  connect(adapter: Adapter): void {
    this.disconnect();
    this.session = { channel: null, client: null };
    this.update({ status: 'connecting', demo: adapter.demo });
    this.startAttempt(adapter, this.session);
  }

  disconnect(): void {
    const { session } = this;
    if (!session) return;
    this.session = null;
    session.cancelRetry?.();
    session.channel?.close();
    this.update(OBD_OFF);
  }

  /** Only fresh values, and never a demo's in a real drive or a vehicle's in a demo drive. */
  valuesForSample(drive: { demo: boolean }): EngineValues | null {
    const { status, demo, values } = this.state;
    const fresh = status === 'connected' && Date.now() - this.valuesReadAt <= FRESH_FOR_MS;
    return fresh && demo === drive.demo ? values : null;
  }

  async readFaultCodes(): Promise<string[]> {
    return this.connectedClient().readFaultCodes();
  }

  async clearFaultCodes(): Promise<void> {
    return this.connectedClient().clearFaultCodes();
  }

  private connectedClient(): Elm327Client {
    if (!this.session?.client) throw new UserFacingError('The adapter isn’t connected.');
    return this.session.client;
  }

  private startAttempt(adapter: Adapter, session: Session): void {
    const attempt = (): Promise<void> => this.attempt(adapter, session);
    // An adapter takes one connection, so an abandoned attempt must let go of it first.
    void (adapter.demo ? attempt() : this.inTurn(attempt));
  }

  private async attempt(adapter: Adapter, session: Session): Promise<void> {
    if (session !== this.session) return;
    try {
      session.channel = await CommandChannel.open(adapter.openLink);
      if (session !== this.session) return;
      session.client = await Elm327Client.connect(session.channel);
      await pollEngine(session.client, (values) => {
        if (session !== this.session) return;
        this.valuesReadAt = Date.now();
        this.update({ status: 'connected', values, problem: null });
      });
    } catch (error) {
      if (session !== this.session) return;
      session.cancelRetry = setDeadline(() => this.startAttempt(adapter, session), RETRY_DELAY_MS);
      this.update({
        status: this.state.status === 'connecting' ? 'connecting' : 'lost',
        problem: messageOf(error, 'The adapter can’t be reached.'),
      });
    } finally {
      session.channel?.close();
      session.channel = session.client = null;
    }
  }

  private update(change: Partial<ObdState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.notify();
  }
}
