export const CREATE_PHOTOS = `
  CREATE TABLE photos (
    id TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    pet_id TEXT REFERENCES pets ON DELETE SET NULL,
    local_path TEXT,
    remote_url TEXT,
    upload_state TEXT NOT NULL,
    upload_failure_count INTEGER NOT NULL DEFAULT 0,
    upload_error_code TEXT,
    next_upload_at INTEGER NOT NULL DEFAULT 0,
    -- True from an upload's 200, or a reset of the feed, until the feed lists the photo.
    is_awaiting_feed INTEGER NOT NULL DEFAULT 0,
    taken_at INTEGER NOT NULL,
    taken_date TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  ) STRICT;
  CREATE INDEX photos_by_date ON photos (user_id, taken_date, taken_at, id);
  CREATE INDEX photos_by_upload_state ON photos (user_id, upload_state, next_upload_at, taken_at);
  CREATE INDEX photos_by_pet ON photos (pet_id);

  -- A tombstone outlives its DELETE request, so that an older feed page cannot restore the photo.
  CREATE TABLE photo_tombstones (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    photo_id TEXT NOT NULL,
    -- False until the feed lists the deletion. The DELETE request is repeated until then.
    is_confirmed INTEGER NOT NULL,
    PRIMARY KEY (user_id, photo_id)
  ) STRICT;

  -- Links from a backup whose photo has not synced yet.
  CREATE TABLE pending_photo_pet_links (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    photo_id TEXT NOT NULL,
    pet_id TEXT NOT NULL REFERENCES pets ON DELETE CASCADE,
    PRIMARY KEY (user_id, photo_id)
  ) STRICT;

  CREATE TABLE photo_feed_cursors (
    user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    revision INTEGER NOT NULL
  ) STRICT;
`;
