/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar day with no time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export const SPECIES = ['dog', 'cat', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const INTENSITIES = ['gentle', 'normal', 'active'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const MOODS = ['calm', 'happy', 'excited'] as const;
export type Mood = (typeof MOODS)[number];

export interface Pet {
  id: string;
  name: string;
  species: Species;
  breed: string | null;
  birthDate: LocalDate | null;
  weightKg: number | null;
  /** Path of the profile photo, relative to the app's file storage. */
  photoPath: string | null;
  dailyGoalMin: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Robot {
  id: string;
  /** Identifies the robot. `deviceId` is only a cache of its Bluetooth identifier. */
  serialNumber: string;
  deviceId: string;
  nickname: string;
  firmware: string;
  lastBatteryPct: number;
  lastSeenAt: Timestamp;
  isPaired: boolean;
}

export interface PlayCounters {
  activeSec: number;
  interactions: number;
  distanceM: number;
}

/** `dropped` is a start with no acknowledgement. It is shown nowhere and counts in no total. */
export type PlaySessionState = 'starting' | 'running' | 'ended' | 'interrupted' | 'dropped';

/** `linkLost` is provisional: the robot's summary replaces it. The other reasons are final. */
export const INTERRUPTION_REASONS = [
  'linkLost',
  'batteryDepleted',
  'fault',
  'powerLost',
  'notFound',
] as const;
export type InterruptionReason = (typeof INTERRUPTION_REASONS)[number];

export interface PlaySession extends PlayCounters {
  id: string;
  petId: string;
  robotId: string;
  /** The robot's identifier for this play: a non-zero unsigned 32-bit integer. */
  playId: number;
  intensity: Intensity;
  plannedMin: number;
  startedAt: Timestamp;
  /** The local day of `startedAt`, stored so that a time zone change does not move history. */
  startDate: LocalDate;
  endedAt: Timestamp | null;
  elapsedSec: number;
  lastTelemetryAt: Timestamp;
  state: PlaySessionState;
  /** Non-null exactly when `state` is `interrupted`. */
  interruptionReason: InterruptionReason | null;
}

export interface DiaryEntry {
  id: string;
  playSessionId: string;
  petId: string;
  date: LocalDate;
  text: string;
  mood: Mood;
  ownerNote: string | null;
  noteUpdatedAt: Timestamp | null;
}

export type UploadState = 'pending' | 'uploaded' | 'failed';

export interface Photo {
  id: string;
  petId: string | null;
  /** Relative to the app's file storage. Null for a synced photo that is not downloaded yet. */
  localPath: string | null;
  remoteUrl: string | null;
  uploadState: UploadState;
  takenAt: Timestamp;
  takenDate: LocalDate;
}
