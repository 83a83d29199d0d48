import { answersMode, hexByte, type Bus, type Message, type Reply } from './messages';

export const READ_FAULT_CODES = 0x03;
export const CLEAR_FAULT_CODES = 0x04;

function codeName(high: number, low: number): string {
  return 'PCBU'[high >> 6] + hexByte(high & 0x3f) + hexByte(low);
}

/** Null when the message's length doesn't fit its contents. */
function codesIn({ bytes }: Message, bus: Bus): string[] | null {
  // Only CAN puts a count before the codes. The others pad each frame to three with zeros.
  const pairs = bytes.slice(bus === 'can' ? 2 : 1);
  const codes: string[] = [];
  for (let at = 0; at < pairs.length; at += 2) {
    if (pairs[at] === 0 && !pairs[at + 1]) continue;
    if (at + 1 === pairs.length) return null;
    codes.push(codeName(pairs[at], pairs[at + 1]));
  }
  return bus !== 'can' || codes.length === bytes[1] ? codes : null;
}

/** Every unit's codes, sorted. Null unless the whole reply is sound, since a part would mislead. */
export function faultCodesIn(reply: Reply, bus: Bus): string[] | null {
  const answers = reply.messages.filter((message) => answersMode(message, READ_FAULT_CODES));
  if (reply.damaged || (answers.length === 0 && !reply.noData)) return null;
  const codes = new Set<string>();
  for (const answer of answers) {
    const own = codesIn(answer, bus);
    if (!own) return null;
    own.forEach((code) => codes.add(code));
  }
  return [...codes].sort();
}
