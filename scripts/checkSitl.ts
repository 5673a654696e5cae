import { parseArgs } from 'node:util';

import { connectSitl } from '../dev/sitl/connectSitl';
import { planEdits } from '../dev/sitl/planEdits';
import { TcpController } from '../dev/sitl/tcpController';
import { parseCliText } from '../src/domain/backup/cli/parseCliText';
import { listAddresses } from '../src/domain/settings/catalog';
import {
  diffValues,
  formatAddressId,
  mergeChanges,
  type SettingValues,
} from '../src/domain/settings/settingValues';
import { applyChanges } from '../src/operations/applyChanges/applyChanges';
import type { OperationContext } from '../src/operations/operationContext';

function parsePort(): number {
  const port = Number(parseArgs({ options: { port: { type: 'string' } } }).values.port);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new Error('Usage: npm run check:sitl -- --port N');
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

async function checkSitl(): Promise<void> {
  const controller = new TcpController(parsePort());
  let context: OperationContext | undefined;
  try {
    context = await connectSitl(controller);
    const differenceCount = await checkEdits(context);
    if (differenceCount > 0) process.exitCode = 1;
  } finally {
    await context?.link.disconnect();
    await controller.close();
  }
}

checkSitl().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
