import { decodeFields, encodeFields } from './fields';
import {
  DRIVE_LAYOUT,
  OPCODES,
  PLAY_COMMAND_LAYOUT,
  PROTOCOL_VERSION,
  RESPONSE_LAYOUT,
  type ResponseStatus,
  START_PLAY_LAYOUT,
  SUMMARY_RESPONSE_LAYOUT,
  TELEMETRY_LAYOUT,
  VERSION_LAYOUT,
} from './layouts';

import type { Intensity } from '@/lib/models';
import type { PlayProgress, PlaySummary, Telemetry } from '@/lib/robot';

export type Command =
  | { name: 'startPlay'; playId: number; intensity: Intensity; durationSec: number }
  | { name: 'stopPlay' | 'getSummary'; playId: number };

export interface CommandResponse {
  opcode: number;
  requestId: number;
  status: ResponseStatus;
  /** Non-null exactly for a getSummary response whose status is `ok`. */
  summary: PlaySummary | null;
}

export class UnknownProtocolError extends Error {
  constructor(protocolVersion: number) {
    super(`protocolVersion must be ${PROTOCOL_VERSION}, got ${protocolVersion}`);
  }
}

export function encodeCommand(command: Command, requestId: number): Uint8Array {
  const header = { opcode: OPCODES[command.name], requestId };
  return command.name === 'startPlay'
    ? encodeFields(START_PLAY_LAYOUT, { ...header, ...command })
    : encodeFields(PLAY_COMMAND_LAYOUT, { ...header, ...command });
}

export function encodeDriveFrame(left: number, right: number): Uint8Array {
  return encodeFields(DRIVE_LAYOUT, { left, right });
}

/** @throws UnknownProtocolError for another protocol version, RangeError for a malformed frame. */
export function decodeTelemetry(bytes: Uint8Array): Telemetry {
  const { protocolVersion } = decodeFields(VERSION_LAYOUT, bytes);
  if (protocolVersion !== PROTOCOL_VERSION) throw new UnknownProtocolError(protocolVersion);

  const fields = decodeFields(TELEMETRY_LAYOUT, bytes);
  const { state, batteryPct, playId } = fields;
  if ((state === 'playing') !== (playId !== 0)) {
    throw new RangeError(`playId must be non-zero exactly when playing, got ${playId} in ${state}`);
  }
  return { state, batteryPct, playId, ...toProgress(fields) };
}

/** @throws RangeError for a malformed frame. */
export function decodeResponse(bytes: Uint8Array): CommandResponse {
  const header = decodeFields(RESPONSE_LAYOUT, bytes);
  if (header.opcode !== OPCODES.getSummary || header.status !== 'ok') {
    return { ...header, summary: null };
  }
  const fields = decodeFields(SUMMARY_RESPONSE_LAYOUT, bytes);
  return { ...header, summary: { outcome: fields.outcome, ...toProgress(fields) } };
}

/**
 * Decodes a Device Information string, without NUL or space padding.
 * @throws RangeError unless it is non-empty printable ASCII.
 */
export function decodeString(bytes: Uint8Array): string {
  const text = String.fromCharCode(...bytes)
    .replace(/\0+$/, '')
    .trim();
  if (!/^[ -~]+$/.test(text)) {
    throw new RangeError(`string must be non-empty printable ASCII, got bytes [${bytes.join()}]`);
  }
  return text;
}

function toProgress(
  fields: Omit<PlayProgress, 'distanceM'> & { distanceCm: number },
): PlayProgress {
  const { elapsedSec, activeSec, interactions, distanceCm } = fields;
  if (activeSec > elapsedSec) {
    throw new RangeError(`activeSec must be at most elapsedSec ${elapsedSec}, got ${activeSec}`);
  }
  return { elapsedSec, activeSec, interactions, distanceM: distanceCm / 100 };
}
