import type { Adapters, Permission, PermissionStatus } from '@/services/adapters/types';
import { createStore, type StoreApi } from 'zustand';

/** The phone's conditions, which a test or the control panel sets, and the effects that it observes. */
export interface DeviceState {
  isOnline: boolean;
  /** `undetermined` becomes `granted` on request. */
  cameraPermission: PermissionStatus;
  photoLibraryPermission: PermissionStatus;
  hapticCount: number;
  systemSettingsOpenCount: number;
  photoLibraryPaths: string[];
}

export type DeviceStore = StoreApi<DeviceState>;

type DeviceAdapters = Pick<
  Adapters,
  'fetch' | 'network' | 'cameraPermission' | 'photoLibrary' | 'triggerHaptic' | 'openSystemSettings'
>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    cameraPermission: 'granted',
    photoLibraryPermission: 'granted',
    hapticCount: 0,
    systemSettingsOpenCount: 0,
    photoLibraryPaths: [],
  }));
}

export function createDeviceAdapters(
  device: DeviceStore,
  onlineFetch: Adapters['fetch'],
): DeviceAdapters {
  function createPermission(key: 'cameraPermission' | 'photoLibraryPermission'): Permission {
    return {
      getStatus: async () => device.getState()[key],
      async request() {
        if (device.getState()[key] === 'undetermined') device.setState({ [key]: 'granted' });
        return device.getState()[key];
      },
    };
  }

  function incrementCount(key: 'hapticCount' | 'systemSettingsOpenCount'): void {
    device.setState((state) => ({ [key]: state[key] + 1 }));
  }

  return {
    async fetch(request) {
      if (!device.getState().isOnline)
        throw new TypeError('Network request failed: isOnline is false');
      return onlineFetch(request);
    },
    network: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return device.subscribe(({ isOnline }, previous) => {
          if (isOnline !== previous.isOnline) listener(isOnline);
        });
      },
    },
    cameraPermission: createPermission('cameraPermission'),
    photoLibrary: {
      permission: createPermission('photoLibraryPermission'),
      addPhoto: async (path) =>
        device.setState((state) => ({ photoLibraryPaths: [...state.photoLibraryPaths, path] })),
    },
    triggerHaptic: () => incrementCount('hapticCount'),
    openSystemSettings: async () => incrementCount('systemSettingsOpenCount'),
  };
}
