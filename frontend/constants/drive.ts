export const MOTION_FRAME_INTERVAL_MS = 50;
/** A stop frame follows a motion frame that has had no successor for this long. */
export const DRIVE_WATCHDOG_TIMEOUT_MS = 300;
export const ACCESSIBILITY_DRIVE_DURATION_MS = 500;

export const FORWARD_BUTTON_SPEED = 60;
/** The fraction of each axis, from its centre, that gives no motion. */
export const DEAD_ZONE = 0.1;
/** The speed of a turn on the spot, as a fraction of the maximum. At 1 the robot is hard to aim. */
export const STEERING_GAIN = 0.6;

export const KNOB_SIZE = 72;
/** The short side of a slider: the knob and a margin around it. */
export const TRACK_THICKNESS = 84;
