import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { parseLocalDate, toLocalDate } from './dates';
import type { LocalDate } from './models';
import { toMinutes } from './quantities';

export type BucketUnit = 'day' | 'month';

export const STATS_RANGES = {
  week: { unit: 'day', bucketCount: 7 },
  month: { unit: 'day', bucketCount: 30 },
  year: { unit: 'month', bucketCount: 12 },
} as const satisfies Record<string, { unit: BucketUnit; bucketCount: number }>;

export type StatsRange = keyof typeof STATS_RANGES;

/** Both ends are inclusive. */
export interface Period {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The sums over the counted play sessions of one day or month. */
export interface BucketTotals {
  /** The day, or the first day of the month. */
  date: LocalDate;
  activeSec: number;
  interactions: number;
  playSessionCount: number;
  provisionalCount: number;
}

export interface Bar {
  /** The day, or the first day of the month. */
  date: LocalDate;
  minutes: number;
}

export interface Stats {
  range: StatsRange;
  period: Period;
  bars: Bar[];
  totalMin: number;
  previousTotalMin: number;
  interactions: number;
  playSessionCount: number;
  /** The number of play sessions that are counted only up to a lost link. */
  provisionalCount: number;
  /** Null with no play session. */
  averageSec: number | null;
}

export interface DailyProgress {
  todayMin: number;
  /** Consecutive days at the goal, up to today, or up to yesterday while today is below it. */
  streakDayCount: number;
}

/** Returns the period of `range` that ends on `today`. */
export function getPeriod(range: StatsRange, today: LocalDate): Period {
  const { unit, bucketCount } = STATS_RANGES[range];
  const lastBucketStart = unit === 'day' ? parseLocalDate(today) : getMonthStart(today);
  return { firstDate: addUnits(lastBucketStart, unit, 1 - bucketCount), lastDate: today };
}

/** Returns the period shifted back by its bucket count, so a partial month compares with one. */
export function getPreviousPeriod(range: StatsRange, { firstDate, lastDate }: Period): Period {
  const { unit, bucketCount } = STATS_RANGES[range];
  return {
    firstDate: addUnits(parseLocalDate(firstDate), unit, -bucketCount),
    lastDate: addUnits(parseLocalDate(lastDate), unit, -bucketCount),
  };
}

/** `buckets` omits the days or months with no play session. Each figure is rounded once. */
export function buildStats(
  range: StatsRange,
  period: Period,
  buckets: BucketTotals[],
  previousActiveSec: number,
): Stats {
  const sumField = (field: Exclude<keyof BucketTotals, 'date'>): number =>
    buckets.reduce((sum, bucket) => sum + bucket[field], 0);
  const activeSec = sumField('activeSec');
  const playSessionCount = sumField('playSessionCount');
  return {
    range,
    period,
    bars: buildBars(range, period, buckets),
    totalMin: toMinutes(activeSec),
    previousTotalMin: toMinutes(previousActiveSec),
    interactions: sumField('interactions'),
    playSessionCount,
    provisionalCount: sumField('provisionalCount'),
    averageSec: playSessionCount === 0 ? null : activeSec / playSessionCount,
  };
}

/** Returns the change in whole percent, or null if the previous period has no minutes. */
export function getChangePct({
  totalMin,
  previousTotalMin,
}: Pick<Stats, 'totalMin' | 'previousTotalMin'>): number | null {
  if (previousTotalMin === 0) return null;
  return Math.round(((totalMin - previousTotalMin) / previousTotalMin) * 100);
}

function buildBars(range: StatsRange, period: Period, buckets: BucketTotals[]): Bar[] {
  const { unit, bucketCount } = STATS_RANGES[range];
  const activeSecByDate = new Map(buckets.map(({ date, activeSec }) => [date, activeSec]));
  const periodStart = parseLocalDate(period.firstDate);
  return Array.from({ length: bucketCount }, (_, index) => {
    const date = addUnits(periodStart, unit, index);
    return { date, minutes: toMinutes(activeSecByDate.get(date) ?? 0) };
  });
}

function getMonthStart(date: LocalDate): Date {
  return startOfMonth(parseLocalDate(date));
}

function addUnits(start: Date, unit: BucketUnit, count: number): LocalDate {
  return toLocalDate(unit === 'day' ? addDays(start, count) : addMonths(start, count));
}
