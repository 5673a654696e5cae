import { differenceBy, keyBy, partition, uniqBy } from 'es-toolkit';
import type { ChangeSource } from '../../domain/history';
import {
  formatAddressId,
  type SettingChange,
  type SettingValues,
} from '../../domain/settings/settingValues';
import type { FcLink } from '../../link/fcLink';
import { listKeysToWriteAfterRestart } from '../../msp/sideEffects';
import { loadSettingValues } from '../../storage/settingValueRepository';
import type { OperationContext } from '../operationContext';
import { expectCodedError, runStorageTask } from './applyError';
import type { ApplyProgress, ApplyResult } from './applyResult';
import { ChangeJournal } from './changeJournal';
import { createUnappliedResult } from './changeResults';
import { restartAndVerify } from './restartAndVerify';
import { clampChanges, verifyChannelMap, verifyPortRules } from './validateChanges';
import { writeChanges } from './writeChanges';

export interface ApplyRequest {
  readonly changes: readonly SettingChange[];
  readonly source: ChangeSource;
  /** The controller's values under which the changes were made. The default is the latest read. */
  readonly baseValues?: SettingValues;
  /** Restarts the controller if a change needs it, and verifies again. Servos can then move. */
  readonly shouldRestart?: boolean;
  readonly onProgress?: (progress: ApplyProgress) => void;
}

/** With `shouldRestart`, the fractions of the progress at which the restart begins and ends. */
const RESTART_START_FRACTION = 0.6;
const RESTART_END_FRACTION = 0.8;

/** The running requests of each link, by their changes. A double tap joins the first. */
const runningRequests = new WeakMap<FcLink, Map<string, Promise<ApplyResult>>>();

/** The only way in which the app changes a setting. Expected failures are in `result.error`. */
export function applyChanges(
  context: OperationContext,
  request: ApplyRequest,
): Promise<ApplyResult> {
  const requests = runningRequests.get(context.link) ?? new Map<string, Promise<ApplyResult>>();
  runningRequests.set(context.link, requests);

  const requestKey = JSON.stringify([
    context.model.id,
    request.changes.map((change) => [formatAddressId(change), change.newValue]),
  ]);
  const result =
    requests.get(requestKey) ??
    runRequest(context, request).finally(() => requests.delete(requestKey));
  requests.set(requestKey, result);
  return result;
}

async function runRequest(context: OperationContext, request: ApplyRequest): Promise<ApplyResult> {
  const { link, database, model } = context;
  if (request.changes.length === 0) return createUnappliedResult([], null);

  let changes: SettingChange[];
  let keysAfterRestart: string[];
  let baseValues: SettingValues;
  try {
    baseValues =
      request.baseValues ??
      (await runStorageTask(() => loadSettingValues(database, model.id))).values;
    changes = clampChanges(request.changes, baseValues, model.apiVersion, request.source);
    await verifyPortRules(link, changes);
    await verifyChannelMap(link, changes);
    const keys = changes.map(({ key }) => key);
    keysAfterRestart = listKeysToWriteAfterRestart(keys, link.getMspContext());
  } catch (error) {
    return createUnappliedResult(request.changes, expectCodedError(error));
  }

  const journal = new ChangeJournal(context, request.source, baseValues);
  if (request.shouldRestart) {
    return writeWithRestart(context, journal, changes, keysAfterRestart, request.onProgress);
  }
  const { result } = await writeChanges(context, journal, changes, (fraction) =>
    request.onProgress?.({ stage: 'writing', fraction }),
  );
  return result;
}

/** The firmware checks the settings of `keysAfterRestart` against those that it booted with. */
async function writeWithRestart(
  context: OperationContext,
  journal: ChangeJournal,
  changes: readonly SettingChange[],
  keysAfterRestart: readonly string[],
  onProgress: ApplyRequest['onProgress'],
): Promise<ApplyResult> {
  const reportWriting = (start: number, end: number) => (fraction: number) =>
    onProgress?.({ stage: 'writing', fraction: start + fraction * (end - start) });
  const [laterChanges, firstChanges] = partition(changes, ({ key }) =>
    keysAfterRestart.includes(key),
  );

  const first = await writeChanges(
    context,
    journal,
    firstChanges,
    reportWriting(0, RESTART_START_FRACTION),
  );
  let result = mergeResults(createUnappliedResult(changes, null), first.result);
  if (!first.isComplete) return result;

  if (result.needsRestart) {
    onProgress?.({ stage: 'restarting', fraction: RESTART_START_FRACTION });
    const storedChanges = first.result.changeResults.map(({ change }) => change);
    const restartResult = await restartAndVerify(context, storedChanges);
    const { needsRestart, error } = restartResult;
    if (error !== null) return { ...result, needsRestart, error };
    result = { ...mergeResults(result, restartResult), needsRestart };
  }

  if (laterChanges.length > 0) {
    const onLaterProgress = reportWriting(RESTART_END_FRACTION, 1);
    const later = await writeChanges(context, journal, laterChanges, onLaterProgress);
    result = mergeResults(result, later.result);
  }
  onProgress?.({ stage: 'writing', fraction: 1 });
  return result;
}

/** `later` holds newer results for some of the changes of `earlier`. */
function mergeResults(earlier: ApplyResult, later: ApplyResult): ApplyResult {
  const laterResults = keyBy(later.changeResults, ({ change }) => formatAddressId(change));
  return {
    changeResults: earlier.changeResults.map(
      (result) => laterResults[formatAddressId(result.change)] ?? result,
    ),
    otherChanges: differenceBy(
      uniqBy([...later.otherChanges, ...earlier.otherChanges], formatAddressId),
      earlier.changeResults.map(({ change }) => change),
      formatAddressId,
    ),
    values: { ...earlier.values, ...later.values },
    needsRestart: earlier.needsRestart || later.needsRestart,
    historyEntryId: later.historyEntryId ?? earlier.historyEntryId,
    error: later.error ?? earlier.error,
  };
}
