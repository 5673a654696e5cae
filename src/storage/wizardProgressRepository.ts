import type { WizardProgress } from '../domain/wizard/progress';
import { QUESTION_IDS } from '../domain/wizard/sequence';
import type { SqlExecutor } from './database';

export function saveWizardProgress(
  database: SqlExecutor,
  modelId: string,
  progress: WizardProgress,
): Promise<void> {
  return database.executeStatement('INSERT OR REPLACE INTO wizard_progress VALUES (?, ?)', [
    modelId,
    JSON.stringify(progress),
  ]);
}

/** Progress at a question that this version of the app lacks counts as none. */
export async function findWizardProgress(
  database: SqlExecutor,
  modelId: string,
): Promise<WizardProgress | undefined> {
  const [row] = await database.queryRows<{ progressJson: string }>(
    'SELECT progress_json AS progressJson FROM wizard_progress WHERE model_id = ?',
    [modelId],
  );
  const progress = row && (JSON.parse(row.progressJson) as WizardProgress);
  return progress && QUESTION_IDS.includes(progress.questionId) ? progress : undefined;
}
