import { Mutex } from 'async-mutex';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';

import type { PickedDocument, Sharing } from '@/services/adapters/types';

// Android rejects a share while another one is open.
const shareMutex = new Mutex();

async function shareUri(uri: string, mimeType: string): Promise<void> {
  if (shareMutex.isLocked()) return;
  await shareMutex.runExclusive(() => shareAsync(uri, { mimeType }));
}

export const nativeSharing: Sharing = {
  shareFile: (path, mimeType) => shareUri(nativeFiles.getDisplayUri(path), mimeType),
  async shareText(text, fileName, mimeType) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareUri(file.uri, mimeType);
  },
};

export async function pickNativeDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync();
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}
