import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { createNativeBluetooth } from '@/services/adapters/native/bluetooth';
import { createDatabaseOpener } from '@/services/adapters/native/database';
import { createNativeSharing, pickNativeDocument } from '@/services/adapters/native/documents';
import { nativeFiles } from '@/services/adapters/native/files';
import { triggerNativeHaptic } from '@/services/adapters/native/haptics';
import { createNativeNetwork } from '@/services/adapters/native/network';
import { createPermission } from '@/services/adapters/native/permission';
import { nativePhotoLibrary } from '@/services/adapters/native/photoLibrary';
import { nativeSecureStorage } from '@/services/adapters/native/secureStorage';
import type { Adapters } from '@/services/adapters/types';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    authRedirectUri: 'pouncer://auth/callback',
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
    openDatabase: createDatabaseOpener(),
    bluetooth: createNativeBluetooth(),
    secureStorage: nativeSecureStorage,
    files: nativeFiles,
    photoLibrary: nativePhotoLibrary,
    sharing: createNativeSharing(),
    network: createNativeNetwork(),
    cameraPermission: createPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    pickDocument: pickNativeDocument,
    triggerHaptic: triggerNativeHaptic,
    openSystemSettings: openSettings,
    DatePicker: NativeDatePicker,
  };
}
