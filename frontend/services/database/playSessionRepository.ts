import { randomUUID } from 'expo-crypto';

import type { Database } from './database';

import { getDiaryText } from '@/lib/diaryText';
import type { PlaySession } from '@/lib/models';
import { getMood } from '@/lib/mood';
import { isResolved, type PlayTransition } from '@/lib/playTransitions';
import type { SqlConnection } from '@/services/adapters/types';

export interface PlaySessionRepository {
  /** Returns the play sessions that the robot's summary can still change, newest first. */
  listUnresolved(): Promise<PlaySession[]>;
  insert(playSession: PlaySession): Promise<void>;
  /** Saves the counters of a running play session. Invalidates no query. */
  saveProgress(playSession: PlaySession): Promise<void>;
  /**
   * Applies `transition` to the stored play session unless it is resolved, and updates its diary
   * entry in the same transaction. Resolves to the result, which is null for a deleted row.
   */
  update(playSessionId: string, transition: PlayTransition): Promise<PlaySession | null>;
  findEntryId(playSessionId: string): Promise<string | null>;
  /** Resolves to the `playId` that the robot must stop. */
  findPendingStop(robotId: string): Promise<number | null>;
  /** Invalidates no query. */
  savePendingStop(robotId: string, playId: number | null): Promise<void>;
}

const SELECT_PLAY_SESSIONS = `
  SELECT id, pet_id AS petId, robot_id AS robotId, play_id AS playId, intensity,
         planned_min AS plannedMin, started_at AS startedAt, start_date AS startDate,
         ended_at AS endedAt, elapsed_sec AS elapsedSec, active_sec AS activeSec, interactions,
         distance_m AS distanceM, last_telemetry_at AS lastTelemetryAt, state,
         interruption_reason AS interruptionReason
  FROM play_sessions`;

export function createPlaySessionRepository(
  database: Database,
  userId: string,
): PlaySessionRepository {
  return {
    listUnresolved: () => database.read((sql) => selectUnresolved(sql, userId)),
    insert: (playSession) =>
      database.write(['play_sessions'], (sql) => insertPlaySession(sql, userId, playSession)),
    saveProgress: (playSession) => database.write([], (sql) => updateProgress(sql, playSession)),
    update: (playSessionId, transition) =>
      database.write(['play_sessions', 'diary_entries'], (sql) =>
        applyTransition(sql, playSessionId, transition),
      ),
    async findEntryId(playSessionId) {
      const row = await database.read((sql) =>
        sql.getFirstAsync<{ id: string }>(
          'SELECT id FROM diary_entries WHERE play_session_id = ?',
          [playSessionId],
        ),
      );
      return row?.id ?? null;
    },
    async findPendingStop(robotId) {
      const row = await database.read((sql) =>
        sql.getFirstAsync<{ playId: number | null }>(
          'SELECT pending_stop_play_id AS playId FROM robots WHERE id = ?',
          [robotId],
        ),
      );
      return row?.playId ?? null;
    },
    async savePendingStop(robotId, playId) {
      await database.write([], (sql) =>
        sql.runAsync('UPDATE robots SET pending_stop_play_id = ? WHERE id = ?', [playId, robotId]),
      );
    },
  };
}

export async function insertPlaySession(
  sql: SqlConnection,
  userId: string,
  playSession: PlaySession,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO play_sessions (id, user_id, pet_id, robot_id, play_id, intensity, planned_min,
                                started_at, start_date, ended_at, elapsed_sec, active_sec,
                                interactions, distance_m, last_telemetry_at, state,
                                interruption_reason)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      playSession.id,
      userId,
      playSession.petId,
      playSession.robotId,
      playSession.playId,
      playSession.intensity,
      playSession.plannedMin,
      playSession.startedAt,
      playSession.startDate,
      playSession.endedAt,
      playSession.elapsedSec,
      playSession.activeSec,
      playSession.interactions,
      playSession.distanceM,
      playSession.lastTelemetryAt,
      playSession.state,
      playSession.interruptionReason,
    ],
  );
}

function selectUnresolved(sql: SqlConnection, userId: string): Promise<PlaySession[]> {
  // This query runs on each telemetry frame. The condition matches that of the partial index.
  return sql.getAllAsync<PlaySession>(
    `${SELECT_PLAY_SESSIONS} INDEXED BY play_sessions_unresolved
     WHERE user_id = ?
       AND (state IN ('starting', 'running', 'dropped') OR interruption_reason = 'linkLost')
     ORDER BY started_at DESC`,
    [userId],
  );
}

async function applyTransition(
  sql: SqlConnection,
  id: string,
  transition: PlayTransition,
): Promise<PlaySession | null> {
  const previous = await sql.getFirstAsync<PlaySession>(`${SELECT_PLAY_SESSIONS} WHERE id = ?`, [
    id,
  ]);
  if (!previous || isResolved(previous)) return previous;

  const next = transition(previous);
  if (!next) {
    await sql.runAsync('DELETE FROM play_sessions WHERE id = ?', [id]);
    return null;
  }
  await updateProgress(sql, next);
  await updateState(sql, next);
  if (next.state === 'ended' || next.state === 'interrupted') await writeEntry(sql, next);
  return next;
}

async function updateProgress(sql: SqlConnection, playSession: PlaySession): Promise<void> {
  const { id, elapsedSec, activeSec, interactions, distanceM, lastTelemetryAt } = playSession;
  await sql.runAsync(
    `UPDATE play_sessions
     SET elapsed_sec = ?, active_sec = ?, interactions = ?, distance_m = ?, last_telemetry_at = ?
     WHERE id = ?`,
    [elapsedSec, activeSec, interactions, distanceM, lastTelemetryAt, id],
  );
}

async function updateState(sql: SqlConnection, playSession: PlaySession): Promise<void> {
  const { id, state, interruptionReason, endedAt } = playSession;
  await sql.runAsync(
    `UPDATE play_sessions
     SET was_interrupted = was_interrupted OR state = 'interrupted',
         state = ?, interruption_reason = ?, ended_at = ?
     WHERE id = ?`,
    [state, interruptionReason, endedAt, id],
  );
}

/** Keeps an existing entry's id and note, and does not restore an entry that the user deleted. */
async function writeEntry(sql: SqlConnection, playSession: PlaySession): Promise<void> {
  const values = [getDiaryText(playSession), getMood(playSession), playSession.id];
  const { changes } = await sql.runAsync(
    'UPDATE diary_entries SET text = ?, mood = ? WHERE play_session_id = ?',
    values,
  );
  if (changes > 0) return;
  await sql.runAsync(
    `INSERT INTO diary_entries (id, text, mood, play_session_id)
     SELECT ?, ?, ?, id FROM play_sessions WHERE id = ? AND NOT was_interrupted`,
    [randomUUID(), ...values],
  );
}
