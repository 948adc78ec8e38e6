import { getApiUrl } from '@/constants/environment';
import type { Adapters } from '@/services/adapters/types';
import { runInBackground } from '@/services/logger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { RobotSnapshot } from './robot/robotModel';
import { createSimulatedRobot, SimulatedRobot } from './robot/simulatedRobot';
import {
  createStandInBluetooth,
  type PhoneConditions,
  type StandInBluetooth,
} from './robot/standInBluetooth';
import { createBrowserAdapters } from './standIns/browser/adapters';
import { createDeviceStore, type DeviceState, type DeviceStore } from './standIns/device';

const STORAGE_KEY = 'dev/environment';

/** The adapters for the app, and the stand-ins behind them. */
export interface DevEnvironment {
  adapters: Adapters;
  robot: SimulatedRobot;
  bluetooth: StandInBluetooth;
  /** Has an effect only in a browser. On a phone, every adapter but Bluetooth is native. */
  device: DeviceStore;
}

interface StoredEnvironment {
  robot: RobotSnapshot;
  bluetooth: PhoneConditions;
  device: DeviceState;
}

/** Restores the stand-ins from the last run, and stores each later change. */
export async function loadEnvironment(): Promise<DevEnvironment> {
  const stored = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}',
  ) as Partial<StoredEnvironment>;

  const robot = stored.robot ? new SimulatedRobot(stored.robot) : createSimulatedRobot();
  const bluetooth = createStandInBluetooth([robot]);
  bluetooth.update(stored.bluetooth ?? {});
  const device = createDeviceStore();
  device.setState(stored.device ?? {});

  function saveEnvironment(): void {
    const environment: StoredEnvironment = {
      robot: robot.getSnapshot(),
      bluetooth: bluetooth.getSnapshot(),
      device: device.getState(),
    };
    runInBackground(
      'Saving the stand-ins',
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(environment)),
    );
  }
  for (const source of [robot, bluetooth, device]) source.subscribe(saveEnvironment);

  return {
    adapters: { ...(await createPlatformAdapters(device)), bluetooth },
    robot,
    bluetooth,
    device,
  };
}

async function createPlatformAdapters(device: DeviceStore): Promise<Omit<Adapters, 'bluetooth'>> {
  if (Platform.OS === 'web') return createBrowserAdapters(getApiUrl(), device);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing expo-media-library throws in a browser
  const native = require('@/app/nativeAdapters') as typeof import('@/app/nativeAdapters');
  return native.createNativeAdapters(getApiUrl());
}
