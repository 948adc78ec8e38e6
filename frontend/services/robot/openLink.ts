import {
  type CommandResponse,
  decodeResponse,
  decodeString,
  decodeTelemetry,
  UnknownProtocolError,
} from './protocol/codec';
import { CHARACTERISTICS } from './protocol/gatt';
import { RobotLink } from './robotLink';
import { waitForValue } from './waiting';

import { CONNECT_TIMEOUT_MS, FIRST_TELEMETRY_TIMEOUT_MS } from '@/constants/robot';
import type { RobotIdentity, Telemetry } from '@/lib/robot';
import { rejectOnAbort, subscribeToAbort } from '@/services/abortSignal';
import type { BluetoothAdapter, BluetoothConnection } from '@/services/adapters/bluetoothTypes';
import { Emitter } from '@/services/emitter';
import { logError } from '@/services/logger';

interface LinkTarget {
  deviceId: string;
  /** When set, a robot with another serial number is refused before it can ask to bond. */
  serialNumber?: string;
}

export type LinkFailure = 'unreachable' | 'wrongRobot' | 'unknownProtocol';

/** Connects and waits for the first telemetry frame. `signal` cancels only this set-up. */
export async function openLink(
  bluetooth: BluetoothAdapter,
  target: LinkTarget,
  signal: AbortSignal,
): Promise<RobotLink | LinkFailure> {
  const lifetime = new AbortController();
  const close = () => lifetime.abort();
  const unsubscribe = subscribeToAbort(signal, close);
  const options = { timeoutMs: CONNECT_TIMEOUT_MS, signal: lifetime.signal, onDisconnect: close };
  const timeout = setTimeout(close, CONNECT_TIMEOUT_MS + FIRST_TELEMETRY_TIMEOUT_MS);

  const setUp = bluetooth
    .connect(target.deviceId, options)
    .then((connection) => performHandshake(connection, target, lifetime));
  const result = await rejectOnAbort(setUp, lifetime.signal).catch(toLinkFailure);

  clearTimeout(timeout);
  unsubscribe();
  if (!(result instanceof RobotLink)) close();
  return result;
}

/** A connection error is the normal result for a robot that is out of range, so it is not logged. */
function toLinkFailure(error: unknown): LinkFailure {
  if (error instanceof RangeError) logError('Decode device information', error);
  return 'unreachable';
}

async function performHandshake(
  connection: BluetoothConnection,
  target: LinkTarget,
  lifetime: AbortController,
): Promise<RobotLink | LinkFailure> {
  const identity: RobotIdentity = {
    deviceId: target.deviceId,
    serialNumber: decodeString(await connection.read(CHARACTERISTICS.serialNumber)),
    firmware: decodeString(await connection.read(CHARACTERISTICS.firmwareRevision)),
  };
  if (target.serialNumber && target.serialNumber !== identity.serialNumber) return 'wrongRobot';

  const responses = new Emitter<CommandResponse>();
  const telemetryFrames = new Emitter<Telemetry>();
  const firstFrame = await waitForValue<Telemetry | 'unknownProtocol'>(
    (report) => {
      connection.subscribe(
        CHARACTERISTICS.response,
        createFrameListener(decodeResponse, responses),
      );
      connection.subscribe(
        CHARACTERISTICS.telemetry,
        createFrameListener(decodeTelemetry, telemetryFrames, () => report('unknownProtocol')),
      );
      return telemetryFrames.subscribe(report);
    },
    FIRST_TELEMETRY_TIMEOUT_MS,
    lifetime.signal,
  );
  if (firstFrame === null) return 'unreachable';
  if (firstFrame === 'unknownProtocol') return firstFrame;
  return new RobotLink({ connection, lifetime, identity, telemetryFrames, responses }, firstFrame);
}

/** Returns a listener that emits each valid frame, and logs and ignores each other frame. */
function createFrameListener<Frame>(
  decode: (bytes: Uint8Array) => Frame,
  frames: Emitter<Frame>,
  onUnknownProtocol?: () => void,
): (bytes: Uint8Array) => void {
  return (bytes) => {
    let frame: Frame;
    try {
      frame = decode(bytes);
    } catch (error) {
      if (error instanceof UnknownProtocolError) onUnknownProtocol?.();
      else logError(`Decode frame [${bytes.join()}]`, error);
      return;
    }
    frames.emit(frame);
  };
}
