import type { ControlLayout, SpeedLimitPct } from './settings';

import { DEAD_ZONE, FORWARD_BUTTON_SPEED, STEERING_GAIN } from '@/constants/drive';

/** Each axis is in [-1, 1]. Positive values are forward and clockwise. */
export interface DriveInput {
  throttle: number;
  steering: number;
}

/** Each speed is an integer in [-100, 100]. */
export interface MotorSpeeds {
  left: number;
  right: number;
}

export const STOP_SPEEDS: MotorSpeeds = { left: 0, right: 0 };

export const DIRECTION_INPUTS = {
  forward: { throttle: 1, steering: 0 },
  back: { throttle: -1, steering: 0 },
  left: { throttle: 0, steering: -1 },
  right: { throttle: 0, steering: 1 },
} satisfies Record<string, DriveInput>;

export type Direction = keyof typeof DIRECTION_INPUTS;

export function hasSpeedLimit(layout: ControlLayout): boolean {
  return layout !== 'button';
}

export function getMaxSpeed(layout: ControlLayout, speedLimitPct: SpeedLimitPct): number {
  return hasSpeedLimit(layout) ? speedLimitPct : FORWARD_BUTTON_SPEED;
}

export function isStop({ left, right }: MotorSpeeds): boolean {
  return left === 0 && right === 0;
}

/** Returns the differential-drive speeds for the sum of `inputs`, within ±`maxSpeed`. */
export function mixInputs(inputs: DriveInput[], maxSpeed: number): MotorSpeeds {
  const throttle = readAxis(inputs, 'throttle');
  const turn = readAxis(inputs, 'steering') * STEERING_GAIN;
  // Scaling both sides keeps the radius of the curve, which clamping one side would change.
  const scale = maxSpeed / Math.max(1, Math.abs(throttle) + Math.abs(turn));
  return {
    left: roundSpeed((throttle + turn) * scale),
    right: roundSpeed((throttle - turn) * scale),
  };
}

/** Rescales the range outside the dead zone, so that the speed rises from 0 with no step. */
function readAxis(inputs: DriveInput[], axis: keyof DriveInput): number {
  const sum = inputs.reduce((total, input) => total + input[axis], 0);
  const magnitude = Math.min(Math.abs(sum), 1);
  return magnitude > DEAD_ZONE ? (Math.sign(sum) * (magnitude - DEAD_ZONE)) / (1 - DEAD_ZONE) : 0;
}

/** `Math.round` returns -0 for a small negative value. */
function roundSpeed(speed: number): number {
  return Math.round(speed) || 0;
}
