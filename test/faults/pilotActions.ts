import { once } from 'es-toolkit';

import { listPlannedChanges, planRestore } from '../../src/domain/backup/restore/planRestore';
import type { HoldTarget } from '../../src/domain/bench/holdTarget';
import { waitForDuration } from '../../src/domain/clock';
import { formatAddressId, type SettingChange } from '../../src/domain/settings/settingValues';
import type { ApplyResult } from '../../src/operations/applyChanges/applyResult';
import { prepareUndo } from '../../src/operations/backup/prepareUndo';
import { backUpNow } from '../../src/state/backup/backupActions';
import { RestoreFlow } from '../../src/state/backup/restoreFlow';
import { getBenchHold } from '../../src/state/controller/benchHold';
import { listEdits, setEdits } from '../../src/state/edits/edits';
import { removeEdits } from '../../src/state/edits/editsStore';
import { startLogDownload } from '../../src/state/logs/logActions';
import { getLogStore } from '../../src/state/logs/logStore';
import { getLogTransfers } from '../../src/state/logs/logTransfers';
import { getOperationContext } from '../../src/state/openModel';
import { getSaveFlowStore, runSaveFlow, type SaveRequest } from '../../src/state/edits/saveFlow';
import { refreshValues } from '../../src/state/controller/refreshValues';
import { listBackups } from '../../src/storage/backupRepository';
import { listHistoryEntries } from '../../src/storage/historyRepository';
import { getMonitors, isWritable, type PilotContext } from './pilotContext';
import type { Edit } from './scenario';

const PROMPT_DELAY_MS = 300;
const FIRST_PAGE = { offset: 0, limit: 10 };
const HOLD_TARGETS: Record<string, HoldTarget> = {
  swash: { kind: 'swash', collectiveDegrees: 5, rollDegrees: 0, pitchDegrees: 0 },
  tail: { kind: 'tail', degrees: 10 },
  servo: { kind: 'servo', servoNumber: 2, degrees: 20 },
};

/** Tells the monitor what the pilot asked for, answers the prompts, and has the result judged. */
export async function runWrite(
  context: PilotContext,
  changes: readonly SettingChange[],
  acceptsRestart: boolean,
  write: () => Promise<Pick<ApplyResult, 'changeResults' | 'otherChanges' | 'error'> | null>,
): Promise<void> {
  const { environment, openModel } = context;
  if (!isWritable(context) || changes.length === 0) return;
  const { controller } = getMonitors(context);
  controller.setRequestedChanges(changes);

  const unsubscribe = getSaveFlowStore(openModel).subscribe(({ prompt }, previous) => {
    if (!prompt || prompt === previous.prompt) return;
    if (prompt.kind === 'result') controller.checkResult(prompt.result);
    const isDeclined = !acceptsRestart && prompt.confirmation?.startsWith('restart');
    openModel.clock.setTimer(
      () => prompt.answer(!isDeclined && environment.openModel === openModel),
      PROMPT_DELAY_MS,
    );
  });
  // The changes stay requested, because a request that is under way still arrives.
  const reportKill = () => controller.checkResult(null);
  const finishWrite = once((result = null) => {
    unsubscribe();
    environment.writeTrace(
      `result ${result?.changeResults.map(({ state }) => state)} ${result?.error?.message}`,
    );
    controller.checkResult(result);
    controller.setRequestedChanges([]);
    environment.phone.events.off('kill', reportKill);
  });
  environment.phone.events.once('kill', reportKill);
  await write().then(finishWrite, (error) => {
    finishWrite();
    throw error;
  });
}

function saveRequest(context: PilotContext, request: SaveRequest, acceptsRestart = true) {
  return runWrite(context, request.changes, acceptsRestart, () =>
    runSaveFlow(context.openModel, request, () => undefined),
  );
}

async function editValues(context: PilotContext, { edits }: { edits: Edit[] }): Promise<void> {
  const { openModel } = context;
  const { expectedEdits } = getMonitors(context).storage;
  await refreshValues(openModel, edits);
  if (!isWritable(context)) return;
  const { values } = openModel.valuesStore.getState();
  for (const editedValue of edits) expectedEdits.delete(formatAddressId(editedValue));
  setEdits(openModel, edits);
  // An edit counts once the phone has had a moment to store it.
  await waitForDuration(openModel.clock, 1);
  for (const { key, bank, value } of edits) {
    const addressId = formatAddressId({ key, bank });
    const ratesType = key === 'roll_srate' ? values[`rates_type@${bank}`] : undefined;
    if (value === values[addressId]) expectedEdits.delete(addressId);
    else expectedEdits.set(addressId, { value, ratesType });
  }
}

