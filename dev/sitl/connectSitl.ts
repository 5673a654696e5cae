import { randomUUID } from 'node:crypto';

import { systemClock, type Clock } from '../../src/domain/clock';
import { recoverAfterConnect } from '../../src/operations/applyChanges/recoverAfterConnect';
import type { OperationContext } from '../../src/operations/operationContext';
import { registerModel } from '../../src/operations/registerModel';
import { createMemoryFileStore } from '../../src/storage/memoryFileStore';
import { openDatabase } from '../../src/storage/openDatabase';
import { saveSettingValues } from '../../src/storage/settingValueRepository';
import { createControllerLink } from '../fakes/controllerLink';
import { openSqlJsConnection } from '../fakes/sqlJsConnection';
import type { MspEndpoint } from '../simulator/mspEndpoint';

const MAX_SKIPPED_DELAY_MS = 100;

/** Real time for timeouts and restarts, without the modelled Bluetooth and USB latencies. */
const clock: Clock = {
  getTimeMs: () => systemClock.getTimeMs(),
  setTimer: (callback, delayMs) =>
    systemClock.setTimer(callback, delayMs < MAX_SKIPPED_DELAY_MS ? 0 : delayMs),
};

/** Connects the real link to `endpoint`, with storage in memory. */
export async function connectSitl(endpoint: MspEndpoint): Promise<OperationContext> {
  const database = await openDatabase(await openSqlJsConnection());
  const storage = { database, files: createMemoryFileStore(), clock, createId: randomUUID };
  const { link, deviceId } = createControllerLink(clock, endpoint);
  const { controller, device } = await link.connect(deviceId);
  if (!controller) throw new Error(`No flight controller behind deviceId=${deviceId}`);

  const model = await registerModel(storage, {
    identity: controller.identity,
    bankCounts: controller.status.bankCounts,
    deviceName: device.name,
    isDemo: false,
  });
  const context: OperationContext = {
    ...storage,
    model,
    link,
    recordValues: (values) => saveSettingValues(database, model.id, values, clock.getTimeMs()),
  };
  await recoverAfterConnect(context);
  return context;
}
