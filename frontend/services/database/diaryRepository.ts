import type { Database } from './database';
import { IS_FINISHED } from './playSessionConditions';

import { OWNER_NOTE_MAX_LENGTH } from '@/constants/limits';
import {
  countExcessCharacters,
  type DiaryCursor,
  type DiaryEntryDetails,
  type DiaryPage,
} from '@/lib/diary';
import { countCharacters } from '@/lib/text';
import type { SqlConnection } from '@/services/adapters/types';

export const DIARY_PAGE_SIZE = 30;

export interface DiaryRepository {
  /** Returns the entries after `cursor`, newest first. A null `petId` selects all pets. */
  listPage(petId: string | null, cursor: DiaryCursor | null): Promise<DiaryPage>;
  findLatestEntry(petId: string): Promise<DiaryEntryDetails | null>;
  /** Also finds the entry of a resumed play session, which the lists omit. */
  findEntry(entryId: string): Promise<DiaryEntryDetails | null>;
  /** Stores a blank `note` as null. Runs on each keystroke, so it invalidates no query. */
  saveNote(entryId: string, note: string): Promise<void>;
  /** Moves the entry and its play session to another pet. */
  changePet(entryId: string, petId: string): Promise<void>;
  /** Keeps the play session, which the statistics go on counting. */
  deleteEntry(entryId: string): Promise<void>;
  deleteEntryAndPlaySession(entryId: string): Promise<void>;
}

type EntryRow = DiaryEntryDetails & DiaryCursor;

const ENTRY_COLUMNS = `
  diary_entries.id, text, mood, owner_note AS ownerNote, play_session_id AS playSessionId,
  pet_id AS petId, robot_id AS robotId, play_id AS playId, intensity, start_date AS date,
  started_at AS startedAt, active_sec AS activeSec, interactions, distance_m AS distanceM, state,
  interruption_reason AS interruptionReason`;

/** The id of an entry's play session. Takes the entry id and the user id as its parameters. */
const OWNED_PLAY_SESSION_ID = `(
  SELECT play_session_id
  FROM diary_entries JOIN play_sessions ON play_sessions.id = play_session_id
  WHERE diary_entries.id = ? AND user_id = ?)`;

/** Sorts after every stored key. */
const FIRST_PAGE_CURSOR: DiaryCursor = { date: '9999-12-31', startedAt: 0, playSessionId: '' };

export function createDiaryRepository(database: Database, userId: string): DiaryRepository {
  return {
    async listPage(petId, cursor) {
      const rows = await database.read((sql) =>
        selectEntries(sql, userId, petId, cursor ?? FIRST_PAGE_CURSOR, DIARY_PAGE_SIZE),
      );
      return { entries: rows, nextCursor: rows[DIARY_PAGE_SIZE - 1] ?? null };
    },
    async findLatestEntry(petId) {
      const rows = await database.read((sql) =>
        selectEntries(sql, userId, petId, FIRST_PAGE_CURSOR, 1),
      );
      return rows[0] ?? null;
    },
    findEntry: (entryId) =>
      database.read((sql) =>
        sql.getFirstAsync<EntryRow>(
          `SELECT ${ENTRY_COLUMNS}
           FROM diary_entries JOIN play_sessions ON play_sessions.id = play_session_id
           WHERE diary_entries.id = ? AND user_id = ?`,
          [entryId, userId],
        ),
      ),
    saveNote: (entryId, note) =>
      database.write([], (sql) => updateNote(sql, userId, entryId, note)),
    async changePet(entryId, petId) {
      await database.write(['play_sessions'], (sql) =>
        sql.runAsync(`UPDATE play_sessions SET pet_id = ? WHERE id = ${OWNED_PLAY_SESSION_ID}`, [
          petId,
          entryId,
          userId,
        ]),
      );
    },
    async deleteEntry(entryId) {
      await database.write(['diary_entries'], (sql) =>
        sql.runAsync(`DELETE FROM diary_entries WHERE play_session_id = ${OWNED_PLAY_SESSION_ID}`, [
          entryId,
          userId,
        ]),
      );
    },
    async deleteEntryAndPlaySession(entryId) {
      await database.write(['play_sessions', 'diary_entries'], (sql) =>
        sql.runAsync(`DELETE FROM play_sessions WHERE id = ${OWNED_PLAY_SESSION_ID}`, [
          entryId,
          userId,
        ]),
      );
    },
  };
}

/** Reads an index backwards from `cursor`, so its cost does not depend on the history's length. */
function selectEntries(
  sql: SqlConnection,
  userId: string,
  petId: string | null,
  { date, startedAt, playSessionId }: DiaryCursor,
  limit: number,
): Promise<EntryRow[]> {
  const filter = petId
    ? {
        index: 'play_sessions_by_pet',
        condition: 'user_id = ? AND pet_id = ?',
        ids: [userId, petId],
      }
    : { index: 'play_sessions_by_user', condition: 'user_id = ?', ids: [userId] };
  return sql.getAllAsync<EntryRow>(
    `SELECT ${ENTRY_COLUMNS}
     FROM play_sessions INDEXED BY ${filter.index}
     JOIN diary_entries ON play_session_id = play_sessions.id
     WHERE ${filter.condition} AND ${IS_FINISHED}
       AND (start_date, started_at, play_sessions.id) < (?, ?, ?)
     ORDER BY start_date DESC, started_at DESC, play_sessions.id DESC
     LIMIT ?`,
    [...filter.ids, date, startedAt, playSessionId, limit],
  );
}

async function updateNote(
  sql: SqlConnection,
  userId: string,
  entryId: string,
  note: string,
): Promise<void> {
  if (countExcessCharacters(note) > 0) {
    throw new RangeError(
      `note must have at most ${OWNER_NOTE_MAX_LENGTH} characters, got ${countCharacters(note)}`,
    );
  }
  await sql.runAsync(
    `UPDATE diary_entries SET owner_note = ?, note_updated_at = ?
     WHERE play_session_id = ${OWNED_PLAY_SESSION_ID}`,
    [note.trim() === '' ? null : note, Date.now(), entryId, userId],
  );
}
