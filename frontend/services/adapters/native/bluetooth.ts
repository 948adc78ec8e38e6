import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  type Device,
  ScanMode,
  State,
} from 'react-native-ble-plx';

import { connectToDevice } from './bluetoothConnection';

import type {
  Advertisement,
  BluetoothAdapter,
  BluetoothPermissionKind,
  BluetoothState,
  ScanFailure,
  ScanListener,
} from '@/services/adapters/bluetoothTypes';
import type { Unsubscribe } from '@/services/adapters/types';
import { logError, runInBackground } from '@/services/logger';

const ANDROID_12_API_LEVEL = 31;
/** ble-plx cannot read iOS's permission without prompting, so the app records its request. */
const PERMISSION_REQUESTED_KEY = 'bluetooth/permissionRequested';

const STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'poweredOff',
  [State.PoweredOn]: 'poweredOn',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationServicesOff',
};

export function createNativeBluetooth(): BluetoothAdapter {
  // The constructor shows iOS's permission prompt, so it runs on first use.
  let manager: BleManager | undefined;
  const getManager = () => (manager ??= new BleManager());

  return {
    getPermissionKind,
    hasRequestedPermission: async () =>
      (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null,
    hasPermission: () =>
      Platform.OS === 'android' ? hasAndroidPermissions() : hasIosPermission(getManager()),
    requestPermission() {
      runInBackground(
        'Record permission request',
        AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true'),
      );
      return Platform.OS === 'android'
        ? requestAndroidPermissions()
        : hasIosPermission(getManager());
    },
    subscribeToState: (listener) => subscribeToState(getManager(), listener),
    startScan: (serviceUuid, listener) => startScan(getManager(), serviceUuid, listener),
    connect: (deviceId, options) => connectToDevice(getManager(), deviceId, options),
  };
}

function getPermissionKind(): BluetoothPermissionKind {
  const isLegacyAndroid = Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
  return isLegacyAndroid ? 'location' : 'bluetooth';
}

function listAndroidPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return getPermissionKind() === 'location'
    ? [ACCESS_FINE_LOCATION]
    : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

async function hasAndroidPermissions(): Promise<boolean> {
  const checks = listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

async function requestAndroidPermissions(): Promise<boolean> {
  await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  return hasAndroidPermissions();
}

/** iOS reports `unknown` until the user has answered the prompt. */
function hasIosPermission(manager: BleManager): Promise<boolean> {
  return new Promise((resolve) => {
    subscribeToFirstKnownState(manager, (state) => resolve(state !== 'unauthorized'));
  });
}

function subscribeToState(
  manager: BleManager,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  const subscription = manager.onStateChange((state) => listener(STATES[state]), true);
  return () => subscription.remove();
}

function subscribeToFirstKnownState(
  manager: BleManager,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  const unsubscribe = subscribeToState(manager, (state) => {
    if (state === 'unknown') return;
    unsubscribe();
    listener(state);
  });
  return unsubscribe;
}

function startScan(manager: BleManager, serviceUuid: string, listener: ScanListener): Unsubscribe {
  let isScanning = false;

  function stopScan(): void {
    unsubscribeFromState();
    if (isScanning) runInBackground('Stop scan', manager.stopDeviceScan());
    isScanning = false;
  }

  function handleError(error: BleError): void {
    if (!isScanning) return;
    const failure = SCAN_FAILURES[error.errorCode];
    if (!failure) logError('Scan', error);
    stopScan();
    listener.onFailure(failure ?? 'failed');
  }

  const unsubscribeFromState = subscribeToFirstKnownState(manager, () => {
    isScanning = true;
    // Without `allowDuplicates`, iOS reports each device's signal strength only once.
    const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
    manager
      .startDeviceScan([serviceUuid], options, (error, device) => {
        if (error) handleError(error);
        else if (device) listener.onAdvertisement(toAdvertisement(device));
      })
      .catch(handleError);
  });
  return stopScan;
}

function toAdvertisement({ id, localName, name, rssi }: Device): Advertisement {
  // iOS reports 127 when the signal strength is unavailable.
  return { deviceId: id, name: localName ?? name, rssi: rssi !== null && rssi < 0 ? rssi : null };
}
