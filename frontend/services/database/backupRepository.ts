import { IS_FINISHED } from './playSessionConditions';

import type { Backup, PlayHistory, RestoreCounts } from '@/lib/backupFile';
import type { SqlConnection } from '@/services/adapters/types';

/** Returns the user's robots and finished play sessions, oldest first, with their entries. */
export async function selectPlayHistory(sql: SqlConnection, userId: string): Promise<PlayHistory> {
  return {
    robots: await sql.getAllAsync(
      `SELECT id, serial_number AS serialNumber, nickname, firmware,
              last_battery_pct AS lastBatteryPct, last_seen_at AS lastSeenAt
       FROM robots WHERE user_id = ?`,
      [userId],
    ),
    playSessions: await sql.getAllAsync(
      `SELECT id, pet_id AS petId, robot_id AS robotId, play_id AS playId, intensity,
              planned_min AS plannedMin, started_at AS startedAt, start_date AS startDate,
              ended_at AS endedAt, elapsed_sec AS elapsedSec, active_sec AS activeSec,
              interactions, distance_m AS distanceM, interruption_reason AS interruptionReason
       FROM play_sessions
       WHERE user_id = ? AND ${IS_FINISHED}
       ORDER BY start_date, started_at`,
      [userId],
    ),
    diaryEntries: await sql.getAllAsync(
      `SELECT diary_entries.id, play_session_id AS playSessionId, text, mood,
              owner_note AS ownerNote, note_updated_at AS noteUpdatedAt
       FROM play_sessions JOIN diary_entries ON play_session_id = play_sessions.id
       WHERE user_id = ? AND ${IS_FINISHED}
       ORDER BY start_date, started_at`,
      [userId],
    ),
  };
}

/** Returns true if another account on this phone holds a pet, robot or play session of `backup`. */
export async function hasRecordsOfOtherUser(
  sql: SqlConnection,
  userId: string,
  backup: Backup,
): Promise<boolean> {
  const ids = [...backup.pets, ...backup.robots, ...backup.playSessions].map(({ id }) => id);
  const row = await sql.getFirstAsync(
    `SELECT 1
     FROM (SELECT id, user_id FROM pets
           UNION ALL SELECT id, user_id FROM robots
           UNION ALL SELECT id, user_id FROM play_sessions)
     WHERE user_id <> ? AND id IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(ids)],
  );
  return row !== null;
}

/**
 * Merges `history` into the user's records, and returns the numbers of changed rows. Each
 * table takes one statement over a JSON array, since a statement for each row is slow on a phone.
 */
export async function mergePlayHistory(
  sql: SqlConnection,
  userId: string,
  history: PlayHistory,
): Promise<Pick<RestoreCounts, keyof PlayHistory>> {
  // This goes first: whether an entry is replaced depends on its stored play session.
  await replaceProvisionalEntries(sql, history);
  return {
    robots: await mergeRobots(sql, userId, history.robots),
    playSessions: await mergePlaySessions(sql, userId, history),
    diaryEntries: await mergeEntries(sql, history.diaryEntries),
  };
}

/** A restored robot is unpaired: the phone has no bond with it, and its device id differs per phone. */
async function mergeRobots(
  sql: SqlConnection,
  userId: string,
  robots: Backup['robots'],
): Promise<number> {
  const { changes } = await sql.runAsync(
    `INSERT INTO robots (id, user_id, serial_number, device_id, nickname, firmware,
                         last_battery_pct, last_seen_at, is_paired)
     SELECT value ->> 'id', ?, value ->> 'serialNumber', '', value ->> 'nickname',
            value ->> 'firmware', value ->> 'lastBatteryPct', value ->> 'lastSeenAt', 0
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO NOTHING`,
    [userId, JSON.stringify(robots)],
  );
  return changes;
}

async function replaceProvisionalEntries(
  sql: SqlConnection,
  { playSessions, diaryEntries }: PlayHistory,
): Promise<void> {
  const resolvedIds = new Set(
    playSessions
      .filter(({ interruptionReason }) => interruptionReason !== 'linkLost')
      .map(({ id }) => id),
  );
  const resolvedEntries = diaryEntries.filter(({ playSessionId }) =>
    resolvedIds.has(playSessionId),
  );
  await sql.runAsync(
    `UPDATE diary_entries SET text = value ->> 'text', mood = value ->> 'mood'
     FROM json_each(?)
     WHERE play_session_id = value ->> 'playSessionId'
       AND play_session_id IN (SELECT id FROM play_sessions WHERE interruption_reason = 'linkLost')`,
    [JSON.stringify(resolvedEntries)],
  );
}

/** A stored play session changes only if it is provisional and the backup has its final numbers. */
async function mergePlaySessions(
  sql: SqlConnection,
  userId: string,
  { robots, playSessions }: PlayHistory,
): Promise<number> {
  // A robot that was paired before the restore has another id here. Its serial number matches.
  const serialNumbers = new Map(robots.map((robot) => [robot.id, robot.serialNumber]));
  const rows = playSessions.map((row) => ({
    ...row,
    serialNumber: serialNumbers.get(row.robotId),
  }));
  const { changes } = await sql.runAsync(
    `INSERT INTO play_sessions (id, user_id, pet_id, robot_id, play_id, intensity, planned_min,
                                started_at, start_date, ended_at, elapsed_sec, active_sec,
                                interactions, distance_m, last_telemetry_at, state,
                                interruption_reason, was_interrupted)
     SELECT value ->> 'id', $userId, value ->> 'petId',
            (SELECT id FROM robots WHERE user_id = $userId AND serial_number = value ->> 'serialNumber'),
            value ->> 'playId', value ->> 'intensity', value ->> 'plannedMin',
            value ->> 'startedAt', value ->> 'startDate', value ->> 'endedAt',
            value ->> 'elapsedSec', value ->> 'activeSec', value ->> 'interactions',
            value ->> 'distanceM', value ->> 'endedAt',
            iif(value ->> 'interruptionReason' IS NULL, 'ended', 'interrupted'),
            value ->> 'interruptionReason', value ->> 'interruptionReason' IS NOT NULL
     FROM json_each($rows) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       ended_at = excluded.ended_at, elapsed_sec = excluded.elapsed_sec,
       active_sec = excluded.active_sec, interactions = excluded.interactions,
       distance_m = excluded.distance_m, state = excluded.state,
       interruption_reason = excluded.interruption_reason
     WHERE interruption_reason = 'linkLost' AND excluded.interruption_reason IS NOT 'linkLost'`,
    { $userId: userId, $rows: JSON.stringify(rows) },
  );
  return changes;
}

/** A stored entry changes only if the backup's note is newer. */
async function mergeEntries(sql: SqlConnection, entries: Backup['diaryEntries']): Promise<number> {
  const { changes } = await sql.runAsync(
    `INSERT INTO diary_entries (id, play_session_id, text, mood, owner_note, note_updated_at)
     SELECT value ->> 'id', value ->> 'playSessionId', value ->> 'text', value ->> 'mood',
            value ->> 'ownerNote', value ->> 'noteUpdatedAt'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (play_session_id) DO UPDATE SET
       owner_note = excluded.owner_note, note_updated_at = excluded.note_updated_at
     WHERE excluded.note_updated_at > coalesce(note_updated_at, -1)`,
    [JSON.stringify(entries)],
  );
  return changes;
}
