export const LOG_SCHEMA = `
  CREATE TABLE logs (
    id TEXT PRIMARY KEY,
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    identity TEXT NOT NULL,
    flight_number INTEGER,
    header_json TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    downloaded_ranges_json TEXT NOT NULL,
    last_flash_address INTEGER,
    added_at_ms INTEGER NOT NULL,
    UNIQUE (model_id, identity)
  ) STRICT;

  CREATE TABLE flight_notes (
    log_id TEXT PRIMARY KEY REFERENCES logs ON DELETE CASCADE,
    text TEXT NOT NULL,
    is_good INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE filter_suggestions (
    log_id TEXT PRIMARY KEY REFERENCES logs ON DELETE CASCADE,
    verdict_json TEXT NOT NULL,
    state TEXT NOT NULL,
    history_entry_id TEXT
  ) STRICT;
`;
