import { format } from 'date-fns';
import { MAX_BACKUP_NAME_LENGTH, type Backup } from '../../domain/backup/backup';
import { formatBackupJson } from '../../domain/backup/backupJson';
import { formatCliText } from '../../domain/backup/cli/formatCliText';
import { parseBackupFile } from '../../domain/backup/parseBackupFile';
import type { NamedByteSource } from '../../domain/byteSource';
import { formatFileStem } from '../../domain/formatFileStem';
import type { SharedFile } from '../../services';
import type { ModelContext } from '../operationContext';
import { storeBackup } from './takeBackup';

export type ExportFormat = 'json' | 'diff' | 'dump';

/** Adds the file to the model's backups. An invalid file changes nothing. */
export async function importBackup(context: ModelContext, file: NamedByteSource): Promise<Backup> {
  const { name, createdAtMs, content } = await parseBackupFile(file);
  const fileStem = file.name.replace(/\.\w+$/, '').slice(0, MAX_BACKUP_NAME_LENGTH);
  return storeBackup(context, content, {
    kind: 'imported',
    name: name || fileStem,
    createdAtMs: createdAtMs ?? undefined,
  });
}

export function createBackupFile(backup: Backup, exportFormat: ExportFormat): SharedFile {
  const isJson = exportFormat === 'json';
  const text = isJson
    ? formatBackupJson(backup.name, backup.createdAtMs, backup)
    : formatCliText(backup, exportFormat);
  const date = format(backup.createdAtMs, 'yyyy-MM-dd-HHmm');
  const fileStem = `${formatFileStem(backup.modelName) || 'backup'}-${date}`;
  return {
    name: `${fileStem}${isJson ? '.json' : `-${exportFormat}-all.txt`}`,
    mimeType: isJson ? 'application/json' : 'text/plain',
    bytes: new TextEncoder().encode(text),
  };
}
