import type { StatsRange } from '@/lib/stats';

export const RANGE_LABELS: Record<StatsRange, string> = {
  week: '7 days',
  month: '30 days',
  year: '12 months',
};

export const PREVIOUS_PERIOD_LABELS: Record<StatsRange, string> = {
  week: 'in the 7 days before',
  month: 'in the 30 days before',
  year: 'a year earlier',
};
