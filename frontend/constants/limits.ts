export const PET_NAME_MAX_LENGTH = 30;
export const PET_BREED_MAX_LENGTH = 60;
export const PET_WEIGHT_MIN_KG = 0.1;
export const PET_WEIGHT_MAX_KG = 150;

export const DAILY_GOAL_DEFAULT_MIN = 30;
export const DAILY_GOAL_OPTIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90, 120];

export const ROBOT_NICKNAME_MAX_LENGTH = 20;
export const OWNER_NOTE_MAX_LENGTH = 500;

export const PLAY_DURATION_DEFAULT_MIN = 20;
export const PLAY_DURATION_OPTIONS_MIN = [5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];

/** Play cannot start below this battery level. */
export const PLAY_MIN_BATTERY_PCT = 15;
/** Driving is locked below this battery level. */
export const DRIVE_MIN_BATTERY_PCT = 5;

export const BACKUP_MAX_SIZE_MB = 50;

export const HAPTIC_DURATION_MS = 15;
