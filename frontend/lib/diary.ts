import type { DiaryEntry, LocalDate, Mood, PlaySession } from './models';
import { countCharacters } from './text';

import { OWNER_NOTE_MAX_LENGTH } from '@/constants/limits';

/** A diary entry joined with its play session. */
export type DiaryEntryDetails = Pick<
  DiaryEntry,
  'id' | 'petId' | 'date' | 'text' | 'mood' | 'ownerNote'
> &
  Pick<
    PlaySession,
    | 'robotId'
    | 'playId'
    | 'intensity'
    | 'startedAt'
    | 'activeSec'
    | 'interactions'
    | 'distanceM'
    | 'state'
    | 'interruptionReason'
  >;

/** The sort key of the last entry of a page. */
export type DiaryCursor = Pick<DiaryEntryDetails, 'date' | 'startedAt'> & { playSessionId: string };

export interface DiaryPage {
  entries: DiaryEntryDetails[];
  /** Null on the last page. */
  nextCursor: DiaryCursor | null;
}

export type DiaryListItem =
  | { type: 'day'; id: string; date: LocalDate }
  | { type: 'entry'; id: string; entry: DiaryEntryDetails };

/** Returns `entries`, which are sorted by date, with a `day` item before each date's first. */
export function groupEntriesByDay(entries: DiaryEntryDetails[]): DiaryListItem[] {
  return entries.flatMap((entry, index): DiaryListItem[] => {
    const entryItem = { type: 'entry', id: entry.id, entry } as const;
    if (entry.date === entries[index - 1]?.date) return [entryItem];
    return [{ type: 'day', id: entry.date, date: entry.date }, entryItem];
  });
}

/** Returns whether the robot's summary can still replace the entry's text, mood and counters. */
export function isProvisional(entry: Pick<PlaySession, 'interruptionReason'>): boolean {
  return entry.interruptionReason === 'linkLost';
}

/** Returns whether the link returned while the robot was still playing, which hides the entry. */
export function isPlayResumed(entry: Pick<PlaySession, 'state'>): boolean {
  return entry.state === 'running';
}

/** Returns the mood once the entry's counters are final. */
export function getShownMood(entry: DiaryEntryDetails): Mood | undefined {
  return isProvisional(entry) || isPlayResumed(entry) ? undefined : entry.mood;
}

/** Returns the number of characters by which `note` exceeds the limit, or 0. */
export function countExcessCharacters(note: string): number {
  return Math.max(0, countCharacters(note) - OWNER_NOTE_MAX_LENGTH);
}
