import type { PlayCounters, Robot } from './models';

import { DRIVE_MIN_BATTERY_PCT, PLAY_MIN_BATTERY_PCT } from '@/constants/limits';

// The index of each value in these two lists is its value on the wire.
export const ROBOT_ACTIVITIES = ['idle', 'playing', 'driving', 'error'] as const;
export const PLAY_OUTCOMES = [
  'playing',
  'completed',
  'stopped',
  'batteryDepleted',
  'fault',
  'powerLost',
] as const;

export type RobotActivity = (typeof ROBOT_ACTIVITIES)[number];
export type PlayOutcome = (typeof PLAY_OUTCOMES)[number];

/** The totals of one play. */
export interface PlayProgress extends PlayCounters {
  elapsedSec: number;
}

export interface Telemetry extends PlayProgress {
  state: RobotActivity;
  batteryPct: number;
  /** 0 unless `state` is `playing`. */
  playId: number;
}

export interface PlaySummary extends PlayProgress {
  outcome: PlayOutcome;
}

export type RobotIdentity = Pick<Robot, 'serialNumber' | 'deviceId' | 'firmware'>;

/** What a connection reveals about a robot. */
export type RobotObservation = RobotIdentity & Pick<Robot, 'lastBatteryPct' | 'lastSeenAt'>;

export type DisconnectReason =
  | 'notPaired'
  /** Out of range, switched off, or connected to another phone: the phone cannot tell which. */
  | 'outOfRange'
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'bluetoothUnsupported'
  /** The robot needs a newer app. */
  | 'unknownProtocol';

/**
 * `scanning` lasts from launch, foreground or a lost link until the first attempt to connect ends.
 * Later attempts continue while the status is `disconnected`, so that the status does not flicker.
 */
export type ConnectionState =
  | { status: 'scanning' }
  | { status: 'connected' }
  | { status: 'disconnected'; reason: DisconnectReason };

export function isBatteryTooLowToPlay(batteryPct: number): boolean {
  return batteryPct < PLAY_MIN_BATTERY_PCT;
}

export function isBatteryTooLowToDrive(batteryPct: number): boolean {
  return batteryPct < DRIVE_MIN_BATTERY_PCT;
}
