import type { DriveInput } from './driveMixing';

import { KNOB_SIZE, TRACK_THICKNESS } from '@/constants/drive';

export interface Point {
  x: number;
  y: number;
}

export interface TrackSize {
  width: number;
  height: number;
}

/** Returns how far the knob can move from the centre. It is 0 across a slider. */
export function getKnobTravel({ width, height }: TrackSize): Point {
  'worklet';
  return { x: (width - TRACK_THICKNESS) / 2, y: (height - TRACK_THICKNESS) / 2 };
}

/**
 * Returns the point from which a drag is measured. A touch on the knob is its own origin, so that
 * an off-centre thumb does not start the robot. A touch elsewhere moves the knob under the thumb.
 */
export function getDragOrigin(touch: Point, { width, height }: TrackSize): Point {
  'worklet';
  const center = { x: width / 2, y: height / 2 };
  const isOnKnob = Math.hypot(touch.x - center.x, touch.y - center.y) <= KNOB_SIZE / 2;
  return isOnKnob ? { x: touch.x, y: touch.y } : center;
}

/** Returns the input for a drag from `origin` to `touch`, limited to the unit circle. */
export function getDragInput(touch: Point, origin: Point, size: TrackSize): DriveInput {
  'worklet';
  const travel = getKnobTravel(size);
  const steering = travel.x > 0 ? (touch.x - origin.x) / travel.x : 0;
  const throttle = travel.y > 0 ? (origin.y - touch.y) / travel.y : 0;
  const divisor = Math.max(1, Math.hypot(steering, throttle));
  return { throttle: throttle / divisor, steering: steering / divisor };
}
