import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { connectSitl } from '../dev/sitl/connectSitl';
import { planEdits } from '../dev/sitl/planEdits';
import { restoreContent } from '../dev/sitl/restoreContent';
import { TcpController } from '../dev/sitl/tcpController';
import { parseCliText } from '../src/domain/backup/cli/parseCliText';
import { parseBackupFile } from '../src/domain/backup/parseBackupFile';
import { createByteSource } from '../src/domain/byteSource';
import { listAddresses } from '../src/domain/settings/catalog';
import {
  diffValues,
  formatAddressId,
  mergeChanges,
  type SettingValues,
} from '../src/domain/settings/settingValues';
import { applyChanges } from '../src/operations/applyChanges/applyChanges';
import { takeManualBackup } from '../src/operations/backup/takeBackup';
import type { OperationContext } from '../src/operations/operationContext';

function parseOptions(): { port: number; backupPath: string | undefined } {
  const { values } = parseArgs({
    options: { port: { type: 'string' }, backup: { type: 'string' } },
  });
  const port = Number(values.port);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535)
    return { port, backupPath: values.backup };
  throw new Error('Usage: npm run check:sitl -- --port N [--backup FILE]');
}

async function readValues(context: OperationContext): Promise<SettingValues> {
  const { apiVersion, bankCounts } = context.model;
  const values = await context.link.readSettings(listAddresses(apiVersion, bankCounts));
  await context.recordValues(values);
  return values;
}

/** Compares with MSP's values and with the firmware's own `dump all`. Returns the difference count. */
async function compareValues(
  context: OperationContext,
  expectedValues: SettingValues,
): Promise<number> {
  const mspValues = await readValues(context);
  const dumpText = await context.link.cli.runCliCommand('dump all');
  await context.link.cli.leaveCli({ shouldSave: false });
  const cliValues = parseCliText(dumpText).values;

  let differenceCount = 0;
  for (const [source, values] of Object.entries({ MSP: mspValues, CLI: cliValues })) {
    const differences = diffValues(expectedValues, values);
    const comparedCount = Object.keys(values).filter(
      (addressId) => addressId in expectedValues,
    ).length;
    console.log(`${source}: ${comparedCount} values compared, ${differences.length} differ`);
    for (const difference of differences) {
      console.log(
        `  ${formatAddressId(difference)}: expected ${difference.oldValue}, actual ${difference.newValue}`,
      );
    }
    differenceCount += differences.length;
  }
  return differenceCount;
}

async function checkEdits(context: OperationContext): Promise<number> {
  const values = await readValues(context);
  const changes = planEdits(values, context.model.apiVersion);
  console.log(`Editing ${changes.length} of ${Object.keys(values).length} values`);
  const { error } = await applyChanges(context, { changes, source: 'save', shouldRestart: true });
  if (error) throw error;
  return compareValues(context, mergeChanges(values, changes));
}

/** Edits every value, restores the initial values, then restores the edited ones onto those. */
async function checkEditsAndRestores(context: OperationContext): Promise<number> {
  const initialBackup = await takeManualBackup(context, { includesCli: true });
  let differenceCount = await checkEdits(context);
  const editedBackup = await takeManualBackup(context, { includesCli: true });
  for (const backup of [initialBackup, editedBackup]) {
    differenceCount += await compareValues(context, await restoreContent(context, backup));
  }
  return differenceCount;
}

async function checkFileRestore(context: OperationContext, backupPath: string): Promise<number> {
  const { content } = await parseBackupFile(createByteSource(await readFile(backupPath)));
  return compareValues(context, await restoreContent(context, content));
}

async function checkSitl(): Promise<void> {
  const { port, backupPath } = parseOptions();
  const controller = new TcpController(port);
  let context: OperationContext | undefined;
  try {
    context = await connectSitl(controller);
    const differenceCount = await (backupPath === undefined
      ? checkEditsAndRestores(context)
      : checkFileRestore(context, backupPath));
    if (differenceCount > 0) process.exitCode = 1;
  } finally {
    await context?.link.disconnect();
    await controller.closeSocket();
  }
}

checkSitl().catch((error: unknown) => {
  console.error(error instanceof Error && !error.cause ? error.message : error);
  process.exitCode = 1;
});
