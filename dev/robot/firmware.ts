import { isBatteryTooLowToPlay, type RobotActivity } from '@/lib/robot';
import { decodeFields, encodeFields } from '@/services/robot/protocol/fields';
import {
  COMMAND_HEADER_LAYOUT,
  OPCODES,
  PLAY_COMMAND_LAYOUT,
  RESPONSE_LAYOUT,
  type ResponseStatus,
  START_PLAY_LAYOUT,
  SUMMARY_RESPONSE_LAYOUT,
  TELEMETRY_LAYOUT,
} from '@/services/robot/protocol/layouts';

import { endPlay, type PlayRecord, type RobotSnapshot, saveSummary } from './robotModel';

interface CommandResult {
  snapshot: RobotSnapshot;
  status: ResponseStatus;
  summary?: PlayRecord;
}

const ZERO_COUNTERS = { elapsedSec: 0, activeSec: 0, interactions: 0, distanceCm: 0 };

export function getReportedBatteryPct(snapshot: RobotSnapshot): number {
  return Math.ceil(snapshot.batteryPct);
}

export function encodeTelemetry(snapshot: RobotSnapshot, state: RobotActivity): Uint8Array {
  return encodeFields(TELEMETRY_LAYOUT, {
    protocolVersion: snapshot.protocolVersion,
    state,
    batteryPct: getReportedBatteryPct(snapshot),
    ...(snapshot.play ?? { playId: 0, ...ZERO_COUNTERS }),
  });
}

/** Returns the state after the command in `bytes`, and its response frame. */
export function handleCommand(
  previous: RobotSnapshot,
  bytes: Uint8Array,
): { snapshot: RobotSnapshot; response: Uint8Array } {
  const header = decodeFields(COMMAND_HEADER_LAYOUT, bytes);
  const { snapshot, status, summary } = runCommand(previous, header.opcode, bytes);
  const response = summary
    ? encodeFields(SUMMARY_RESPONSE_LAYOUT, { ...header, status, ...summary })
    : encodeFields(RESPONSE_LAYOUT, { ...header, status });
  return { snapshot, response };
}

function runCommand(snapshot: RobotSnapshot, opcode: number, bytes: Uint8Array): CommandResult {
  try {
    if (opcode === OPCODES.startPlay) return startPlay(snapshot, bytes);
    const { playId } = decodeFields(PLAY_COMMAND_LAYOUT, bytes);
    if (opcode === OPCODES.stopPlay) return stopPlay(snapshot, playId);
    if (opcode === OPCODES.getSummary) return getSummary(snapshot, playId);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  return { snapshot, status: 'invalid' };
}

function startPlay(snapshot: RobotSnapshot, bytes: Uint8Array): CommandResult {
  const { playId, intensity, durationSec } = decodeFields(START_PLAY_LAYOUT, bytes);
  if (findPlay(snapshot, playId)) return { snapshot, status: 'ok' };
  if (snapshot.hasFault) return { snapshot, status: 'fault' };
  if (snapshot.play) return { snapshot, status: 'busy' };
  if (isBatteryTooLowToPlay(getReportedBatteryPct(snapshot))) {
    return { snapshot, status: 'lowBattery' };
  }
  const play: PlayRecord = { playId, intensity, durationSec, outcome: 'playing', ...ZERO_COUNTERS };
  const started = { ...snapshot, play, simulatedUntil: Date.now() };
  return { snapshot: saveSummary(started, play), status: 'ok' };
}

function stopPlay(snapshot: RobotSnapshot, playId: number): CommandResult {
  if (snapshot.play?.playId === playId) {
    return { snapshot: endPlay(snapshot, snapshot.play, 'stopped'), status: 'ok' };
  }
  return { snapshot, status: findPlay(snapshot, playId) ? 'ok' : 'notFound' };
}

function getSummary(snapshot: RobotSnapshot, playId: number): CommandResult {
  const summary = findPlay(snapshot, playId);
  return { snapshot, status: summary ? 'ok' : 'notFound', summary };
}

function findPlay(snapshot: RobotSnapshot, playId: number): PlayRecord | undefined {
  if (snapshot.play?.playId === playId) return snapshot.play;
  return snapshot.summaries.find((summary) => summary.playId === playId);
}
