import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { exportFileName } from './fileName';
import {
  EXPORT_FORMATS,
  type ExportContent,
  type ExportFormat,
  type TemporaryExport,
} from './types';

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

/**
 * A file can't go as soon as the share sheet closes, since on Android the receiving app may still
 * be reading it.
 */
export async function removeTemporaryExports(): Promise<void> {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

export async function writeExport(
  title: string,
  format: ExportFormat,
  content: ExportContent,
  encoding: 'utf8' | 'base64' = 'utf8',
): Promise<TemporaryExport> {
  await removeTemporaryExports();
  const fileName = exportFileName(title, format);
  const file = new File(exportFolder(), fileName);
  file.create({ intermediates: true });
  file.write(content, { encoding });
  return { uri: file.uri, fileName, format };
}

/** Captures to memory, so that no copy is left outside the export folder. */
export async function captureExport(title: string, view: View): Promise<TemporaryExport> {
  const image = await captureRef(view, { format: 'png', result: 'base64' });
  return writeExport(title, 'png', image, 'base64');
}

export const shareExport = ({ uri, format }: TemporaryExport): Promise<void> =>
  shareAsync(uri, EXPORT_FORMATS[format]);
