// docs/robot-protocol.md gives the reason for each value.

export const PAIRING_SCAN_DURATION_MS = 15_000;
export const RECONNECT_SCAN_DURATION_MS = 5_000;
/** Android ignores, with no error, the sixth scan that starts within 30 s. */
export const SCAN_START_LIMIT = 5;
export const SCAN_START_WINDOW_MS = 30_000;

export const CONNECT_TIMEOUT_MS = 5_000;
/** Includes the time in which the user answers the system's bonding prompt. */
export const FIRST_TELEMETRY_TIMEOUT_MS = 30_000;
export const TELEMETRY_TIMEOUT_MS = 2_000;
export const COMMAND_TIMEOUT_MS = 5_000;
export const WRITE_TIMEOUT_MS = 2_000;

export const RECONNECT_INITIAL_DELAYS_MS = [250, 500, 1_000, 2_000];
export const RECONNECT_MAX_DELAY_MS = 5_000;

export const PLAY_INTERRUPTION_TIMEOUT_MS = 60_000;
/** After launch or foreground, no play session is interrupted for this long. */
export const RECONNECT_GRACE_PERIOD_MS = 5_000;
export const PLAY_TIMEOUT_CHECK_INTERVAL_MS = 1_000;
export const STOP_AND_RECONCILE_TIMEOUT_MS = 5_000;
