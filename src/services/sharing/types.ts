export const EXPORT_FORMATS = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  gif: { mimeType: 'image/gif', UTI: 'com.compuserve.gif' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
} as const;
export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** A file's content in order. A generator's parts need never be in memory together. */
export type ExportParts = (string | Uint8Array<ArrayBuffer>)[] | Generator<string>;

/** A file that waits for the share sheet. It lasts until the next export or launch. */
export interface TemporaryExport {
  uri: string;
  fileName: string;
  format: ExportFormat;
}
