export const CREATE_PETS = `
  CREATE TABLE users (
    id TEXT PRIMARY KEY
  ) STRICT;

  CREATE TABLE pets (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    name TEXT NOT NULL,
    species TEXT NOT NULL,
    breed TEXT,
    birth_date TEXT,
    weight_kg REAL,
    photo_path TEXT,
    daily_goal_min INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
`;
