import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/adapters/types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: FileStorage = {
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareFile(path)),
  writeBytes: async (path, bytes) => prepareFile(path).write(bytes),
  readBytes: async (path) => getFile(path).bytes(),
  hasFile: async (path) => getFile(path).exists,
  getDisplayUri: (path) => getFile(path).uri,
  getUploadBody: async (path) => getFile(path),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
