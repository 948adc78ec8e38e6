import type { BluetoothConnection, Characteristic } from '@/services/adapters/bluetoothTypes';
import { Emitter } from '@/services/emitter';
import { CHARACTERISTICS } from '@/services/robot/protocol/gatt';

import type { SimulatedRobot } from './simulatedRobot';

const TELEMETRY_INTERVAL_MS = 500;
/** The time that a phone's OS takes to report a dead link. */
const SUPERVISION_TIMEOUT_MS = 4000;

export function isReachable(robot: SimulatedRobot): boolean {
  const { isPoweredOn, isInRange } = robot.getSnapshot();
  return isPoweredOn && isInRange;
}

export class StandInConnection implements BluetoothConnection {
  isHighPriority = false;
  /** A link is `dead` from the loss of the signal until the OS reports it. */
  private status: 'open' | 'dead' | 'closed' = 'open';
  private readonly closure = new Emitter();

  constructor(
    readonly robot: SimulatedRobot,
    private readonly onClose: () => void,
  ) {
    const interval = setInterval(() => robot.sendTelemetry(), TELEMETRY_INTERVAL_MS);
    this.closure.subscribe(() => clearInterval(interval));
    this.closure.subscribe(robot.subscribe(() => this.detectSignalLoss()));
  }

  async read({ uuid }: Characteristic): Promise<Uint8Array> {
    if (this.status !== 'open') return this.rejectOnClose();
    const { serialNumber, firmware } = this.robot.getSnapshot();
    if (uuid === CHARACTERISTICS.serialNumber.uuid) return new TextEncoder().encode(serialNumber);
    if (uuid === CHARACTERISTICS.firmwareRevision.uuid) return new TextEncoder().encode(firmware);
    throw new Error(`Characteristic ${uuid} is not readable`);
  }

  async write({ uuid }: Characteristic, bytes: Uint8Array): Promise<void> {
    if (this.status !== 'open' || this.robot.getSnapshot().isStallingWrites) {
      return this.rejectOnClose();
    }
    if (uuid === CHARACTERISTICS.command.uuid) return this.robot.receiveCommand(bytes);
    if (uuid === CHARACTERISTICS.drive.uuid) return this.robot.receiveDriveFrame(bytes);
    throw new Error(`Characteristic ${uuid} is not writable`);
  }

  subscribe({ uuid }: Characteristic, listener: (bytes: Uint8Array) => void): void {
    if (this.status !== 'open') return;
    const unsubscribe = this.robot.subscribeToNotifications(({ characteristic, bytes }) => {
      if (this.status !== 'open' || CHARACTERISTICS[characteristic].uuid !== uuid) return;
      // A radio never delivers a notification inside the call that caused it.
      void Promise.resolve().then(() => this.status !== 'closed' && listener(bytes));
    });
    this.closure.subscribe(unsubscribe);
    if (uuid === CHARACTERISTICS.telemetry.uuid) this.robot.sendTelemetry();
  }

  async setHighPriority(isHigh: boolean): Promise<void> {
    this.isHighPriority = isHigh;
  }

  close(): void {
    if (this.status === 'closed') return;
    this.status = 'closed';
    this.robot.stopMotors();
    this.closure.emit();
    this.onClose();
  }

  private detectSignalLoss(): void {
    if (this.status !== 'open' || isReachable(this.robot)) return;
    this.status = 'dead';
    const timeout = setTimeout(() => this.close(), SUPERVISION_TIMEOUT_MS);
    this.closure.subscribe(() => clearTimeout(timeout));
  }

  private rejectOnClose(): Promise<never> {
    return new Promise((_resolve, reject) => {
      const rejectAsClosed = () => reject(new Error('The connection is closed'));
      if (this.status === 'closed') rejectAsClosed();
      else this.closure.subscribe(rejectAsClosed);
    });
  }
}
