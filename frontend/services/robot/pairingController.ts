import { openLink } from './openLink';
import { RobotLink } from './robotLink';
import type { RobotScanner } from './robotScanner';
import { waitForDelay, waitForValue } from './waiting';

import { PAIRING_SCAN_DURATION_MS } from '@/constants/robot';
import { hasSameListing, type NearbyRobot, type PairingState } from '@/lib/pairing';
import { subscribeToAbort } from '@/services/abortSignal';
import type {
  Advertisement,
  BluetoothAdapter,
  BluetoothState,
  ScanFailure,
} from '@/services/adapters/bluetoothTypes';
import { logError, runInBackground } from '@/services/logger';

/** The Pair robot screen's actions. Their results arrive in the pairing store. */
export interface Pairing {
  /**
   * Requests the permission, then scans. Call it when the screen opens, and for "Scan again".
   * Before the first request on this phone, it stops at `permissionNeeded`.
   * The scan also starts by itself when Bluetooth turns on, or when the user returns from the
   * system settings with the permission granted. With a paired robot, the status becomes `paired`.
   */
  start(): void;
  /** Continues from `permissionNeeded`. */
  requestPermission(): void;
  /** Connects to `robot` and pairs it. Also retries after `connectionFailed`. */
  connect(robot: NearbyRobot): void;
  /** In `confirmingMove`, moves the robot to this account. To decline, call `start`. */
  confirmMove(): void;
  /** Cancels the scan or connection attempt. Call it when the screen closes. */
  stop(): void;
}

interface Dependencies {
  bluetooth: BluetoothAdapter;
  scanner: RobotScanner;
  hasPairedRobot(): boolean;
  isPairedByOtherUser(serialNumber: string): Promise<boolean>;
  /** Saves the robot and takes ownership of `link`. */
  pairRobot(link: RobotLink): Promise<void>;
  onChange(state: PairingState): void;
}

const UNNAMED_ROBOT = 'Pouncer';

export class PairingController implements Pairing {
  private state: PairingState = { status: 'preparing' };
  /** The current operation. Each action aborts the previous one. */
  private operation = new AbortController();

  constructor(private readonly dependencies: Dependencies) {}

  readonly start = (): void => {
    const signal = this.beginOperation();
    if (this.dependencies.hasPairedRobot()) return this.publish({ status: 'paired' }, signal);
    this.publish({ status: 'preparing' }, signal);
    runInBackground('Start pairing', this.explainOrRequestPermission(signal));
  };

  readonly requestPermission = (): void => {
    const signal = this.beginOperation();
    this.publish({ status: 'preparing' }, signal);
    this.scanIfPermitted(this.dependencies.bluetooth.requestPermission(), signal);
  };

  readonly connect = (robot: NearbyRobot): void => {
    if (this.state.status === 'connecting' || this.state.status === 'paired') return;
    runInBackground('Pair robot', this.pair(robot, { canMove: false }));
  };

  readonly confirmMove = (): void => {
    if (this.state.status !== 'confirmingMove') return;
    runInBackground('Move robot', this.pair(this.state.robot, { canMove: true }));
  };

  readonly stop = (): void => {
    this.publish({ status: 'preparing' }, this.beginOperation());
  };

  /** Checks again what the user may have changed in the system settings. */
  handleForeground(): void {
    const { status } = this.state;
    if (status !== 'permissionDenied' && status !== 'locationServicesOff') return;
    this.scanIfPermitted(this.dependencies.bluetooth.hasPermission(), this.beginOperation());
  }

  private beginOperation(): AbortSignal {
    this.operation.abort();
    this.operation = new AbortController();
    return this.operation.signal;
  }

  private async explainOrRequestPermission(signal: AbortSignal): Promise<void> {
    const { bluetooth } = this.dependencies;
    const hasRequested = await bluetooth.hasRequestedPermission().catch((error: unknown) => {
      logError('Read permission request flag', error);
      return false;
    });
    if (signal.aborted) return;
    if (hasRequested) return this.requestPermission();
    this.publish(
      { status: 'permissionNeeded', permissionKind: bluetooth.getPermissionKind() },
      signal,
    );
  }

