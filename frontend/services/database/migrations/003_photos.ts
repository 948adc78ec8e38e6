export const CREATE_PHOTOS = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    pet_id TEXT REFERENCES pets ON DELETE SET NULL,
    local_path TEXT,
    remote_url TEXT,
    upload_state TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    taken_date TEXT NOT NULL
  ) STRICT;
`;
