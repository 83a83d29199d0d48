import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { ChosenFile } from './types';

const CHUNK_BYTES = 256 * 1024;

function* readChunks(file: File): Generator<Uint8Array> {
  const handle = file.open();
  try {
    for (let left = file.size; left > 0; left -= CHUNK_BYTES) {
      yield handle.readBytes(Math.min(left, CHUNK_BYTES));
    }
  } finally {
    handle.close();
  }
}

/** For the copies of an opening that the app's closing cut short. */
export async function removePickedCopies(): Promise<void> {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}

/** The picker gives a copy in the cache, which is removed afterwards. */
export async function withPickedFile<Result>(
  asset: DocumentPickerAsset,
  open: (file: ChosenFile) => Promise<Result>,
): Promise<Result> {
  const copy = new File(asset.uri);
  try {
    return await open({ sizeBytes: copy.size, readChunks: () => readChunks(copy) });
  } finally {
    if (copy.exists) copy.delete();
  }
}
