export const CREATE_PLAY_HISTORY = `
  CREATE TABLE robots (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    serial_number TEXT NOT NULL,
    device_id TEXT NOT NULL,
    nickname TEXT NOT NULL,
    firmware TEXT NOT NULL,
    last_battery_pct INTEGER NOT NULL,
    last_seen_at INTEGER NOT NULL,
    is_paired INTEGER NOT NULL,
    -- On the robot, since the play may have no record: another phone's, or a deleted pet's.
    pending_stop_play_id INTEGER,
    UNIQUE (user_id, serial_number)
  ) STRICT;
  CREATE UNIQUE INDEX robots_paired_per_user ON robots (user_id) WHERE is_paired;
  CREATE UNIQUE INDEX robots_paired_per_serial_number ON robots (serial_number) WHERE is_paired;

  CREATE TABLE play_sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    pet_id TEXT NOT NULL REFERENCES pets ON DELETE CASCADE,
    robot_id TEXT NOT NULL REFERENCES robots ON DELETE CASCADE,
    play_id INTEGER NOT NULL,
    intensity TEXT NOT NULL,
    planned_min INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    start_date TEXT NOT NULL,
    ended_at INTEGER,
    elapsed_sec INTEGER NOT NULL,
    active_sec INTEGER NOT NULL,
    interactions INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    last_telemetry_at INTEGER NOT NULL,
    state TEXT NOT NULL,
    interruption_reason TEXT,
    -- Set on leaving the interrupted state. The entry then exists, unless the user deleted it.
    was_interrupted INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX play_sessions_by_user ON play_sessions (user_id, start_date, started_at, id);
  CREATE INDEX play_sessions_by_pet ON play_sessions (pet_id, start_date, started_at, id);
  -- Covers the statistics queries. It has no running rows, so telemetry does not update it.
  CREATE INDEX play_sessions_counted
    ON play_sessions (user_id, pet_id, start_date, active_sec, interactions, interruption_reason, state)
    WHERE state IN ('ended', 'interrupted');
  CREATE INDEX play_sessions_unresolved ON play_sessions (user_id, started_at)
    WHERE state IN ('starting', 'running', 'dropped') OR interruption_reason = 'linkLost';

  -- An entry's user, pet and date are those of its play session.
  CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY,
    play_session_id TEXT NOT NULL UNIQUE REFERENCES play_sessions ON DELETE CASCADE,
    text TEXT NOT NULL,
    mood TEXT NOT NULL,
    owner_note TEXT,
    note_updated_at INTEGER
  ) STRICT;
`;
