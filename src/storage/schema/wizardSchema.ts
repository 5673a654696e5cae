export const WIZARD_SCHEMA = `
  CREATE TABLE wizard_progress (
    model_id TEXT PRIMARY KEY REFERENCES models ON DELETE CASCADE,
    progress_json TEXT NOT NULL
  ) STRICT;
`;