  private scanIfPermitted(permission: Promise<boolean>, signal: AbortSignal): void {
    permission.then(
      (isGranted) => {
        if (!isGranted) this.publish(this.getFailureState('unauthorized'), signal);
        else if (!signal.aborted) this.scanWhilePoweredOn(signal);
      },
      (error: unknown) => {
        logError('Check Bluetooth permission', error);
        this.publish({ status: 'scanFailed' }, signal);
      },
    );
  }

  private scanWhilePoweredOn(signal: AbortSignal): void {
    let scan = new AbortController();
    const unsubscribe = this.dependencies.bluetooth.subscribeToState((bluetoothState) => {
      scan.abort();
      scan = new AbortController();
      if (bluetoothState === 'poweredOn') runInBackground('Scan', this.scan(scan.signal));
      else this.publish(this.getFailureState(bluetoothState), signal);
    });
    subscribeToAbort(signal, () => {
      unsubscribe();
      scan.abort();
    });
  }

  private async scan(signal: AbortSignal): Promise<void> {
    const { scanner } = this.dependencies;
    const startDelayMs = scanner.getStartDelayMs();
    const deadline = Date.now() + startDelayMs + PAIRING_SCAN_DURATION_MS;
    this.publish({ status: 'scanning', robots: [], deadline }, signal);
    if (startDelayMs > 0) await waitForDelay(startDelayMs, signal);

    const robotsById = new Map<string, NearbyRobot>();
    const onAdvertisement = ({ deviceId, name, rssi }: Advertisement) => {
      const previous = robotsById.get(deviceId);
      const robot = {
        deviceId,
        name: name ?? previous?.name ?? UNNAMED_ROBOT,
        rssi: rssi ?? previous?.rssi ?? null,
      };
      // A phone reports many advertisements a second, nearly each with another rssi.
      if (previous && hasSameListing(previous, robot)) return;
      robotsById.set(deviceId, robot);
      this.publish({ status: 'scanning', robots: [...robotsById.values()], deadline }, signal);
    };
    const failure = await waitForValue<ScanFailure>(
      (onFailure) => scanner.startScan({ onAdvertisement, onFailure }),
      PAIRING_SCAN_DURATION_MS,
      signal,
    );

    const robots = [...robotsById.values()];
    if (failure) this.publish(this.getFailureState(failure), signal);
    else if (robots.length === 0) this.publish({ status: 'nothingFound' }, signal);
    else this.publish({ status: 'scanFinished', robots }, signal);
  }

  private getFailureState(
    failure: ScanFailure | Exclude<BluetoothState, 'poweredOn'>,
  ): PairingState {
    switch (failure) {
      case 'unknown':
        return { status: 'preparing' };
      case 'unauthorized':
        return {
          status: 'permissionDenied',
          permissionKind: this.dependencies.bluetooth.getPermissionKind(),
        };
      case 'poweredOff':
        return { status: 'bluetoothOff' };
      case 'failed':
        return { status: 'scanFailed' };
      case 'locationServicesOff':
      case 'unsupported':
        return { status: failure };
    }
  }

  private async pair(robot: NearbyRobot, { canMove }: { canMove: boolean }): Promise<void> {
    const { bluetooth, isPairedByOtherUser, pairRobot } = this.dependencies;
    const signal = this.beginOperation();
    this.publish({ status: 'connecting', robot }, signal);

    const link = await openLink(bluetooth, { deviceId: robot.deviceId }, signal);
    if (!(link instanceof RobotLink)) {
      const failure = link === 'unknownProtocol' ? link : 'unreachable';
      return this.publish({ status: 'connectionFailed', robot, failure }, signal);
    }
    try {
      const { serialNumber } = link.getObservation();
      if ((!canMove && (await isPairedByOtherUser(serialNumber))) || signal.aborted) {
        link.close();
        return this.publish({ status: 'confirmingMove', robot }, signal);
      }
      await pairRobot(link);
      this.publish({ status: 'paired' }, signal);
    } catch (error) {
      logError('Save paired robot', error);
      link.close();
      this.publish({ status: 'connectionFailed', robot, failure: 'saveFailed' }, signal);
    }
  }

  /** Ignores the state of an aborted operation. */
  private publish(state: PairingState, signal: AbortSignal): void {
    if (signal.aborted) return;
    this.state = state;
    this.dependencies.onChange(state);
  }
}
