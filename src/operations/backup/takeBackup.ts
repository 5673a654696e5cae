import { isPartialBackup } from '../../domain/backup/backup';
import type { Backup, BackupContent, BackupKind } from '../../domain/backup/backup';
import type { ReadOptions } from '../../link/settingCalls';
import { listAutomaticBackupsSince, saveBackup } from '../../storage/backupRepository';
import type { ModelContext, OperationContext } from '../operationContext';
import { readConfiguration, type ConfigurationReadOptions } from './readConfiguration';

const AUTOMATIC_INTERVAL_MS = 24 * 60 * 60 * 1000;

export async function storeBackup(
  context: ModelContext,
  content: BackupContent,
  details: { readonly kind: BackupKind; readonly name?: string; readonly createdAtMs?: number },
): Promise<Backup> {
  const backup = {
    ...content,
    id: context.createId(),
    modelId: context.model.id,
    kind: details.kind,
    name: details.name ?? '',
    createdAtMs: Math.round(details.createdAtMs ?? context.clock.getTimeMs()),
  };
  await saveBackup(context.database, backup);
  return backup;
}

/** Reads every bank. A read that does not finish stores nothing. */
export async function takeManualBackup(
  context: OperationContext,
  options: Omit<ConfigurationReadOptions, 'priority'> = {},
): Promise<Backup> {
  const content = await readConfiguration(context, { ...options, priority: 'pilot' });
  return storeBackup(context, content, { kind: 'manual' });
}

/** A partial backup does not count toward the interval of the whole ones. */
async function isAutomaticBackupDue(context: ModelContext, content: BackupContent) {
  const sinceMs = Math.round(context.clock.getTimeMs()) - AUTOMATIC_INTERVAL_MS;
  const backups = await listAutomaticBackupsSince(context.database, context.model.id, sinceMs);
  return isPartialBackup(content) ? backups.length === 0 : backups.every(isPartialBackup);
}

/**
 * Reads the controller in the background, which also finds the changes that were made elsewhere,
 * and stores a backup if one is due. Other banks are read only while the transmitter is off.
 */
export async function takeAutomaticBackup(
  context: OperationContext,
  options: Omit<ReadOptions, 'priority'> = {},
): Promise<{ readonly hasAllBanks: boolean }> {
  const content = await readConfiguration(context, { ...options, priority: 'background' });
  if (await isAutomaticBackupDue(context, content)) {
    await storeBackup(context, content, { kind: 'automatic' });
  }
  return { hasAllBanks: !isPartialBackup(content) };
}
