import type { Database } from './database';
import { IS_FINISHED } from './playSessionConditions';

import { addLocalDays } from '@/lib/dates';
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

/** A step costs one index lookup, so the streak is counted in long steps first, then by day. */
const STREAK_STEP_DAY_COUNTS = [30, 1];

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

/** Returns the number of consecutive days at the goal that end on the day before `date`. */
async function countStreakDaysBefore(
  sql: SqlConnection,
  userId: string,
  pet: PetGoal,
  date: LocalDate,
): Promise<number> {
  let dayCount = 0;
  for (const stepDayCount of STREAK_STEP_DAY_COUNTS) {
    const stepCount = await countGoalSteps(
      sql,
      userId,
      pet,
      addLocalDays(date, -dayCount),
      stepDayCount,
    );
    dayCount += stepCount * stepDayCount;
  }
  return dayCount;
}

/**
 * Steps back from `date` by `stepDayCount` days, and stops at the first step with a day below the
 * goal, so it reads no older history. It compares rounded minutes, as the bars and Home show them.
 */
async function countGoalSteps(
  sql: SqlConnection,
  userId: string,
  pet: PetGoal,
  date: LocalDate,
  stepDayCount: number,
): Promise<number> {
  const stepStartDate = `date(day, '-${stepDayCount} days')`;
  const row = await sql.getFirstAsync<{ stepCount: number }>(
    `WITH RECURSIVE steps (day) AS (
       SELECT ?
       UNION ALL
       SELECT ${stepStartDate} FROM steps
       WHERE ${stepDayCount} = (SELECT count(*) FROM (
         SELECT start_date
         ${FROM_COUNTED_PLAY_SESSIONS} AND start_date >= ${stepStartDate} AND start_date < day
         GROUP BY start_date HAVING round(sum(active_sec) / 60.0) >= ?))
     )
     SELECT count(*) - 1 AS stepCount FROM steps`,
    [date, userId, pet.id, pet.dailyGoalMin],
  );
  return row?.stepCount ?? 0;
}
