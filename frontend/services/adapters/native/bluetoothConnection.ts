import { fromByteArray, toByteArray } from 'base64-js';
import {
  type BleError,
  BleErrorCode,
  type BleManager,
  ConnectionPriority,
  type Subscription,
} from 'react-native-ble-plx';

import type {
  BluetoothConnection,
  Characteristic,
  ConnectOptions,
} from '@/services/adapters/bluetoothTypes';
import { logError } from '@/services/logger';

/** The errors with which an operation reports that the connection has ended. */
const DISCONNECTION_ERROR_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceNotFound,
];

export async function connectToDevice(
  manager: BleManager,
  deviceId: string,
  options: ConnectOptions,
): Promise<BluetoothConnection> {
  const connection = new BlePlxConnection(manager, deviceId, options);
  await connection.open();
  return connection;
}

class BlePlxConnection implements BluetoothConnection {
  private status: 'opening' | 'open' | 'closed' = 'opening';
  private readonly subscriptions: Subscription[] = [];

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly options: ConnectOptions,
  ) {}

  async open(): Promise<void> {
    const { manager, deviceId } = this;
    const { signal, timeoutMs } = this.options;
    if (signal.aborted) throw new Error(`Connection to ${deviceId} was aborted`);
    signal.addEventListener('abort', () => this.close());
    try {
      await manager.connectToDevice(deviceId, { timeout: timeoutMs });
      // On Android, an abort can precede the native call, and then cancels nothing.
      if (this.status === 'closed') this.cancelConnection();
      this.assertNotClosed();
      // A failed or cancelled attempt also emits this event, so the listener is added only now.
      this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => this.handleLoss()));
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      this.assertNotClosed();
      this.status = 'open';
    } catch (error) {
      this.close();
      throw error;
    }
  }

  async read({ serviceUuid, uuid }: Characteristic): Promise<Uint8Array> {
    this.assertNotClosed();
    const { value } = await this.manager.readCharacteristicForDevice(
      this.deviceId,
      serviceUuid,
      uuid,
    );
    return toByteArray(value ?? '');
  }

  async write({ serviceUuid, uuid }: Characteristic, bytes: Uint8Array): Promise<void> {
    this.assertNotClosed();
    await this.manager.writeCharacteristicWithResponseForDevice(
      this.deviceId,
      serviceUuid,
      uuid,
      fromByteArray(bytes),
    );
  }

  subscribe({ serviceUuid, uuid }: Characteristic, listener: (bytes: Uint8Array) => void): void {
    if (this.status === 'closed') return;
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      serviceUuid,
      uuid,
      (error, characteristic) => {
        if (this.status === 'closed') return;
        if (!error) return listener(toByteArray(characteristic?.value ?? ''));
        logUnlessDisconnection(`Monitor ${uuid}`, error);
        this.handleLoss();
      },
    );
    this.subscriptions.push(subscription);
  }

  async setHighPriority(isHigh: boolean): Promise<void> {
    if (this.status === 'closed') return;
    const priority = isHigh ? ConnectionPriority.High : ConnectionPriority.Balanced;
    await this.manager.requestConnectionPriorityForDevice(this.deviceId, priority);
  }

  /** ble-plx addresses a connection by device id, which a later connection shares. */
  private assertNotClosed(): void {
    if (this.status === 'closed') throw new Error(`Connection to ${this.deviceId} is closed`);
  }

  private handleLoss(): void {
    const wasOpen = this.status === 'open';
    this.close();
    if (wasOpen) this.options.onDisconnect();
  }

  private close(): void {
    if (this.status === 'closed') return;
    this.status = 'closed';
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.cancelConnection();
  }

  private cancelConnection(): void {
    this.manager
      .cancelDeviceConnection(this.deviceId)
      .catch((error: BleError) => logUnlessDisconnection(`Disconnect ${this.deviceId}`, error));
  }
}

function logUnlessDisconnection(operation: string, error: BleError): void {
  if (!DISCONNECTION_ERROR_CODES.includes(error.errorCode)) logError(operation, error);
}
