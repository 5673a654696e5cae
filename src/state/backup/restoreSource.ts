import { createModelContent } from '../../domain/backup/backup';
import type { BackupContent, BackupSummary } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/backupError';
import type { SettingValues } from '../../domain/settings/settingValues';
import type { ModelContext } from '../../operations/operationContext';
import { loadBackup } from '../../storage/backupRepository';
import { findUnfinishedRestore } from '../../storage/unfinishedRestoreRepository';

/** What the Restore screen previews and writes. */
export type RestoreSource =
  | { readonly kind: 'backup'; readonly backupId: string }
  /** Any values for the open model, in the wire units of its own firmware version. */
  | { readonly kind: 'values'; readonly title: string; readonly values: SettingValues }
  /** The two ways to end an unfinished restore. */
  | { readonly kind: 'finish' | 'rollBack' };

export interface LoadedSource {
  readonly content: BackupContent;
  /** Null unless the source is a backup. */
  readonly backup: BackupSummary | null;
}

export function isRecoverySource({ kind }: RestoreSource): boolean {
  return kind === 'finish' || kind === 'rollBack';
}

export async function loadRestoreSource(
  { database, model }: ModelContext,
  source: RestoreSource,
): Promise<LoadedSource> {
  if (source.kind === 'backup') {
    const backup = await loadBackup(database, source.backupId);
    return { content: backup, backup };
  }
  if (source.kind === 'values') {
    const content = createModelContent(model, source.values, ['unlistedSettings']);
    return { content, backup: null };
  }
  const restore = await findUnfinishedRestore(database, model.id);
  if (!restore) throw new BackupError('backupNotFound', `No restore for modelId=${model.id}`);
  return { content: source.kind === 'finish' ? restore.target : restore.previous, backup: null };
}
