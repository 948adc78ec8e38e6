import type { UserScope } from './userScope';

import { createDiaryRepository, type DiaryRepository } from '@/services/database/diaryRepository';
import { createStatsRepository, type StatsRepository } from '@/services/database/statsRepository';

export interface HistoryServices {
  diary: DiaryRepository;
  stats: StatsRepository;
}

export function createHistoryServices({ database, userId }: UserScope): HistoryServices {
  return {
    diary: createDiaryRepository(database, userId),
    stats: createStatsRepository(database, userId),
  };
}
