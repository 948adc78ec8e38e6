import type { Timestamp } from '@/lib/models';
import { isBatteryTooLowToDrive, type RobotActivity } from '@/lib/robot';
import { Emitter } from '@/services/emitter';
import { decodeFields } from '@/services/robot/protocol/fields';
import { DRIVE_LAYOUT } from '@/services/robot/protocol/layouts';

import { encodeTelemetry, getReportedBatteryPct, handleCommand } from './firmware';
import {
  advanceTo,
  createSnapshot,
  enforceConditions,
  type RobotConditions,
  type RobotSnapshot,
} from './robotModel';

export interface MotorSpeeds {
  left: number;
  right: number;
}

export interface ReceivedDriveFrame extends MotorSpeeds {
  receivedAt: Timestamp;
}

interface Notification {
  characteristic: 'telemetry' | 'response';
  bytes: Uint8Array;
}

const MOTOR_WATCHDOG_MS = 300;
const DRIVE_FRAME_CAPACITY = 1000;

/**
 * The reference implementation of docs/robot-protocol.md. It has no timer: each method first
 * simulates the time since the last call, so a restored snapshot has kept playing.
 */
export class SimulatedRobot {
  private readonly changes = new Emitter();
  private readonly notifications = new Emitter<Notification>();
  private driveFrames: readonly ReceivedDriveFrame[] = [];
  private appliedDriveFrame: ReceivedDriveFrame | null = null;

  constructor(private snapshot: RobotSnapshot) {}

  /** Calls the listener when the snapshot or the drive frames change. */
  readonly subscribe = this.changes.subscribe;
  readonly subscribeToNotifications = this.notifications.subscribe;

  /** Returns the current state, as the same object until it changes. */
  readonly getSnapshot = (): RobotSnapshot => {
    this.snapshot = advanceTo(this.snapshot, Date.now());
    return this.snapshot;
  };

  /** Returns the latest drive frames, oldest first, including those that the robot ignored. */
  readonly getDriveFrames = (): readonly ReceivedDriveFrame[] => this.driveFrames;

  update(conditions: Partial<RobotConditions>): void {
    this.commit(enforceConditions({ ...this.getSnapshot(), ...conditions }));
    this.sendTelemetry();
  }

  getMotorSpeeds(): MotorSpeeds {
    const frame = this.appliedDriveFrame;
    const isCurrent = frame && Date.now() - frame.receivedAt < MOTOR_WATCHDOG_MS;
    return isCurrent && this.canDrive()
      ? { left: frame.left, right: frame.right }
      : { left: 0, right: 0 };
  }

  stopMotors(): void {
    this.appliedDriveFrame = null;
  }

  receiveDriveFrame(bytes: Uint8Array): void {
    const frame = { ...decodeFields(DRIVE_LAYOUT, bytes), receivedAt: Date.now() };
    this.driveFrames = [...this.driveFrames, frame].slice(-DRIVE_FRAME_CAPACITY);
    if (this.canDrive()) this.appliedDriveFrame = frame;
    this.changes.emit();
  }

  receiveCommand(bytes: Uint8Array): void {
    const previous = this.getSnapshot();
    if (previous.isDroppingCommands) return;
    const { snapshot, response } = handleCommand(previous, bytes);
    this.commit(snapshot);
    if (!snapshot.isDroppingResponses) this.sendNotification('response', response);
    if (snapshot.play !== previous.play) this.sendTelemetry();
  }

  sendTelemetry(): void {
    this.sendNotification('telemetry', encodeTelemetry(this.getSnapshot(), this.getActivity()));
    if (this.snapshot.play) this.changes.emit();
  }

  /** Sends any bytes, so that a test can send a malformed frame. */
  sendNotification(characteristic: Notification['characteristic'], bytes: Uint8Array): void {
    if (!this.snapshot.isSilent) this.notifications.emit({ characteristic, bytes });
  }

  private getActivity(): RobotActivity {
    if (this.snapshot.hasFault) return 'error';
    if (this.snapshot.play) return 'playing';
    const { left, right } = this.getMotorSpeeds();
    return left === 0 && right === 0 ? 'idle' : 'driving';
  }

  private canDrive(): boolean {
    const snapshot = this.getSnapshot();
    const isOperational = snapshot.isPoweredOn && !snapshot.hasFault && !snapshot.play;
    return isOperational && !isBatteryTooLowToDrive(getReportedBatteryPct(snapshot));
  }

  private commit(snapshot: RobotSnapshot): void {
    this.snapshot = snapshot;
    this.changes.emit();
  }
}

/** Returns a new robot, which advertises as "Pouncer 7F3A" by default. */
export function createSimulatedRobot({
  serialNumber = 'PNC1-00007F3A',
  seed = 1,
  ...conditions
}: Partial<RobotConditions> & { seed?: number } = {}): SimulatedRobot {
  return new SimulatedRobot({ ...createSnapshot(serialNumber, seed), ...conditions });
}
