import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useToday } from './useToday';

import { useUserServices } from '@/contexts/ServicesContext';
import {
  groupEntriesByDay,
  type DiaryCursor,
  type DiaryEntryDetails,
  type DiaryListItem,
} from '@/lib/diary';
import type { Pet } from '@/lib/models';
import type { DailyProgress, Stats, StatsRange } from '@/lib/stats';
import type { TableName } from '@/services/database/database';

const STATS_TABLES: TableName[] = ['play_sessions'];
const DIARY_TABLES: TableName[] = ['play_sessions', 'diary_entries'];

/** Queries today's minutes and the streak. A running play counts once it ends. */
export function useDailyProgress(pet: Pet): UseQueryResult<DailyProgress> {
  const { history } = useUserServices();
  const today = useToday();
  return useQuery({
    queryKey: ['dailyProgress', pet.id, pet.dailyGoalMin, today],
    queryFn: () => history.stats.getDailyProgress(pet, today),
    meta: { tables: STATS_TABLES },
  });
}

/** Keeps the previous result while the next one loads, so that the chart does not flash. */
export function useStats(petId: string, range: StatsRange): UseQueryResult<Stats> {
  const { history } = useUserServices();
  const today = useToday();
  return useQuery({
    queryKey: ['stats', petId, range, today],
    queryFn: () => history.stats.getStats(petId, range, today),
    placeholderData: keepPreviousData,
    meta: { tables: STATS_TABLES },
  });
}

/** Queries the diary page by page. A null `petId` selects all pets. */
export function useDiaryList(petId: string | null): UseInfiniteQueryResult<DiaryListItem[]> {
  const { history } = useUserServices();
  return useInfiniteQuery({
    queryKey: ['diaryList', petId],
    queryFn: ({ pageParam }) => history.diary.listPage(petId, pageParam),
    initialPageParam: null as DiaryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => groupEntriesByDay(pages.flatMap((page) => page.entries)),
    meta: { tables: DIARY_TABLES },
  });
}

export function useLatestDiaryEntry(petId: string): UseQueryResult<DiaryEntryDetails | null> {
  const { history } = useUserServices();
  return useQuery({
    queryKey: ['latestDiaryEntry', petId],
    queryFn: () => history.diary.findLatestEntry(petId),
    meta: { tables: DIARY_TABLES },
  });
}

export function useDiaryEntry(entryId: string): UseQueryResult<DiaryEntryDetails | null> {
  const { history } = useUserServices();
  return useQuery({
    queryKey: ['diaryEntry', entryId],
    queryFn: () => history.diary.findEntry(entryId),
    // Saving a note invalidates no query, so a cached entry could hold an outdated note.
    gcTime: 0,
    meta: { tables: DIARY_TABLES },
  });
}