async function saveEdits(context: PilotContext, { edits, acceptsRestart }): Promise<void> {
  await editValues(context, { edits });
  const changes = listEdits(context.openModel.editsStore.getState());
  await saveRequest(context, { changes, source: 'save' }, acceptsRestart);
}

async function discardEdits(context: PilotContext): Promise<void> {
  const { editsStore } = context.openModel;
  getMonitors(context).storage.expectedEdits.clear();
  removeEdits(editsStore, Object.keys(editsStore.getState().edits));
}

async function viewBank({ openModel }: PilotContext, { bank }): Promise<void> {
  await refreshValues(
    openModel,
    ['roll_p_gain', 'roll_srate'].map((key) => ({ key, bank })),
  );
}

async function backUp(context: PilotContext, { includesCli }): Promise<void> {
  const isUsb = context.environment.setup.wiring.linkType === 'usb';
  if (isWritable(context)) await backUpNow(context.openModel, includesCli && isUsb);
}

async function applySuggestion(context: PilotContext, { preset }): Promise<void> {
  const address = { key: 'gyro_rpm_notch_preset', bank: null };
  await refreshValues(context.openModel, [address]);
  const oldValue = context.openModel.valuesStore.getState().values[address.key];
  const changes = [{ ...address, oldValue, newValue: preset }];
  await saveRequest(context, { changes, source: 'filterSuggestion' });
}

async function undoEntry(context: PilotContext, { entryIndex }): Promise<void> {
  const { openModel } = context;
  const entries = await listHistoryEntries(openModel.database, openModel.model.id, FIRST_PAGE);
  if (entries.length === 0 || !isWritable(context)) return;
  const entry = entries[entryIndex % entries.length];
  const { changes } = await prepareUndo(getOperationContext(openModel), entry);
  await saveRequest(context, { changes, source: 'undo', shouldRestart: true });
}

async function restoreStoredBackup(
  context: PilotContext,
  { backupIndex, includesCli },
): Promise<void> {
  const { environment, openModel } = context;
  const backups = await listBackups(openModel.database, openModel.model.id, FIRST_PAGE);
  if (backups.length === 0 || !isWritable(context)) return;
  const backupId = backups[backupIndex % backups.length].id;
  const flow = new RestoreFlow(openModel, { kind: 'backup', backupId });
  await flow.readPreview(includesCli && environment.setup.wiring.linkType === 'usb');
  const { preview } = flow.store.getState().step;
  if (!preview) return;

  const { content: source, current, linkType } = preview;
  const plan = planRestore({ source, current, linkType, isReplacement: false });
  await runWrite(context, listPlannedChanges(plan), true, async () => {
    await flow.writePlan(preview, plan);
    return flow.store.getState().step.result ?? null;
  });
}

async function holdOutput(context: PilotContext, { output }): Promise<void> {
  const { environment, app, openModel } = context;
  if (!isWritable(context)) return;
  const { controller } = getMonitors(context);
  const benchHold = getBenchHold(openModel);
  benchHold.confirmSafety();
  controller.isHoldPressed = true;
  environment.runningHoldCount += 1;
  const isHolding = benchHold.startHold(app, HOLD_TARGETS[output]);
  await isHolding.finally(() => (environment.runningHoldCount -= 1));
}

async function releaseOutput({ environment, openModel }: PilotContext): Promise<void> {
  environment.endHoldPress();
  await getBenchHold(openModel).releaseHold();
}

/** The transfers continue in the background; the step's end waits for them. */
async function downloadFlight({ app, openModel }: PilotContext): Promise<void> {
  const store = getLogStore(openModel);
  let isStarted = false;
  const startDownload = (logId: string) => {
    if (isStarted) return;
    isStarted = true;
    startLogDownload(app.services, openModel, logId, 'wholeLog');
  };
  const [log] = store.getState().logs ?? [];
  if (log) return startDownload(log.id);
  store.subscribe(({ logs }) => logs?.[0] && startDownload(logs[0].id));
  getLogTransfers(openModel).startSearch();
}

/** The actions on the open model's settings, holds and logs, by kind. */
export const PILOT_ACTIONS = {
  edit: editValues,
  save: saveEdits,
  discard: discardEdits,
  viewBank,
  backUp,
  applySuggestion,
  undo: undoEntry,
  restore: restoreStoredBackup,
  hold: holdOutput,
  release: releaseOutput,
  download: downloadFlight,
};
