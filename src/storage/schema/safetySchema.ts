export const SAFETY_SCHEMA = `
  -- By controller, not by model: what was left on a helicopter outlives the deletion of its model.
  CREATE TABLE safety_records (
    controller_uid TEXT PRIMARY KEY,
    record_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE write_journals (
    id TEXT PRIMARY KEY,
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    source TEXT NOT NULL,
    changes_json TEXT NOT NULL,
    payloads_json TEXT NOT NULL,
    is_stored INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL
  ) STRICT;
`;
