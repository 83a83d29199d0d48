const LONGEST_QUOTE = 40;

/** A file that can't be read as a recording. The message is written for the user. */
export class RecordingError extends Error {
  override readonly name = 'RecordingError';

  constructor(
    cause: string,
    readonly line: number | null = null,
  ) {
    super(line === null ? cause : `Line ${line}: ${cause}`);
  }
}

/** A piece of the file, made short and printable for a message. */
export function quote(text: string): string {
  const printable = text.trim().replace(/[\u0000-\u001f\u007f-\u009f]/g, '?');
  return `"${printable.slice(0, LONGEST_QUOTE)}${printable.length > LONGEST_QUOTE ? '…' : ''}"`;
}
