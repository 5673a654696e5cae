import { groupBy, omit, uniq } from 'es-toolkit';

import type { BackupContent } from '../../src/domain/backup/backup';
import {
  countCliChanges,
  listPlannedChanges,
  planRestore,
} from '../../src/domain/backup/restore/planRestore';
import { getRowId } from '../../src/domain/backup/settingRows';
import { convertValues } from '../../src/domain/backup/restore/convertValues';
import { formatAddressId, type SettingValues } from '../../src/domain/settings/settingValues';
import { readRestoreBaseline } from '../../src/operations/backup/readRestoreBaseline';
import { runRestore } from '../../src/operations/backup/runRestore';
import type { OperationContext } from '../../src/operations/operationContext';

/** Restores `content` as this controller's own backup. Returns the values that it must now hold. */
export async function restoreContent(
  context: OperationContext,
  content: BackupContent,
): Promise<SettingValues> {
  const source = { ...content, controllerUid: context.model.controllerUid };
  const current = await readRestoreBaseline(context, source, { includesCli: true });
  const plan = planRestore({ source, current, linkType: 'usb', isReplacement: false });
  const changeCount = listPlannedChanges(plan).length;
  console.log(`Restoring ${changeCount} values and ${countCliChanges(plan)} CLI settings`);
  for (const [reason, settings] of Object.entries(groupBy(plan.skipped, ({ reason }) => reason))) {
    console.log(
      `  skipped, ${reason}: ${uniq(settings.map(({ key }) => getRowId(key))).join(' ')}`,
    );
  }

  const { error, cli } = await runRestore(context, { plan, current });
  if (error !== null) throw new Error('The restore failed', { cause: error });
  if (cli.refusedCommands.length > 0) {
    throw new Error(`The CLI refused commands=${cli.refusedCommands.join('; ')}`);
  }
  const { values } = convertValues(source, context.model.apiVersion);
  return omit(values, plan.skipped.map(formatAddressId));
}
