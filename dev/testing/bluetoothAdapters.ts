import { PermissionsAndroid } from 'react-native';

import { wireBlePlxModule } from './fakeBlePlxModule';

/** Returns the real adapter and ble-plx's real JavaScript, over `radio`, a `StandInBluetooth`. */
export function createBlePlxAdapter(radio) {
  // ble-plx reads `NativeModules.BlePlx` when it loads, which must follow the fake's installation.
  const { BleManager } = jest.requireActual('react-native-ble-plx');
  const { createNativeBluetooth } = jest.requireActual('@/services/adapters/native/bluetooth');
  BleManager.sharedInstance = null;
  wireBlePlxModule(radio);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(() => radio.hasPermission());
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => {
    await radio.requestPermission();
    return {};
  });
  return createNativeBluetooth();
}

/** A table for `describe.each`. Each function maps a `StandInBluetooth` to an adapter over it. */
export const BLUETOOTH_ADAPTERS = [
  ['stand-in', (radio) => radio],
  ['ble-plx', createBlePlxAdapter],
];
