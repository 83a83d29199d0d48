import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { UserFacingError } from '@/lib/errors';
import { letScreenUpdate } from '@/services/timers/letScreenUpdate';

import { exportFileName } from './fileName';
import { EXPORT_FORMATS, type ExportFormat, type ExportParts, type TemporaryExport } from './types';

const WRITE_FAILED = 'The file could not be written. Free some space and try again.';

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

/**
 * A file can't go as soon as the share sheet closes, since on Android the receiving app may still
 * be reading it.
 */
export async function removeTemporaryExports(): Promise<void> {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

async function createExport(
  title: string,
  format: ExportFormat,
  fill: (file: File) => Promise<void> | void,
): Promise<TemporaryExport> {
  await removeTemporaryExports();
  const fileName = exportFileName(title, format);
  const file = new File(exportFolder(), fileName);
  try {
    file.create({ intermediates: true });
    await fill(file);
  } catch (cause) {
    // Half a file on a full phone would take the room that drives need.
    await removeTemporaryExports();
    throw new UserFacingError(WRITE_FAILED, { cause });
  }
  return { uri: file.uri, fileName, format };
}

export const writeExport = (
  title: string,
  format: ExportFormat,
  parts: ExportParts,
): Promise<TemporaryExport> =>
  createExport(title, format, async (file) => {
    // Through a handle, because on iOS `write` with `append` crashes when the disk is full.
    const handle = file.open();
    try {
      for (const part of parts) {
        handle.writeBytes(typeof part === 'string' ? new TextEncoder().encode(part) : part);
        await letScreenUpdate();
      }
    } finally {
      handle.close();
    }
  });

/** Captures to memory, so that no copy is left outside the export folder. */
export async function captureExport(title: string, view: View): Promise<TemporaryExport> {
  const image = await captureRef(view, { format: 'png', result: 'base64' });
  return createExport(title, 'png', (file) => file.write(image, { encoding: 'base64' }));
}

export const shareExport = ({ uri, format }: TemporaryExport): Promise<void> =>
  shareAsync(uri, EXPORT_FORMATS[format]);
