import type { ByteSource } from '../byteSource';
import type { BackupContent } from './backup';
import { BackupError } from './backupError';
import { parseBackupJson, type BackupFile } from './backupJson';
import { parseCliText } from './cli/parseCliText';

const MAX_FILE_BYTES = 5_000_000;

function hasSettings({ values, cliSettings, cliCommands }: BackupContent): boolean {
  return [values, cliSettings, cliCommands].some((part) => Object.keys(part).length > 0);
}

/** Reads a Swashlink backup or Rotorflight CLI text. */
export async function parseBackupFile(source: ByteSource): Promise<BackupFile> {
  const { sizeBytes } = source;
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new BackupError('backupFileTooLarge', `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
  const text = new TextDecoder().decode(await source.readRange(0, sizeBytes));
  if (text.trim() === '') {
    throw new BackupError('backupFileEmpty', `No text in sizeBytes=${sizeBytes}`);
  }
  if (text.trimStart().startsWith('{')) return parseBackupJson(text);

  const content = parseCliText(text);
  if (!hasSettings(content)) {
    throw new BackupError('backupFileNoSettings', `No command applies in sizeBytes=${sizeBytes}`);
  }
  return { name: '', createdAtMs: null, content };
}
