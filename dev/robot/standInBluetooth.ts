import type {
  BluetoothAdapter,
  BluetoothConnection,
  BluetoothPermissionKind,
  BluetoothState,
  ConnectOptions,
  ScanFailure,
  ScanListener,
} from '@/services/adapters/bluetoothTypes';
import type { PermissionStatus, Unsubscribe } from '@/services/adapters/types';
import { Emitter } from '@/services/emitter';
import { getAdvertisedName, ROBOT_SERVICE_UUID } from '@/services/robot/protocol/gatt';

import type { SimulatedRobot } from './simulatedRobot';
import { isReachable, StandInConnection } from './standInConnection';

/** The phone's side of Bluetooth, which a test or the control panel sets. It is JSON. */
export interface PhoneConditions {
  state: BluetoothState;
  /** `undetermined` becomes `granted` on request. */
  permission: PermissionStatus;
  /** `location` simulates Android 11. */
  permissionKind: BluetoothPermissionKind;
  /** Affects scans only, and only when `permissionKind` is `location`. */
  isLocationServicesOn: boolean;
}

const ADVERTISING_INTERVAL_MS = 500;

export class StandInBluetooth implements BluetoothAdapter {
  /** The number of `startScan` calls. */
  scanCount = 0;
  activeScanCount = 0;
  readonly connections = new Set<StandInConnection>();
  private readonly changes = new Emitter();
  private conditions: PhoneConditions = {
    state: 'poweredOn',
    permission: 'granted',
    permissionKind: 'bluetooth',
    isLocationServicesOn: true,
  };

  constructor(readonly robots: SimulatedRobot[]) {}

  /** Calls the listener when the conditions change. */
  readonly subscribe = this.changes.subscribe;

  /** Returns the same object until the conditions change. */
  readonly getSnapshot = (): PhoneConditions => this.conditions;

  update(conditions: Partial<PhoneConditions>): void {
    this.conditions = { ...this.conditions, ...conditions };
    this.changes.emit();
    if (!this.isRadioUsable()) this.connections.forEach((connection) => connection.close());
  }

  getPermissionKind(): BluetoothPermissionKind {
    return this.conditions.permissionKind;
  }

  async hasRequestedPermission(): Promise<boolean> {
    return this.conditions.permission !== 'undetermined';
  }

  async hasPermission(): Promise<boolean> {
    return this.conditions.permission === 'granted';
  }

  requestPermission(): Promise<boolean> {
    if (this.conditions.permission === 'undetermined') this.update({ permission: 'granted' });
    return this.hasPermission();
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    let reportedState: BluetoothState | null = null;
    return this.observeConditions(() => {
      if (this.conditions.state === reportedState) return;
      reportedState = this.conditions.state;
      listener(reportedState);
    });
  }

  startScan(serviceUuid: string, listener: ScanListener): Unsubscribe {
    this.scanCount += 1;
    this.activeScanCount += 1;
    let isActive = true;
    const reportResults = () => {
      if (this.conditions.state === 'unknown') return;
      const failure = this.getScanFailure();
      if (failure) {
        stopScan();
        listener.onFailure(failure);
      } else if (serviceUuid === ROBOT_SERVICE_UUID) {
        for (const robot of this.listAdvertisingRobots()) {
          const { deviceId, serialNumber, rssi } = robot.getSnapshot();
          const name = getAdvertisedName(serialNumber);
          if (isActive) listener.onAdvertisement({ deviceId, name, rssi });
        }
      }
    };
    const interval = setInterval(reportResults, ADVERTISING_INTERVAL_MS);
    const unsubscribe = this.observeConditions(reportResults);
    const stopScan = () => {
      if (isActive) this.activeScanCount -= 1;
      isActive = false;
      clearInterval(interval);
      unsubscribe();
    };
    return stopScan;
  }

  async connect(deviceId: string, options: ConnectOptions): Promise<BluetoothConnection> {
    const { signal, onDisconnect } = options;
    const robot = await this.waitForRobot(deviceId, options);
    if (signal.aborted) throw new Error(`Connection to ${deviceId} was aborted`);
    const connection = new StandInConnection(robot, () => {
      this.connections.delete(connection);
      if (!signal.aborted) onDisconnect();
    });
    this.connections.add(connection);
    signal.addEventListener('abort', () => connection.close());
    return connection;
  }

  /** As on a phone, an attempt stays pending until the device advertises or the timeout expires. */
  private waitForRobot(deviceId: string, options: ConnectOptions): Promise<SimulatedRobot> {
    return new Promise((resolve, reject) => {
      const finish = (result: SimulatedRobot | string) => {
        clearTimeout(timeout);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        if (typeof result === 'string') reject(new Error(`Connection to ${deviceId} ${result}`));
        else resolve(result);
      };
      const findRobot = () => {
        if (!this.isRadioUsable()) return finish('needs Bluetooth and its permission');
        const robots = this.listAdvertisingRobots();
        const robot = robots.find((candidate) => candidate.getSnapshot().deviceId === deviceId);
        if (robot) finish(robot);
      };
      const timeout = setTimeout(() => finish('timed out'), options.timeoutMs);
      const subscriptions = [this, ...this.robots].map((source) => source.subscribe(findRobot));
      options.signal.addEventListener('abort', () => finish('was aborted'));
      findRobot();
    });
  }

  /** Calls `listener` once asynchronously, and on each change. */
  private observeConditions(listener: () => void): Unsubscribe {
    let isSubscribed = true;
    void Promise.resolve().then(() => isSubscribed && listener());
    const unsubscribe = this.subscribe(listener);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  private listAdvertisingRobots(): SimulatedRobot[] {
    const connectedRobots = [...this.connections].map(({ robot }) => robot);
    return this.robots.filter(
      (robot) =>
        isReachable(robot) &&
        !robot.getSnapshot().isConnectedToOtherPhone &&
        !connectedRobots.includes(robot),
    );
  }

  private isRadioUsable(): boolean {
    return this.conditions.state === 'poweredOn' && this.conditions.permission === 'granted';
  }

  private getScanFailure(): ScanFailure | null {
    const { state, permission, permissionKind, isLocationServicesOn } = this.conditions;
    if (permission !== 'granted' || state === 'unauthorized') return 'unauthorized';
    if (state === 'poweredOff') return 'poweredOff';
    if (state === 'unsupported') return 'failed';
    return permissionKind === 'location' && !isLocationServicesOn ? 'locationServicesOff' : null;
  }
}

export function createStandInBluetooth(robots: SimulatedRobot[]): StandInBluetooth {
  return new StandInBluetooth(robots);
}
