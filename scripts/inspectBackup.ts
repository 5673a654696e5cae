import { readFile } from 'node:fs/promises';
import { toCliConfiguration } from '../src/domain/backup/cli/toCliConfiguration';
import { parseBackupFile } from '../src/domain/backup/parseBackupFile';
import { createByteSource } from '../src/domain/byteSource';

async function inspectBackup(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error('Usage: npm run inspect:backup -- FILE');
  const { content } = await parseBackupFile(createByteSource(await readFile(filePath)));
  console.log(JSON.stringify(toCliConfiguration(content), null, 2));
}

inspectBackup(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
