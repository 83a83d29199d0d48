import type { DocumentPickerAsset } from 'expo-document-picker';

import type { ChosenFile } from './types';

const CHUNK_BYTES = 1024 * 1024;

async function* readChunks(file: Blob): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
  }
}

/** A browser reads the user's own file, and makes no copy. */
export async function removePickedCopies(): Promise<void> {}

export function withPickedFile<Result>(
  asset: DocumentPickerAsset,
  open: (file: ChosenFile) => Promise<Result>,
): Promise<Result> {
  URL.revokeObjectURL(asset.uri);
  const file = asset.file as Blob;
  return open({ sizeBytes: file.size, readChunks: () => readChunks(file) });
}
