import { answersMode, type Reply } from './messages';

export const READ_LIVE_DATA = 0x01;

export interface Pid {
  id: number;
  byteCount: number;
  decode(data: number[]): number;
}

const temperature = (id: number): Pid => ({ id, byteCount: 1, decode: ([a]) => a - 40 });
const pressure = (id: number): Pid => ({ id, byteCount: 1, decode: ([a]) => a });

/** SAE J1979, mode 01. */
export const PIDS = {
  rpm: { id: 0x0c, byteCount: 2, decode: ([a, b]) => Math.round((256 * a + b) / 4) },
  throttlePct: { id: 0x11, byteCount: 1, decode: ([a]) => (100 * a) / 255 },
  manifoldKpa: pressure(0x0b),
  airKpa: pressure(0x33),
  coolantC: temperature(0x05),
  intakeC: temperature(0x0f),
  oilC: temperature(0x5c),
} satisfies Record<string, Pid>;

export type PidName = keyof typeof PIDS;

/** Each of these answers with a bit for each of the next 32 PIDs. */
export const SUPPORT_PIDS = [0x00, 0x20, 0x40];
export const SUPPORT_BYTES = 4;

export function supportedIds(supportPid: number, bits: number[]): number[] {
  return Array.from({ length: SUPPORT_BYTES * 8 }, (_, index) => index)
    .filter((index) => bits[index >> 3] & (0x80 >> (index & 7)))
    .map((index) => supportPid + index + 1);
}

/** The data from each unit that answered this PID. Answers to other requests are left out. */
export function pidData(reply: Reply, id: number, byteCount: number): number[][] {
  return reply.messages
    .filter((message) => answersMode(message, READ_LIVE_DATA) && message.bytes[1] === id)
    .map(({ bytes }) => bytes.slice(2))
    .filter((data) => data.length >= byteCount);
}
