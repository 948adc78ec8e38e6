import type { Database } from './database';
import { IS_FINISHED } from './playSessionConditions';

import type { LocalDate, Pet } from '@/lib/models';
import { toMinutes } from '@/lib/quantities';
import {
  buildStats,
  getPeriod,
  getPreviousPeriod,
  STATS_RANGES,
  type BucketTotals,
  type BucketUnit,
  type DailyProgress,
  type Period,
  type Stats,
  type StatsRange,
} from '@/lib/stats';
import type { SqlConnection } from '@/services/adapters/types';

type PetGoal = Pick<Pet, 'id' | 'dailyGoalMin'>;

export interface StatsRepository {
  getStats(petId: string, range: StatsRange, today: LocalDate): Promise<Stats>;
  getDailyProgress(pet: PetGoal, today: LocalDate): Promise<DailyProgress>;
}

/** Takes the user id and the pet id as its parameters. */
const FROM_COUNTED_PLAY_SESSIONS = `
  FROM play_sessions
  WHERE user_id = ? AND pet_id = ? AND ${IS_FINISHED}`;

const BUCKET_DATE: Record<BucketUnit, string> = {
  day: 'start_date',
  month: `substr(start_date, 1, 8) || '01'`,
};

export function createStatsRepository(database: Database, userId: string): StatsRepository {
  return {
    getStats: (petId, range, today) =>
      database.read(async (sql) => {
        const period = getPeriod(range, today);
        const previousPeriod = getPreviousPeriod(range, period);
        const buckets = await selectBuckets(sql, userId, petId, period, STATS_RANGES[range].unit);
        const previousActiveSec = await sumActiveSec(sql, userId, petId, previousPeriod);
        return buildStats(range, period, buckets, previousActiveSec);
      }),
    getDailyProgress: (pet, today) =>
      database.read(async (sql) => {
        const period = { firstDate: today, lastDate: today };
        const todayMin = toMinutes(await sumActiveSec(sql, userId, pet.id, period));
        const earlierDayCount = await countStreakDaysBefore(sql, userId, pet, today);
        return {
          todayMin,
          streakDayCount: earlierDayCount + (todayMin >= pet.dailyGoalMin ? 1 : 0),
        };
      }),
  };
}

function selectBuckets(
  sql: SqlConnection,
  userId: string,
  petId: string,
  { firstDate, lastDate }: Period,
  unit: BucketUnit,
): Promise<BucketTotals[]> {
  return sql.getAllAsync<BucketTotals>(
    `SELECT ${BUCKET_DATE[unit]} AS date, sum(active_sec) AS activeSec,
            sum(interactions) AS interactions, count(*) AS playSessionCount,
            sum(interruption_reason IS 'linkLost') AS provisionalCount
     ${FROM_COUNTED_PLAY_SESSIONS} AND start_date BETWEEN ? AND ?
     GROUP BY date`,
    [userId, petId, firstDate, lastDate],
  );
}

async function sumActiveSec(
  sql: SqlConnection,
  userId: string,
  petId: string,
  { firstDate, lastDate }: Period,
): Promise<number> {
  const row = await sql.getFirstAsync<{ activeSec: number | null }>(
    `SELECT sum(active_sec) AS activeSec
     ${FROM_COUNTED_PLAY_SESSIONS} AND start_date BETWEEN ? AND ?`,
    [userId, petId, firstDate, lastDate],
  );
  return row?.activeSec ?? 0;
}

/**
 * Steps back one day at a time and stops at the first day below the goal, so it reads no older
 * history. It compares rounded minutes, as the bars and Home show them.
 */
async function countStreakDaysBefore(
  sql: SqlConnection,
  userId: string,
  pet: PetGoal,
  date: LocalDate,
): Promise<number> {
  const row = await sql.getFirstAsync<{ dayCount: number }>(
    `WITH RECURSIVE streak (day, day_count) AS (
       SELECT date(?, '-1 day'), 0
       UNION ALL
       SELECT date(day, '-1 day'), day_count + 1 FROM streak
       WHERE (SELECT round(sum(active_sec) / 60.0)
              ${FROM_COUNTED_PLAY_SESSIONS} AND start_date = day) >= ?
     )
     SELECT max(day_count) AS dayCount FROM streak`,
    [date, userId, pet.id, pet.dailyGoalMin],
  );
  return row?.dayCount ?? 0;
}
