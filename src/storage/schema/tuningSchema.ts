export const TUNING_SCHEMA = `
  CREATE TABLE tuning_trials (
    id TEXT PRIMARY KEY,
    model_id TEXT NOT NULL REFERENCES models ON DELETE CASCADE,
    created_at_ms INTEGER NOT NULL,
    trial_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX tuning_trials_by_model ON tuning_trials (model_id, created_at_ms);
`;
