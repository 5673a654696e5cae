import { CodedError } from '../domain/codedError';
import type { Database } from './database';
import { BACKUP_SCHEMA } from './schema/backupSchema';
import { LOG_SCHEMA } from './schema/logSchema';
import { MODEL_SCHEMA } from './schema/modelSchema';
import { SAFETY_SCHEMA } from './schema/safetySchema';
import { TUNING_SCHEMA } from './schema/tuningSchema';
import { WIZARD_SCHEMA } from './schema/wizardSchema';

const INITIAL_SCHEMA = [
  MODEL_SCHEMA,
  BACKUP_SCHEMA,
  SAFETY_SCHEMA,
  LOG_SCHEMA,
  WIZARD_SCHEMA,
  TUNING_SCHEMA,
].join('');

/** Entry n upgrades `user_version` n to n + 1. Released entries never change; append new ones. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new CodedError(
      'databaseTooNew',
      `Database user_version=${storedVersion} exceeds supported version=${migrations.length}`,
    );
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
