import { Mutex } from 'async-mutex';

import {
  type Command,
  type CommandResponse,
  encodeCommand,
  encodeDriveFrame,
} from './protocol/codec';
import { CHARACTERISTICS } from './protocol/gatt';
import { OPCODES } from './protocol/layouts';
import { waitForValue } from './waiting';

import { COMMAND_TIMEOUT_MS, TELEMETRY_TIMEOUT_MS, WRITE_TIMEOUT_MS } from '@/constants/robot';
import type { Timestamp } from '@/lib/models';
import type { RobotIdentity, RobotObservation, Telemetry } from '@/lib/robot';
import { rejectOnAbort, subscribeToAbort } from '@/services/abortSignal';
import type { BluetoothConnection, Characteristic } from '@/services/adapters/bluetoothTypes';
import type { Emitter } from '@/services/emitter';
import { logError, runInBackground } from '@/services/logger';

interface LinkParts {
  connection: BluetoothConnection;
  /** Aborts when the link closes, for any reason. */
  lifetime: AbortController;
  identity: RobotIdentity;
  telemetryFrames: Emitter<Telemetry>;
  responses: Emitter<CommandResponse>;
}

/** One connection to a robot. It closes itself when the telemetry stops or a write fails. */
export class RobotLink {
  readonly closed: Promise<void>;
  readonly subscribeToTelemetry: Emitter<Telemetry>['subscribe'];
  private readonly writeMutex = new Mutex();
  private lastTelemetryAt: Timestamp = Date.now();
  private telemetryTimeout: ReturnType<typeof setTimeout> | undefined;
  private requestId = 0;

  constructor(
    private readonly parts: LinkParts,
    public telemetry: Telemetry,
  ) {
    this.subscribeToTelemetry = parts.telemetryFrames.subscribe;
    this.subscribeToTelemetry((frame) => this.handleTelemetry(frame));
    this.handleTelemetry(telemetry);
    this.closed = new Promise((resolve) => {
      subscribeToAbort(parts.lifetime.signal, () => {
        clearTimeout(this.telemetryTimeout);
        resolve();
      });
    });
  }

  readonly close = (): void => this.parts.lifetime.abort();

  getObservation(): RobotObservation {
    return {
      ...this.parts.identity,
      lastBatteryPct: this.telemetry.batteryPct,
      lastSeenAt: this.lastTelemetryAt,
    };
  }

  /** Resolves to null on a timeout or a closed link. The caller keeps one command in flight. */
  sendCommand(command: Command): Promise<CommandResponse | null> {
    this.requestId = (this.requestId + 1) % 256;
    const { requestId } = this;
    const bytes = encodeCommand(command, requestId);
    const response = waitForValue<CommandResponse>(
      (report) =>
        this.parts.responses.subscribe((frame) => {
          if (frame.requestId === requestId && frame.opcode === OPCODES[command.name]) {
            report(frame);
          }
        }),
      COMMAND_TIMEOUT_MS,
      this.parts.lifetime.signal,
    );
    return this.write(CHARACTERISTICS.command, bytes).then(
      () => response,
      // The failed write has closed the link, so `response` has resolved.
      () => response,
    );
  }

  async writeDriveFrame(left: number, right: number): Promise<void> {
    await this.write(CHARACTERISTICS.drive, encodeDriveFrame(left, right));
  }

  setHighPriority(isHigh: boolean): void {
    runInBackground('Set connection priority', this.parts.connection.setHighPriority(isHigh));
  }

  private handleTelemetry(telemetry: Telemetry): void {
    this.telemetry = telemetry;
    this.lastTelemetryAt = Date.now();
    clearTimeout(this.telemetryTimeout);
    this.telemetryTimeout = setTimeout(this.close, TELEMETRY_TIMEOUT_MS);
  }

  private write(characteristic: Characteristic, bytes: Uint8Array): Promise<void> {
    const { connection, lifetime } = this.parts;
    return this.writeMutex.runExclusive(async () => {
      // A later link to the same device must not receive this link's queued writes.
      if (lifetime.signal.aborted) throw new Error('The link is closed');
      const timeout = setTimeout(this.close, WRITE_TIMEOUT_MS);
      try {
        await rejectOnAbort(connection.write(characteristic, bytes), lifetime.signal);
      } catch (error) {
        if (!lifetime.signal.aborted) logError(`Write to ${characteristic.uuid}`, error);
        this.close();
        throw error;
      } finally {
        clearTimeout(timeout);
      }
    });
  }
}
