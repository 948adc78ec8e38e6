import { createDatabaseOpener } from '@/services/adapters/native/database';
import type { Adapters, PickedDocument, SecureStorage } from '@/services/adapters/types';
import { getDocumentAsync } from 'expo-document-picker';

import { BrowserDatePicker } from './DatePicker';
import { loadBrowserFiles } from './files';

import { createDeviceAdapters, type DeviceStore } from '@dev/standIns/device';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
};

async function downloadFile(href: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
}

/** Returns every adapter but Bluetooth. Sharing downloads the file. */
export async function createBrowserAdapters(
  apiUrl: string,
  device: DeviceStore,
): Promise<Omit<Adapters, 'bluetooth'>> {
  const files = await loadBrowserFiles();
  return {
    ...createDeviceAdapters(device, (request) => fetch(request)),
    apiUrl,
    authRedirectUri: `${location.origin}/auth/callback`,
    openWebSocket: (url) => new WebSocket(url),
    openDatabase: createDatabaseOpener(),
    secureStorage,
    files,
    sharing: {
      shareFile: (path) => downloadFile(files.getDisplayUri(path), path.replace(/.*\//, '')),
      shareText: (text, fileName, type) =>
        downloadFile(URL.createObjectURL(new Blob([text], { type })), fileName),
    },
    pickDocument,
    DatePicker: BrowserDatePicker,
  };
}
