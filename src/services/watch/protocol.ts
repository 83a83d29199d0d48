import { z } from 'zod';

// targets/watch/PhoneLink.swift is the other end. The watch asks, and the phone only answers.

export const watchRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('status') }),
  z.object({
    type: z.enum(['start', 'stop']),
    /** The same in each retry of one tap. */
    commandId: z.string().min(1),
    /** Epoch milliseconds. */
    tappedAt: z.number(),
  }),
]);

export type WatchCommand = Exclude<z.infer<typeof watchRequestSchema>, { type: 'status' }>;

export type WatchAcknowledgement = {
  commandId: string;
  /** Why nothing was done. Empty when the command was carried out. */
  refusal: string;
};

/** Ready to show. WatchConnectivity carries no nulls, so an absent value is empty text. */
export type WatchStatus = {
  state: string;
  speed: string;
  gForces: string;
  /** The live figure and marks, or else the results of the last drive. */
  times: string[];
  recording: boolean;
};

export type WatchReply = WatchStatus & Partial<WatchAcknowledgement>;

/** Gives the answer to a message, or null for one that it doesn't understand. */
export type WatchResponder = (message: unknown) => WatchReply | null;
