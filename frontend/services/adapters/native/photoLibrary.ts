import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { nativeFiles } from './files';
import { createPermission } from './permission';

import type { PhotoLibrary } from '@/services/adapters/types';

const IS_WRITE_ONLY = true;

export const nativePhotoLibrary: PhotoLibrary = {
  permission: createPermission(
    () => getPermissionsAsync(IS_WRITE_ONLY),
    () => requestPermissionsAsync(IS_WRITE_ONLY),
  ),
  async addPhoto(path) {
    await Asset.create(nativeFiles.getDisplayUri(path));
  },
};
