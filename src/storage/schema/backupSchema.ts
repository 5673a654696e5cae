// The content has its own table, so that listing backups reads none of it.
export const BACKUP_SCHEMA = `
  CREATE TABLE backups (
    id TEXT PRIMARY KEY,
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    firmware_version TEXT NOT NULL,
    controller_uid TEXT,
    model_name TEXT NOT NULL,
    gaps_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX backups_by_model ON backups (model_id, created_at_ms);

  CREATE TABLE backup_contents (
    backup_id TEXT PRIMARY KEY REFERENCES backups ON DELETE CASCADE,
    content_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE value_checkpoints (
    model_id TEXT PRIMARY KEY REFERENCES models ON DELETE CASCADE,
    api_version TEXT NOT NULL,
    values_json TEXT NOT NULL,
    read_at_ms INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE unfinished_restores (
    model_id TEXT PRIMARY KEY REFERENCES models ON DELETE CASCADE,
    target_json TEXT NOT NULL,
    previous_json TEXT NOT NULL
  ) STRICT;
`;
