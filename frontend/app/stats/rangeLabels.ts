import type { StatsRange } from '@/lib/stats';

export const RANGE_LABELS: Record<StatsRange, string> = {
  week: '7 days',
  month: '30 days',
  year: '12 months',
};

export const PREVIOUS_PERIOD_LABELS: Record<StatsRange, string> = {
  week: 'the 7 days before',
  month: 'the 30 days before',
  year: 'the same period a year earlier',
};
