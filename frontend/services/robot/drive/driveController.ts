import { DriveFrameWriter } from './driveFrameWriter';

import { ACCESSIBILITY_DRIVE_DURATION_MS } from '@/constants/drive';
import { DIRECTION_INPUTS, mixInputs, type Direction, type DriveInput } from '@/lib/driveMixing';
import type { DriveTransport } from '@/services/robot/robotConnection';

export type ControlId = 'joystick' | 'throttle' | 'steering' | 'forwardButton' | 'screenReader';

/**
 * Turns touches into drive frames. A stop, a lock or a lost link discards the held controls, so
 * that only a new touch moves the robot.
 */
export class DriveController {
  private readonly heldInputs = new Map<ControlId, DriveInput>();
  private readonly writer: DriveFrameWriter;
  private maxSpeed = 0;
  private isLocked = false;
  private screenReaderTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(transport: Pick<DriveTransport, 'writeDriveFrame'>) {
    this.writer = new DriveFrameWriter(transport, () => this.discardHeldControls());
  }

  hasHeldControl(): boolean {
    return this.heldInputs.size > 0;
  }

  setMaxSpeed(maxSpeed: number): void {
    this.maxSpeed = maxSpeed;
    this.updateSpeeds();
  }

  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
    if (isLocked) this.stop();
  }

  pressControl(controlId: ControlId, input: DriveInput): void {
    if (this.isLocked) return;
    this.heldInputs.set(controlId, input);
    this.updateSpeeds();
  }

  moveControl(controlId: ControlId, input: DriveInput): void {
    if (this.heldInputs.has(controlId)) this.pressControl(controlId, input);
  }

  releaseControl(controlId: ControlId): void {
    if (!this.heldInputs.delete(controlId)) return;
    if (this.hasHeldControl()) this.updateSpeeds();
    else this.stop();
  }

  /** Drives for a fixed time, since a screen reader cannot hold a control. */
  driveStep(direction: Direction): void {
    clearTimeout(this.screenReaderTimeout);
    this.pressControl('screenReader', DIRECTION_INPUTS[direction]);
    this.screenReaderTimeout = setTimeout(
      () => this.releaseControl('screenReader'),
      ACCESSIBILITY_DRIVE_DURATION_MS,
    );
  }

  stop(): void {
    this.discardHeldControls();
    this.writer.stop();
  }

  private discardHeldControls(): void {
    clearTimeout(this.screenReaderTimeout);
    this.heldInputs.clear();
  }

  private updateSpeeds(): void {
    this.writer.setSpeeds(mixInputs([...this.heldInputs.values()], this.maxSpeed));
  }
}
