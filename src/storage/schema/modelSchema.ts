export const MODEL_SCHEMA = `
  CREATE TABLE preferences (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE models (
    id TEXT PRIMARY KEY,
    controller_uid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    firmware_version TEXT NOT NULL,
    api_version TEXT NOT NULL,
    pid_bank_count INTEGER NOT NULL,
    rate_bank_count INTEGER NOT NULL,
    last_connected_ms INTEGER NOT NULL,
    is_demo INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    role TEXT NOT NULL,
    firmware_version TEXT NOT NULL,
    model_id TEXT REFERENCES models ON DELETE SET NULL
  ) STRICT;

  CREATE TABLE setting_values (
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    address_id TEXT NOT NULL,
    value ANY NOT NULL,
    read_at_ms INTEGER NOT NULL,
    PRIMARY KEY (model_id, address_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE pending_edits (
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    address_id TEXT NOT NULL,
    old_value ANY NOT NULL,
    new_value ANY NOT NULL,
    state TEXT NOT NULL,
    actual_value ANY,
    PRIMARY KEY (model_id, address_id)
  ) STRICT;

  CREATE TABLE prepared_changes (
    model_id TEXT PRIMARY KEY REFERENCES models ON DELETE CASCADE,
    changes_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE history_entries (
    id TEXT PRIMARY KEY,
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    source TEXT NOT NULL,
    api_version TEXT NOT NULL,
    changes_json TEXT NOT NULL,
    cli_json TEXT,
    created_at_ms INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX history_entries_by_model ON history_entries (model_id, created_at_ms);
`;
