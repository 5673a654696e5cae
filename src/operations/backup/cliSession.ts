import type { BackupContent } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/backupError';
import { parseCliText } from '../../domain/backup/cli/parseCliText';
import type { FcLink } from '../../link/fcLink';

/** Runs `task` in the CLI and leaves it, which restarts the controller. A failure saves nothing. */
export async function runInCli<Result>(
  { cli }: FcLink,
  options: { readonly shouldSave: boolean },
  task: () => Promise<Result>,
): Promise<Result> {
  // The first command opens the CLI. If it is refused, there is nothing to leave.
  await cli.runCliCommand('version');
  let result: Result;
  try {
    result = await task();
  } catch (error) {
    // After a drop this fails too, and the board closes the idle CLI by itself.
    await Promise.allSettled([cli.leaveCli({ shouldSave: false })]);
    throw error;
  }
  await cli.leaveCli(options);
  return result;
}

/** The CLI must be open. */
export async function readCliDump({ cli }: FcLink): Promise<BackupContent> {
  const text = await cli.runCliCommand('dump all');
  try {
    return parseCliText(text);
  } catch (error) {
    throw new BackupError('cliCaptureIncomplete', `Cannot parse "dump all": ${String(error)}`);
  }
}
