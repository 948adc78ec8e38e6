import { DRIVE_WATCHDOG_TIMEOUT_MS, MOTION_FRAME_INTERVAL_MS } from '@/constants/drive';
import { isStop, STOP_SPEEDS, type MotorSpeeds } from '@/lib/driveMixing';
import type { DriveTransport } from '@/services/robot/robotConnection';

/**
 * Repeats the latest speeds at the protocol's rate, with one write in flight. It has no queue, so
 * a stop waits for one write at most.
 */
export class DriveFrameWriter {
  private speeds = STOP_SPEEDS;
  private isStopPending = false;
  private isWriteInFlight = false;
  private wasLastFrameMotion = false;
  private lastMotionFrameAtMs = -Infinity;
  private intervalTimeout: ReturnType<typeof setTimeout> | undefined;

  /** `onLinkLost` is called when a write rejects. The transport has then closed the link. */
  constructor(
    private readonly transport: Pick<DriveTransport, 'writeDriveFrame'>,
    private readonly onLinkLost: () => void,
  ) {}

  setSpeeds(speeds: MotorSpeeds): void {
    this.speeds = speeds;
    if (isStop(speeds) && this.wasLastFrameMotion) this.isStopPending = true;
    this.writeNextFrame();
  }

  /** Writes a stop frame, even if the last frame was one. */
  stop(): void {
    this.isStopPending = true;
    this.setSpeeds(STOP_SPEEDS);
  }

  private writeNextFrame(): void {
    if (this.isWriteInFlight) return;
    clearTimeout(this.intervalTimeout);

    const elapsedMs = performance.now() - this.lastMotionFrameAtMs;
    // After a slow write or a blocked JS thread, a release may still be in the event queue.
    const hasWatchdogExpired = this.wasLastFrameMotion && elapsedMs >= DRIVE_WATCHDOG_TIMEOUT_MS;
    if (this.isStopPending || hasWatchdogExpired) return this.writeFrame(STOP_SPEEDS);
    if (isStop(this.speeds)) return;
    if (elapsedMs >= MOTION_FRAME_INTERVAL_MS) return this.writeFrame(this.speeds);

    const remainingMs = Math.ceil(MOTION_FRAME_INTERVAL_MS - elapsedMs);
    this.intervalTimeout = setTimeout(() => this.writeNextFrame(), remainingMs);
  }

  private writeFrame(speeds: MotorSpeeds): void {
    this.isWriteInFlight = true;
    this.isStopPending = false;
    this.wasLastFrameMotion = !isStop(speeds);
    if (this.wasLastFrameMotion) this.lastMotionFrameAtMs = performance.now();

    this.transport.writeDriveFrame(speeds.left, speeds.right).then(
      () => this.handleWriteSuccess(),
      () => this.handleWriteFailure(),
    );
  }

  private handleWriteSuccess(): void {
    this.isWriteInFlight = false;
    this.writeNextFrame();
  }

  /** The robot stops its motors on a disconnect, so no stop frame is needed. */
  private handleWriteFailure(): void {
    this.isWriteInFlight = false;
    this.isStopPending = false;
    this.wasLastFrameMotion = false;
    this.speeds = STOP_SPEEDS;
    this.onLinkLost();
  }
}
