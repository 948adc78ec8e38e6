import { z } from 'zod/v3';

import { INTENSITIES, INTERRUPTION_REASONS, MOODS, SPECIES } from './models';
import { createTextSchema } from './textSchemas';

import {
  BACKUP_MAX_SIZE_MB,
  OWNER_NOTE_MAX_LENGTH,
  PET_BREED_MAX_LENGTH,
  PET_NAME_MAX_LENGTH,
  PET_WEIGHT_MAX_KG,
  PET_WEIGHT_MIN_KG,
  ROBOT_NICKNAME_MAX_LENGTH,
} from '@/constants/limits';

const FORMAT = 'pouncer-backup';
const VERSION = 1;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

export type BackupErrorCode =
  'tooLarge' | 'notBackup' | 'newerVersion' | 'damaged' | 'otherAccount';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Backup rejected with code ${code}`, options);
  }
}

const id = z.string().min(1).max(64);
const count = z.number().int().nonnegative().safe();
const timestamp = count.max(MAX_TIMESTAMP);
// zod's own pattern repeats a group, so it needs a backtracking stack as long as the photo.
const base64 = z
  .string()
  .regex(/^[A-Za-z0-9+/]*={0,2}$/)
  .refine((text) => text.length % 4 === 0);

const petSchema = z.object({
  id,
  name: createTextSchema(PET_NAME_MAX_LENGTH).refine(Boolean),
  species: z.enum(SPECIES),
  breed: createTextSchema(PET_BREED_MAX_LENGTH).nullable(),
  birthDate: z.string().date().nullable(),
  weightKg: z.number().min(PET_WEIGHT_MIN_KG).max(PET_WEIGHT_MAX_KG).nullable(),
  dailyGoalMin: z.number().int().positive(),
  createdAt: timestamp,
  updatedAt: timestamp,
  photoBase64: base64.nullable(),
});

const robotSchema = z.object({
  id,
  serialNumber: z.string().min(1),
  nickname: createTextSchema(ROBOT_NICKNAME_MAX_LENGTH).refine(Boolean),
  firmware: z.string(),
  lastBatteryPct: count.max(100),
  lastSeenAt: timestamp,
});

const entrySchema = z.object({
  id,
  playSessionId: id,
  text: z.string(),
  mood: z.enum(MOODS),
  ownerNote: createTextSchema(OWNER_NOTE_MAX_LENGTH).nullable(),
  noteUpdatedAt: timestamp.nullable(),
});

/** A finished play session. Its state is `interrupted` if it has a reason, else `ended`. */
const playSessionSchema = z.object({
  id,
  petId: id,
  robotId: id,
  playId: count,
  intensity: z.enum(INTENSITIES),
  plannedMin: z.number().int().positive(),
  startedAt: timestamp,
  startDate: z.string().date(),
  endedAt: timestamp,
  elapsedSec: count,
  activeSec: count,
  interactions: count,
  distanceM: z.number().nonnegative(),
  interruptionReason: z.enum(INTERRUPTION_REASONS).nullable(),
});

const backupSchema = z.object({
  pets: z.array(petSchema),
  robots: z.array(robotSchema),
  playSessions: z.array(playSessionSchema),
  diaryEntries: z.array(entrySchema),
  photoPetLinks: z.array(z.object({ photoId: id, petId: id })),
});

export type Backup = z.infer<typeof backupSchema>;

export type PlayHistory = Pick<Backup, 'robots' | 'playSessions' | 'diaryEntries'>;

/** The number of records of each kind that a restore added or updated. */
export type RestoreCounts = Record<keyof Backup, number>;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.number().int().positive() });

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...backup });
}

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > BACKUP_MAX_SIZE_MB * 1_000_000) throw new BackupError('tooLarge');
}

/** Validates all of `text`, and throws a `BackupError` for the first problem. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup');
  if (header.data.version > VERSION) throw new BackupError('newerVersion');

  const result = backupSchema.safeParse(json);
  if (!result.success) throw new BackupError('damaged', { cause: result.error });
  if (!hasUniqueIds(result.data) || !hasValidReferences(result.data))
    throw new BackupError('damaged');
  return result.data;
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new BackupError(text.includes(`"${FORMAT}"`) ? 'damaged' : 'notBackup', { cause });
  }
}

function hasUniqueIds({ pets, robots, playSessions, diaryEntries }: Backup): boolean {
  return [pets, robots, playSessions, diaryEntries].every(
    (records) => collectIds(records).size === records.length,
  );
}

function hasValidReferences(backup: Backup): boolean {
  const petIds = collectIds(backup.pets);
  const robotIds = collectIds(backup.robots);
  const playSessionIds = collectIds(backup.playSessions);
  return (
    backup.playSessions.every(({ petId, robotId }) => petIds.has(petId) && robotIds.has(robotId)) &&
    backup.diaryEntries.every(({ playSessionId }) => playSessionIds.has(playSessionId)) &&
    backup.photoPetLinks.every(({ petId }) => petIds.has(petId))
  );
}

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}
