import { U16, U32, U8 } from './fields';

import { INTENSITIES } from '@/lib/models';
import { PLAY_OUTCOMES, ROBOT_ACTIVITIES } from '@/lib/robot';

export const PROTOCOL_VERSION = 1;

export const OPCODES = { startPlay: 1, stopPlay: 2, getSummary: 3 };

const STATUSES = ['ok', 'lowBattery', 'busy', 'notFound', 'invalid', 'fault'] as const;
export type ResponseStatus = (typeof STATUSES)[number];

const MAX_DURATION_SEC = 3600;
const SECONDS = { ...U16, max: MAX_DURATION_SEC };
const SPEED = { type: 'i8', min: -100, max: 100 } as const;

const COUNTERS = { elapsedSec: SECONDS, activeSec: SECONDS, interactions: U16, distanceCm: U32 };

export const VERSION_LAYOUT = { protocolVersion: U8 };

export const TELEMETRY_LAYOUT = {
  ...VERSION_LAYOUT,
  state: ROBOT_ACTIVITIES,
  batteryPct: { ...U8, max: 100 },
  playId: U32,
  ...COUNTERS,
};

export const DRIVE_LAYOUT = { left: SPEED, right: SPEED };

export const COMMAND_HEADER_LAYOUT = { opcode: U8, requestId: U8 };
export const PLAY_COMMAND_LAYOUT = { ...COMMAND_HEADER_LAYOUT, playId: { ...U32, min: 1 } };
export const START_PLAY_LAYOUT = {
  ...PLAY_COMMAND_LAYOUT,
  intensity: INTENSITIES,
  durationSec: { ...SECONDS, min: 300 },
};

export const RESPONSE_LAYOUT = { ...COMMAND_HEADER_LAYOUT, status: STATUSES };
export const SUMMARY_RESPONSE_LAYOUT = { ...RESPONSE_LAYOUT, outcome: PLAY_OUTCOMES, ...COUNTERS };
