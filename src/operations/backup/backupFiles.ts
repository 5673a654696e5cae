import { format } from 'date-fns';
import { deburr, kebabCase } from 'es-toolkit';
import { MAX_BACKUP_NAME_LENGTH, type Backup } from '../../domain/backup/backup';
import { formatBackupJson } from '../../domain/backup/backupJson';
import { formatCliText } from '../../domain/backup/cli/formatCliText';
import { parseBackupFile } from '../../domain/backup/parseBackupFile';
import type { NamedByteSource } from '../../domain/byteSource';
import type { SharedFile } from '../../services';
import type { ModelContext } from '../operationContext';
import { storeBackup } from './takeBackup';

export type ExportFormat = 'json' | 'diff' | 'dump';

const MAX_FILE_STEM_LENGTH = 40;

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

function formatFileStem({ modelName, createdAtMs }: Backup): string {
  const safeName = kebabCase(deburr(modelName).replace(/[^A-Za-z0-9]/g, ' '));
  const date = format(createdAtMs, 'yyyy-MM-dd-HHmm');
  return `${safeName.slice(0, MAX_FILE_STEM_LENGTH) || 'backup'}-${date}`;
}

export function createBackupFile(backup: Backup, exportFormat: ExportFormat): SharedFile {
  const isJson = exportFormat === 'json';
  const text = isJson
    ? formatBackupJson(backup.name, backup.createdAtMs, backup)
    : formatCliText(backup, exportFormat);
  return {
    name: `${formatFileStem(backup)}${isJson ? '.json' : `-${exportFormat}-all.txt`}`,
    mimeType: isJson ? 'application/json' : 'text/plain',
    bytes: new TextEncoder().encode(text),
  };
}
