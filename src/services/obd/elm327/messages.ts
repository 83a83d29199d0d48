/** How the vehicle's bus frames a message. The adapter shows the frames whole, with headers. */
export type Bus = 'j1850' | 'kline' | 'can';

/** One control unit's whole answer, from the mode byte on. */
export interface Message {
  unit: string;
  bytes: number[];
}

export interface Reply {
  /** In order of address, so that the engine's unit comes first. */
  messages: Message[];
  /** Some line was neither part of a whole message nor a harmless remark. */
  damaged: boolean;
  /** The adapter says that no unit answered. */
  noData: boolean;
}

const CAN_FRAME = /^(7E[89A-F]|18DAF1[0-9A-F]{2})((?:[0-9A-F]{2}){2,8})$/;
/** Three header bytes, up to seven of data, and a check byte. */
const SERIAL_FRAME = /^(?:[0-9A-F]{2}){5,11}$/;
const PROGRESS_REMARK = /^(SEARCHING\.*|BUSINIT:\.*(OK)?)/;

const SINGLE_FRAME = 0;
const FIRST_FRAME = 1;
const CONSECUTIVE_FRAME = 2;
const CAN_FRAME_BYTES = 8;

/** From the answer to ATDPN, whose leading A only says that the protocol was searched for. */
export function busOf(protocol: string): Bus | null {
  if (/^A?[12]$/.test(protocol)) return 'j1850';
  if (/^A?[345]$/.test(protocol)) return 'kline';
  return /^A?[6-9]$/.test(protocol) ? 'can' : null;
}

export const hexByte = (byte: number): string => byte.toString(16).padStart(2, '0').toUpperCase();

const toBytes = (hex: string): number[] =>
  (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));

const byteSum = (bytes: number[]): number => bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;

function j1850Crc(bytes: number[]): number {
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0x1d : 0)) & 0xff;
  }
  return crc ^ 0xff;
}

type Assembly = Pick<Reply, 'messages' | 'damaged'>;

function readSerialFrames(lines: string[], checkByteOf: (bytes: number[]) => number): Assembly {
  const messages = lines.flatMap((line): Message[] => {
    if (!SERIAL_FRAME.test(line)) return [];
    const bytes = toBytes(line);
    const checkByte = bytes.pop();
    return checkByte === checkByteOf(bytes)
      ? [{ unit: line.slice(4, 6), bytes: bytes.slice(3) }]
      : [];
  });
  return { messages, damaged: messages.length < lines.length };
}

/** ISO 15765-2. Frames of different units may interleave. */
function readCanFrames(lines: string[]): Assembly {
  const messages: Message[] = [];
  const unfinished = new Map<string, { length: number; bytes: number[]; frames: number }>();

  function take(unit: string, [control, ...data]: number[]): boolean {
    const [kind, number] = [control >> 4, control & 0x0f];
    const isFull = data.length === CAN_FRAME_BYTES - 1;
    const long = unfinished.get(unit);
    unfinished.delete(unit);

    if (kind === SINGLE_FRAME && number > 0 && number <= data.length) {
      messages.push({ unit, bytes: data.slice(0, number) });
      return !long;
    }
    if (kind === FIRST_FRAME && isFull) {
      unfinished.set(unit, { length: number * 256 + data[0], bytes: data.slice(1), frames: 1 });
      return !long;
    }
    if (kind !== CONSECUTIVE_FRAME || !long || number !== long.frames % 16) return false;

    const bytes = [...long.bytes, ...data];
    if (bytes.length >= long.length) messages.push({ unit, bytes: bytes.slice(0, long.length) });
    else if (isFull) unfinished.set(unit, { ...long, bytes, frames: long.frames + 1 });
    else return false;
    return true;
  }

  let damaged = false;
  for (const line of lines) {
    const frame = CAN_FRAME.exec(line);
    if (!frame || !take(frame[1], toBytes(frame[2]))) damaged = true;
  }
  return { messages, damaged: damaged || unfinished.size > 0 };
}

export function readReply(lines: string[], bus: Bus): Reply {
  const frames = lines
    .map((line) => line.replace(PROGRESS_REMARK, ''))
    .filter((line) => line !== '' && line !== 'NODATA');
  const { messages, damaged } =
    bus === 'can'
      ? readCanFrames(frames)
      : readSerialFrames(frames, bus === 'j1850' ? j1850Crc : byteSum);
  messages.sort((a, b) => parseInt(a.unit, 16) - parseInt(b.unit, 16));
  return { messages, damaged, noData: lines.some((line) => line.endsWith('NODATA')) };
}

const REFUSAL = 0x7f;
const STILL_WORKING = 0x78;

export const answersMode = ({ bytes }: Message, mode: number): boolean => bytes[0] === 0x40 + mode;

export const refusesMode = ({ bytes }: Message, mode: number): boolean =>
  bytes[0] === REFUSAL && bytes[1] === mode && bytes[2] !== STILL_WORKING;
