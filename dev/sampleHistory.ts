import { toLocalDate } from '@/lib/dates';
import { getDiaryText } from '@/lib/diaryText';
import { INTENSITIES, type PlaySession } from '@/lib/models';
import { getMood } from '@/lib/mood';
import type { SqlConnection } from '@/services/adapters/types';
import type { Database } from '@/services/database/database';
import { selectPets } from '@/services/database/petRepository';
import { insertPlaySession } from '@/services/database/playSessionRepository';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { randomUUID } from 'expo-crypto';

const SAMPLE_SERIAL_NUMBER = 'SAMPLE';
const HOUR_MS = 3_600_000;

// The lengths are pairwise coprime, so the combinations vary from day to day.
const ACTIVE_MINUTES = [18, 35, 30, 41, 33, 0, 22, 28, 45, 12, 0, 38, 26, 31, 20, 50, 9];
const INTERACTIONS_PER_MIN = [2.3, 3.5, 1.6, 0.6, 2.8];
const INTERRUPTION_INTERVAL_DAYS = 19;

export interface SampleHistoryOptions {
  /** The number of days to fill, ending today. */
  dayCount?: number;
}

export type FinishedPlayFields = Pick<PlaySession, 'petId' | 'robotId' | 'startedAt'> &
  Partial<PlaySession>;

/** Gives each of the user's pets a play history with an unpaired robot. Replaces an earlier one. */
export function loadSampleHistory(
  database: Database,
  userId: string,
  options: SampleHistoryOptions = {},
): Promise<void> {
  return database.write(['robots', 'play_sessions', 'diary_entries'], async (sql) => {
    const robotId = await replaceSampleRobot(sql, userId);
    const pets = await selectPets(sql, userId);
    const plays = pets.flatMap((pet, petIndex) =>
      buildSamplePlays({ petId: pet.id, robotId }, petIndex, options),
    );
    for (const fields of plays) await insertFinishedPlay(sql, userId, fields);
  });
}

/** Inserts an ended or interrupted play session with its diary entry, and returns the entry's id. */
export async function insertFinishedPlay(
  sql: SqlConnection,
  userId: string,
  fields: FinishedPlayFields,
): Promise<string> {
  const { startedAt, activeSec = 1080, interruptionReason = null } = fields;
  const endedAt = startedAt + activeSec * 1000;
  const playSession: PlaySession = {
    id: randomUUID(),
    playId: 3,
    intensity: 'normal',
    plannedMin: 60,
    startDate: toLocalDate(startedAt),
    endedAt,
    elapsedSec: activeSec,
    activeSec,
    interactions: 42,
    distanceM: activeSec / 10,
    lastTelemetryAt: endedAt,
    state: interruptionReason ? 'interrupted' : 'ended',
    interruptionReason,
    ...fields,
  };
  const entryId = randomUUID();
  await insertPlaySession(sql, userId, playSession);
  await sql.runAsync(
    'INSERT INTO diary_entries (id, play_session_id, text, mood) VALUES (?, ?, ?, ?)',
    [entryId, playSession.id, getDiaryText(playSession), getMood(playSession)],
  );
  return entryId;
}

/** Returns the id of a new unpaired robot. Deleting its predecessor deletes that one's history. */
export async function replaceSampleRobot(sql: SqlConnection, userId: string): Promise<string> {
  const robotId = randomUUID();
  await sql.runAsync('DELETE FROM robots WHERE user_id = ? AND serial_number = ?', [
    userId,
    SAMPLE_SERIAL_NUMBER,
  ]);
  await sql.runAsync(
    `INSERT INTO robots (id, user_id, serial_number, device_id, nickname, firmware,
                         last_battery_pct, last_seen_at, is_paired)
     VALUES (?, ?, ?, 'sample', 'Zippy', '1.4.2', 80, ?, 0)`,
    [robotId, userId, SAMPLE_SERIAL_NUMBER, Date.now()],
  );
  return robotId;
}

function buildSamplePlays(
  ids: Pick<PlaySession, 'petId' | 'robotId'>,
  petIndex: number,
  { dayCount = 340 }: SampleHistoryOptions,
): FinishedPlayFields[] {
  const now = Date.now();
  const plays = Array.from({ length: dayCount }, (_, daysAgo): FinishedPlayFields => {
    const patternIndex = daysAgo + petIndex * 6;
    const activeMin = getCyclicItem(ACTIVE_MINUTES, patternIndex);
    const startHour = 8.75 + ((patternIndex * 2.5) % 11);
    const isInterrupted = patternIndex % INTERRUPTION_INTERVAL_DAYS === 2;
    return {
      ...ids,
      playId: patternIndex + 3,
      intensity: getCyclicItem(INTENSITIES, patternIndex + 1),
      startedAt: Math.min(startOfDay(addDays(now, -daysAgo)).getTime() + startHour * HOUR_MS, now),
      activeSec: activeMin * 60,
      interactions: Math.round(activeMin * getCyclicItem(INTERACTIONS_PER_MIN, patternIndex)),
      interruptionReason: isInterrupted ? 'batteryDepleted' : null,
    };
  });
  return plays.filter(({ activeSec }) => activeSec !== 0);
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
