import type { Characteristic } from '@/services/adapters/bluetoothTypes';

export const ROBOT_SERVICE_UUID = '9a8e0001-693c-4bd9-b6ba-ee0920d03b5a';
const DEVICE_INFORMATION_UUID = '0000180a-0000-1000-8000-00805f9b34fb';

export const CHARACTERISTICS = {
  command: { serviceUuid: ROBOT_SERVICE_UUID, uuid: '9a8e0002-693c-4bd9-b6ba-ee0920d03b5a' },
  response: { serviceUuid: ROBOT_SERVICE_UUID, uuid: '9a8e0003-693c-4bd9-b6ba-ee0920d03b5a' },
  telemetry: { serviceUuid: ROBOT_SERVICE_UUID, uuid: '9a8e0004-693c-4bd9-b6ba-ee0920d03b5a' },
  drive: { serviceUuid: ROBOT_SERVICE_UUID, uuid: '9a8e0005-693c-4bd9-b6ba-ee0920d03b5a' },
  serialNumber: {
    serviceUuid: DEVICE_INFORMATION_UUID,
    uuid: '00002a25-0000-1000-8000-00805f9b34fb',
  },
  firmwareRevision: {
    serviceUuid: DEVICE_INFORMATION_UUID,
    uuid: '00002a26-0000-1000-8000-00805f9b34fb',
  },
} satisfies Record<string, Characteristic>;

/** Returns the local name that the robot with `serialNumber` advertises. */
export function getAdvertisedName(serialNumber: string): string {
  return `Pouncer ${serialNumber.slice(-4)}`;
}
