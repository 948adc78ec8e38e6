import type { Unsubscribe } from './types';

export type BluetoothState =
  'unknown' | 'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

/** Android 11 and older require the location permission for a scan. */
export type BluetoothPermissionKind = 'bluetooth' | 'location';

export type ScanFailure = 'unauthorized' | 'locationServicesOff' | 'poweredOff' | 'failed';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  /** Signal strength in dBm. */
  rssi: number | null;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. */
  onFailure(failure: ScanFailure): void;
}

export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

export interface ConnectOptions {
  timeoutMs: number;
  /** Aborting cancels the attempt, or closes the connection. */
  signal: AbortSignal;
  /** Called at most once, when an established connection ends for a reason other than `signal`. */
  onDisconnect(): void;
}

/** On a dead link, a read or write may not settle until the OS reports the disconnection. */
export interface BluetoothConnection {
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Writes with response. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Delivers notifications until the connection ends. */
  subscribe(characteristic: Characteristic, listener: (bytes: Uint8Array) => void): void;
  /** Requests a shorter connection interval. It has no effect on iOS. */
  setHighPriority(isHigh: boolean): Promise<void>;
}

/** A Bluetooth LE central. On iOS, the first use of the radio shows the permission prompt. */
export interface BluetoothAdapter {
  getPermissionKind(): BluetoothPermissionKind;
  /** Resolves to whether `requestPermission` has run on this phone. Never shows a prompt. */
  hasRequestedPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Calls `listener` with the current state and each change. The first call is asynchronous. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Starts a scan once the state is known. Only one scan may run at a time. */
  startScan(serviceUuid: string, listener: ScanListener): Unsubscribe;
  /** Connects and discovers the services. */
  connect(deviceId: string, options: ConnectOptions): Promise<BluetoothConnection>;
}
