import { format } from 'date-fns/format';

import { formatShortDate, parseLocalDate } from './dates';
import type { LocalDate } from './models';
import { formatCount } from './quantities';
import { STATS_RANGES, type Bar, type Period, type Stats, type StatsRange } from './stats';

const MAX_AXIS_STEP_COUNT = 4;
/** chart-kit puts ticks only at 1, 2 or 5 times a power of ten. */
const AXIS_STEPS_MIN = [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000];
const LARGEST_AXIS_STEP_MIN = 20_000;

/** date-fns patterns, and the number of bars from one axis label to the next. */
const LABEL_FORMATS: Record<StatsRange, { axis: string; axisInterval: number; bar: string }> = {
  week: { axis: 'EEE', axisInterval: 1, bar: 'EEE d MMM' },
  month: { axis: 'd MMM', axisInterval: 7, bar: 'EEE d MMM' },
  year: { axis: 'MMMMM', axisInterval: 1, bar: 'MMM yyyy' },
};

export interface ValueAxis {
  maxMin: number;
  stepCount: number;
}

/** Returns the lowest axis that holds every bar and the goal line and ends on a tick. */
export function getValueAxis(bars: Bar[], goalMin = 0): ValueAxis {
  const highestMin = Math.max(goalMin, ...bars.map((bar) => bar.minutes));
  const stepMin =
    AXIS_STEPS_MIN.find((step) => highestMin <= step * MAX_AXIS_STEP_COUNT) ??
    LARGEST_AXIS_STEP_MIN;
  const stepCount = Math.max(2, Math.ceil(highestMin / stepMin));
  return { maxMin: stepCount * stepMin, stepCount };
}

/** Returns the label under the bar at `index`, which is empty between two labelled bars. */
export function formatAxisLabel(range: StatsRange, date: LocalDate, index: number): string {
  const { axis, axisInterval } = LABEL_FORMATS[range];
  return index % axisInterval === 0 ? format(parseLocalDate(date), axis) : '';
}

/** Returns "Fri 8 Jan: 41 min" or "Jan 2027: 640 min". */
export function describeBar(range: StatsRange, { date, minutes }: Bar): string {
  return `${format(parseLocalDate(date), LABEL_FORMATS[range].bar)}: ${minutes} min`;
}

/** Returns the chart's text alternative, which omits the empty bars. */
export function describeChart({ range, bars }: Pick<Stats, 'range' | 'bars'>): string {
  const { unit } = STATS_RANGES[range];
  const descriptions = bars.filter((bar) => bar.minutes > 0).map((bar) => describeBar(range, bar));
  const emptyCount = bars.length - descriptions.length;
  if (emptyCount > 0) descriptions.push(`${formatCount(emptyCount, unit)} with 0 min`);
  return `Play per ${unit}. ${descriptions.join('. ')}.`;
}

/** Returns "4 – 10 Jan 2027", "28 Jan – 3 Feb 2027" or "1 Feb 2026 – 10 Jan 2027". */
export function formatPeriod({ firstDate, lastDate }: Period): string {
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  const start = isSameYear
    ? format(parseLocalDate(firstDate), isSameMonth ? 'd' : 'd MMM')
    : formatShortDate(firstDate);
  return `${start} – ${formatShortDate(lastDate)}`;
}
