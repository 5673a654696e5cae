import type { Backup, BackupContent, BackupGap, BackupSummary } from '../domain/backup/backup';
import { BackupError } from '../domain/backup/backupError';
import type { Database, PageRange, SqlExecutor } from './database';

type SummaryRow = Omit<BackupSummary, 'gaps'> & { gapsJson: string };

const SUMMARY_COLUMNS = `
  id, model_id AS modelId, kind, name, created_at_ms AS createdAtMs,
  firmware_version AS firmwareVersion, controller_uid AS controllerUid, gaps_json AS gapsJson,
  iif(kind = 'imported', model_name, (SELECT name FROM models WHERE id = model_id)) AS modelName`;

const NEWEST_FIRST = 'ORDER BY created_at_ms DESC, rowid DESC';

function parseSummaryRow({ gapsJson, ...columns }: SummaryRow): BackupSummary {
  return { ...columns, gaps: JSON.parse(gapsJson) as BackupGap[] };
}

async function querySummaries(
  database: SqlExecutor,
  clauses: string,
  parameters: readonly (string | number)[],
): Promise<BackupSummary[]> {
  const rows = await database.queryRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM backups ${clauses}`,
    parameters,
  );
  return rows.map(parseSummaryRow);
}

export function saveBackup(database: Database, backup: Backup): Promise<void> {
  const { id, modelId, kind, name, createdAtMs, ...content } = backup;
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement('INSERT INTO backups VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)', [
      id,
      modelId,
      kind,
      name,
      createdAtMs,
      content.firmwareVersion,
      content.controllerUid,
      content.modelName,
      JSON.stringify(content.gaps),
    ]);
    await transaction.executeStatement('INSERT INTO backup_contents VALUES (?, ?)', [
      id,
      JSON.stringify(content),
    ]);
  });
}

/** The newest backup comes first. */
export function listBackups(database: SqlExecutor, modelId: string, page: PageRange) {
  return querySummaries(database, `WHERE model_id = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
    modelId,
    page.limit,
    page.offset,
  ]);
}

/** Other models' backups and imported files. Each helicopter's newest comes before any older one. */
export function listForeignBackups(database: SqlExecutor, modelId: string, page: PageRange) {
  return querySummaries(
    database,
    `WHERE (model_id != ? AND kind != 'unsavedEdits') OR kind = 'imported'
     ORDER BY row_number() OVER (PARTITION BY controller_uid, model_name ${NEWEST_FIRST}),
       created_at_ms DESC, rowid DESC
     LIMIT ? OFFSET ?`,
    [modelId, page.limit, page.offset],
  );
}

export function listAutomaticBackupsSince(database: SqlExecutor, modelId: string, sinceMs: number) {
  return querySummaries(
    database,
    `WHERE model_id = ? AND kind = 'automatic' AND created_at_ms > ?`,
    [modelId, sinceMs],
  );
}

/** Imported files and unsaved edits do not count: they are no record of this model's controller. */
export async function findLatestWholeBackup(database: SqlExecutor, modelId: string) {
  const [summary] = await querySummaries(
    database,
    `WHERE model_id = ? AND kind NOT IN ('imported', 'unsavedEdits')
       AND instr(gaps_json, '"otherBanks"') = 0
     ${NEWEST_FIRST} LIMIT 1`,
    [modelId],
  );
  return summary;
}

export async function loadBackup(database: SqlExecutor, backupId: string): Promise<Backup> {
  const [row] = await database.queryRows<SummaryRow & { contentJson: string }>(
    `SELECT ${SUMMARY_COLUMNS}, content_json AS contentJson
     FROM backups JOIN backup_contents ON backup_id = id WHERE id = ?`,
    [backupId],
  );
  if (!row) throw new BackupError('backupNotFound', `No backup with backupId=${backupId}`);
  const { contentJson, ...summaryRow } = row;
  return { ...(JSON.parse(contentJson) as BackupContent), ...parseSummaryRow(summaryRow) };
}

export function updateBackupName(database: SqlExecutor, backupId: string, name: string) {
  return database.executeStatement('UPDATE backups SET name = ? WHERE id = ?', [name, backupId]);
}

export function deleteBackup(database: SqlExecutor, backupId: string): Promise<void> {
  return database.executeStatement('DELETE FROM backups WHERE id = ?', [backupId]);
}
