import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { letScreenUpdate } from '@/services/timers/letScreenUpdate';

import { exportFileName } from './fileName';
import { EXPORT_FORMATS, type ExportFormat, type ExportParts, type TemporaryExport } from './types';

let latestObjectUrl: string | null = null;

export async function removeTemporaryExports(): Promise<void> {
  if (latestObjectUrl) URL.revokeObjectURL(latestObjectUrl);
  latestObjectUrl = null;
}

export async function writeExport(
  title: string,
  format: ExportFormat,
  parts: ExportParts,
): Promise<TemporaryExport> {
  await removeTemporaryExports();
  const content: BlobPart[] = [];
  for (const part of parts) {
    content.push(part);
    await letScreenUpdate();
  }
  const blob = new Blob(content, { type: EXPORT_FORMATS[format].mimeType });
  latestObjectUrl = URL.createObjectURL(blob);
  return { uri: latestObjectUrl, fileName: exportFileName(title, format), format };
}

export async function captureExport(title: string, view: View): Promise<TemporaryExport> {
  const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
  return { uri, fileName: exportFileName(title, 'png'), format: 'png' };
}

/** A browser has no share sheet for files, so the export is downloaded. */
export async function shareExport({ uri, fileName }: TemporaryExport): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
