import type { TuningTrial } from '../domain/tuning/tuningTrial';
import type { SqlExecutor } from './database';

/** The newest trial comes first. */
export async function listTuningTrials(
  database: SqlExecutor,
  modelId: string,
): Promise<TuningTrial[]> {
  const rows = await database.queryRows<{ trialJson: string }>(
    `SELECT trial_json AS trialJson FROM tuning_trials
     WHERE model_id = ? ORDER BY created_at_ms DESC`,
    [modelId],
  );
  return rows.map((row) => JSON.parse(row.trialJson) as TuningTrial);
}

export function saveTuningTrial(
  database: SqlExecutor,
  modelId: string,
  trial: TuningTrial,
): Promise<void> {
  return database.executeStatement('INSERT OR REPLACE INTO tuning_trials VALUES (?, ?, ?, ?)', [
    trial.id,
    modelId,
    trial.createdAtMs,
    JSON.stringify(trial),
  ]);
}
