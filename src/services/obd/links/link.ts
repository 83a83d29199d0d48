import { UserFacingError } from '@/lib/errors';

/** An open two-way text connection to an adapter. */
export interface AdapterLink {
  write(text: string): Promise<void>;
  /** Safe to repeat. */
  close(): void;
}

export interface LinkListener {
  /** Text arrives in pieces of any size. */
  onText(text: string): void;
  onClosed(): void;
}

export type OpenLink = (listener: LinkListener) => Promise<AdapterLink>;

export const CONNECT_TIMEOUT_MS = 5000;

/** A browser has neither Bluetooth LE serial links nor TCP sockets. */
export const needsPhone = (): Promise<never> =>
  Promise.reject(new UserFacingError('A real adapter needs the phone app.'));
