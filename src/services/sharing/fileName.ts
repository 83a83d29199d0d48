import type { ExportFormat } from './types';

/** At up to 4 bytes each, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;

/** Keeps letters and digits of any script, so that a user's name can't form a path or a formula. */
export function exportFileName(title: string, format: ExportFormat): string {
  const words = title.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const stem = [...words.join('-')].slice(0, MAX_CHARACTERS).join('').replace(/-$/, '');
  return `${stem}.${format}`;
}
