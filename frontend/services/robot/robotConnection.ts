import { openLink } from './openLink';
import { getAdvertisedName } from './protocol/gatt';
import { RobotLink } from './robotLink';
import type { RobotScanner } from './robotScanner';
import { waitForDelay, waitForValue } from './waiting';

import {
  RECONNECT_INITIAL_DELAYS_MS,
  RECONNECT_MAX_DELAY_MS,
  RECONNECT_SCAN_DURATION_MS,
} from '@/constants/robot';
import type { ConnectionState, DisconnectReason, RobotIdentity } from '@/lib/robot';
import { subscribeToAbort } from '@/services/abortSignal';
import type { BluetoothAdapter, BluetoothState } from '@/services/adapters/bluetoothTypes';
import type { Unsubscribe } from '@/services/adapters/types';
import { runInBackground } from '@/services/logger';

/** The drive controller's access to the robot. */
export interface DriveTransport {
  /**
   * Resolves when the robot has received the frame. Rejects when there is no link. A write that
   * fails, or does not settle within 2 s, rejects and closes the link.
   */
  writeDriveFrame(left: number, right: number): Promise<void>;
  /** The value also applies to later links. */
  setHighPriority(isHigh: boolean): void;
}

interface Dependencies {
  bluetooth: BluetoothAdapter;
  scanner: RobotScanner;
  /** `link` is non-null exactly when the status is `connected`. */
  onChange(state: ConnectionState, link: RobotLink | null): void;
}

const REASONS_BY_BLUETOOTH_STATE: Partial<Record<BluetoothState, DisconnectReason>> = {
  poweredOff: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
};

/** Keeps a link to the paired robot while the app is in the foreground. */
export class RobotConnection implements DriveTransport {
  private robot: RobotIdentity | null = null;
  private link: RobotLink | null = null;
  private bluetoothState: BluetoothState = 'unknown';
  private unsubscribeFromBluetooth: Unsubscribe | null = null;
  private loop = new AbortController();
  private isForeground = true;
  private isOpeningLink = false;
  private isHighPriority = false;
  /** Devices that advertise the robot's name but have another serial number. */
  private readonly wrongDeviceIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Sets the robot to connect to. `link` is an open link to it, from pairing. */
  setRobot(robot: RobotIdentity | null, link?: RobotLink): void {
    this.robot = robot;
    this.wrongDeviceIds.clear();
    if (link) this.bluetoothState = 'poweredOn';
    // The subscription shows iOS's permission prompt, so it waits until there is a robot.
    if (robot && !this.unsubscribeFromBluetooth) {
      this.unsubscribeFromBluetooth = this.dependencies.bluetooth.subscribeToState((state) => {
        if (state === this.bluetoothState) return;
        this.bluetoothState = state;
        this.restart();
      });
    }
    this.restart(link);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    // Android's bonding prompt puts the app in the background while a link opens.
    if (!this.isOpeningLink) this.restart();
  }

  async writeDriveFrame(left: number, right: number): Promise<void> {
    if (!this.link) throw new Error('writeDriveFrame requires a connected robot');
    await this.link.writeDriveFrame(left, right);
  }

  setHighPriority(isHigh: boolean): void {
    this.isHighPriority = isHigh;
    this.link?.setHighPriority(isHigh);
  }

  dispose(): void {
    this.unsubscribeFromBluetooth?.();
    this.loop.abort();
    this.link = null;
  }

  private restart(link?: RobotLink): void {
    this.loop.abort();
    this.loop = new AbortController();
    this.isOpeningLink = false;

    const reason = this.robot ? REASONS_BY_BLUETOOTH_STATE[this.bluetoothState] : 'notPaired';
    this.publish(reason ? { status: 'disconnected', reason } : { status: 'scanning' });
    if (this.bluetoothState === 'poweredOn') {
      runInBackground('Maintain robot link', this.maintainLink(this.loop.signal, link));
    }
  }

  private async maintainLink(signal: AbortSignal, initialLink?: RobotLink): Promise<void> {
    if (initialLink) await this.holdLink(initialLink, signal);
    let retryIndex = 0;
    while (this.robot && this.isForeground && !signal.aborted) {
      const result = await this.attemptConnection(this.robot, signal);
      if (result instanceof RobotLink) {
        await this.holdLink(result, signal);
        retryIndex = 0;
      } else if (!signal.aborted) {
        this.publish({ status: 'disconnected', reason: result });
      }
      await waitForDelay(RECONNECT_INITIAL_DELAYS_MS[retryIndex] ?? RECONNECT_MAX_DELAY_MS, signal);
      retryIndex += 1;
    }
  }

  /** Publishes `link`, and resolves when it has closed. */
  private async holdLink(link: RobotLink, signal: AbortSignal): Promise<void> {
    if (signal.aborted || !this.isForeground) return link.close();
    const unsubscribe = subscribeToAbort(signal, link.close);
    this.robot = link.getObservation();
    if (this.isHighPriority) link.setHighPriority(true);
    this.publish({ status: 'connected' }, link);

    await link.closed;
    unsubscribe();
    if (!signal.aborted) this.publish({ status: 'scanning' });
  }

  private async attemptConnection(
    robot: RobotIdentity,
    signal: AbortSignal,
  ): Promise<RobotLink | DisconnectReason> {
    if (!(await this.dependencies.bluetooth.hasPermission())) return 'permissionDenied';
    const result = await this.connectToDevice(robot, signal);
    if (result !== 'outOfRange' || signal.aborted || !this.isForeground) return result;

    this.publish({ status: 'disconnected', reason: result });
    const deviceId = await this.scanForDeviceId(robot.serialNumber, signal);
    return deviceId ? this.connectToDevice({ ...robot, deviceId }, signal) : result;
  }

  private async connectToDevice(
    robot: RobotIdentity,
    signal: AbortSignal,
  ): Promise<RobotLink | DisconnectReason> {
    if (signal.aborted || this.wrongDeviceIds.has(robot.deviceId)) return 'outOfRange';
    this.isOpeningLink = true;
    const result = await openLink(this.dependencies.bluetooth, robot, signal);
    if (!signal.aborted) this.isOpeningLink = false;
    if (result === 'wrongRobot') this.wrongDeviceIds.add(robot.deviceId);
    return result === 'wrongRobot' || result === 'unreachable' ? 'outOfRange' : result;
  }

  private async scanForDeviceId(serialNumber: string, signal: AbortSignal): Promise<string | null> {
    const { scanner } = this.dependencies;
    if (scanner.getStartDelayMs() > 0) return null;
    const expectedName = getAdvertisedName(serialNumber);
    return waitForValue<string | null>(
      (report) =>
        scanner.startScan({
          onAdvertisement: ({ deviceId, name }) => {
            const isCandidate = name === null || name === expectedName;
            if (isCandidate && !this.wrongDeviceIds.has(deviceId)) report(deviceId);
          },
          onFailure: () => report(null),
        }),
      RECONNECT_SCAN_DURATION_MS,
      signal,
    );
  }

  private publish(state: ConnectionState, link: RobotLink | null = null): void {
    this.link = link;
    this.dependencies.onChange(state, link);
  }
}
