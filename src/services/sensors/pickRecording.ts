import { getDocumentAsync } from 'expo-document-picker';

import { withPickedFile } from './pickedFile';
import type { ChosenFile } from './types';

/** Lets the user choose a file, and lends it to `open`. Null if they cancel. */
export async function pickRecording<Result>(
  open: (file: ChosenFile) => Promise<Result>,
): Promise<Result | null> {
  // Any type, since apps and systems disagree on what a CSV file's is.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  return assets ? withPickedFile(assets[0], open) : null;
}
