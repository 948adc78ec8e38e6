import { Mutex } from 'async-mutex';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists, nativeFiles } from './files';

import type { PickedDocument, Sharing } from '@/services/adapters/types';
import { runInBackground } from '@/services/logger';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directory to which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function createNativeSharing(): Sharing {
  // Android rejects a share while another one is open.
  const mutex = new Mutex();

  async function shareUri(uri: string, mimeType: string): Promise<void> {
    if (mutex.isLocked()) return;
    await mutex.runExclusive(() => shareAsync(uri, { mimeType }));
  }

  // An app may read a shared file after the sheet has closed, so the file stays until the next launch.
  runInBackground('Deleting temporary documents', deleteTemporaryDocuments());

  return {
    shareFile: (path, mimeType) => shareUri(nativeFiles.getDisplayUri(path), mimeType),
    async shareText(text, fileName, mimeType) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareUri(file.uri, mimeType);
    },
  };
}

async function deleteTemporaryDocuments(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}

export async function pickNativeDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync();
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}
