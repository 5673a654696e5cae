import { union, uniqBy } from 'es-toolkit';
import { createStore } from 'zustand';
import { isCentreTrim } from '../../domain/bench/servoTypes';
import { omitPresetNotches } from '../../domain/filters/presetChanges';
import { getCatalog } from '../../domain/settings/catalog';
import { formatAddressId, type SettingChange } from '../../domain/settings/settingValues';
import type { ChangeSource } from '../../domain/history';
import { listIntroducedStops, type Finding } from '../../domain/setupCheck/checkSetup';
import type { RestoreOrigin } from '../../domain/setupCheck/restoreRules';
import { isLinkError } from '../../link/linkError';
import type { ApplyProgress, ApplyResult } from '../../operations/applyChanges/applyResult';
import { restartAndVerify } from '../../operations/applyChanges/restartAndVerify';
import { defineModelState, getOperationContext, type OpenModel } from '../openModel';
import { saveChanges } from './saveChanges';
import { getSetupInput } from '../controller/setupCheck';

export type Confirmation = 'motor' | 'servos' | 'restartIncluded' | 'restart' | 'restartToDiscard';

/** What the flow shows while it waits for the pilot. */
export type SavePrompt =
  | { readonly kind: 'confirmation'; readonly confirmation: Confirmation }
  | { readonly kind: 'findings'; readonly findings: readonly Finding[] }
  | { readonly kind: 'result'; readonly result: ApplyResult; readonly isRestart: boolean };

interface SaveFlowState {
  readonly isRunning: boolean;
  /** Null while no request is in progress. */
  readonly progress: ApplyProgress | null;
  readonly prompt: (SavePrompt & { readonly answer: (isConfirmed: boolean) => void }) | null;
  /** Stored changes that await a restart, and the connection in which they were stored. */
  readonly pendingRestart: {
    readonly changes: readonly SettingChange[];
    readonly connectionCount: number | undefined;
  } | null;
}

export interface SaveRequest {
  readonly changes: readonly SettingChange[];
  readonly source: ChangeSource;
  /** Restarts as part of the write, after a warning, instead of offering a restart afterwards. */
  readonly shouldRestart?: boolean;
  /** For a restore, which the setup check also judges by where its values come from. */
  readonly restoreOrigin?: RestoreOrigin;
}

/** Called when every change is verified and there is nothing more to report. */
type VerifiedListener = (isRestart: boolean) => void;

export const getSaveFlowStore = defineModelState(() =>
  createStore<SaveFlowState>(() => ({
    isRunning: false,
    progress: null,
    prompt: null,
    pendingRestart: null,
  })),
);

export function isFullyVerified({ changeResults, error }: ApplyResult): boolean {
  return error === null && changeResults.every(({ state }) => state === 'verified');
}

function showPrompt(openModel: OpenModel, prompt: SavePrompt): Promise<boolean> {
  const store = getSaveFlowStore(openModel);
  return new Promise((resolve) => {
    const answerPrompt = (isConfirmed: boolean) => {
      store.setState({ prompt: null });
      resolve(isConfirmed);
    };
    store.setState({ prompt: { ...prompt, answer: answerPrompt } });
  });
}

function requestConfirmation(openModel: OpenModel, confirmation: Confirmation): Promise<boolean> {
  return showPrompt(openModel, { kind: 'confirmation', confirmation });
}

function listConfirmations({ model }: OpenModel, request: SaveRequest): Confirmation[] {
  const defs = request.changes
    .filter((change) => !isCentreTrim(change))
    .flatMap(({ key }) => getCatalog(model.apiVersion).get(key) ?? []);
  const hazards = (['motor', 'servos'] as const).filter((hazard) =>
    defs.some((def) => def.hazard === hazard),
  );
  const willRestart = request.shouldRestart && defs.some((def) => def.needsRestart);
  return willRestart ? [...hazards, 'restartIncluded'] : hazards;
}

/** Every save and every restore passes here, so a warning before a write belongs here. */
export async function confirmWrite(
  openModel: OpenModel,
  request: SaveRequest,
  otherConfirmations: readonly Confirmation[] = [],
): Promise<boolean> {
  const findings = listIntroducedStops(
    getSetupInput(openModel),
    request.changes,
    request.restoreOrigin,
  );
  if (findings.length > 0 && !(await showPrompt(openModel, { kind: 'findings', findings })))
    return false;

  for (const confirmation of union(otherConfirmations, listConfirmations(openModel, request))) {
    if (!(await requestConfirmation(openModel, confirmation))) return false;
  }
  return true;
}

/** Returns null without running `task` while another flow runs, as after a double tap. */
async function runExclusive<Result>(openModel: OpenModel, task: () => Promise<Result | null>) {
  const store = getSaveFlowStore(openModel);
  if (store.getState().isRunning) return null;
  store.setState({ isRunning: true });
  try {
    return await task();
  } finally {
    store.setState({ isRunning: false, progress: null });
  }
}

async function reportResult(
  openModel: OpenModel,
  { result, isRestart }: { result: ApplyResult; isRestart: boolean },
  onVerified: VerifiedListener,
): Promise<void> {
  getSaveFlowStore(openModel).setState({ progress: null });
  const changes = result.changeResults.map(({ change }) => change);
  const sideEffects = omitPresetNotches(result.otherChanges, changes);
  if (isFullyVerified(result) && sideEffects.length === 0) onVerified(isRestart);
  else await showPrompt(openModel, { kind: 'result', result, isRestart });
}

/** Returns the changes that were stored in the current connection and await a restart. */
export function listChangesAwaitingRestart(openModel: OpenModel): readonly SettingChange[] {
  const { pendingRestart } = getSaveFlowStore(openModel).getState();
  const connectionCount = openModel.session?.store.getState().connectionCount;
  // A new connection can follow a power cycle, which is a restart.
  if (!pendingRestart || pendingRestart.connectionCount !== connectionCount) return [];
  return pendingRestart.changes;
}

/** Adds the verified changes, so that the verification after a restart expects the latest values. */
function recordPendingRestart(openModel: OpenModel, result: ApplyResult): void {
  const earlierChanges = listChangesAwaitingRestart(openModel);
  if (!result.needsRestart && earlierChanges.length === 0) return;

  const verifiedChanges = result.changeResults
    .filter(({ state }) => state === 'verified')
    .map(({ change }) => change);
  const changes = uniqBy([...verifiedChanges, ...earlierChanges], formatAddressId);
  const connectionCount = openModel.session?.store.getState().connectionCount;
  getSaveFlowStore(openModel).setState({ pendingRestart: { changes, connectionCount } });
}

async function offerRestart(
  openModel: OpenModel,
  confirmation: Confirmation,
  onVerified: VerifiedListener,
): Promise<void> {
  const changes = listChangesAwaitingRestart(openModel);
  if (!(await requestConfirmation(openModel, confirmation))) return;

  const store = getSaveFlowStore(openModel);
  store.setState({ progress: { stage: 'restarting', fraction: 0 } });
  const result = await restartAndVerify(getOperationContext(openModel), changes);
  if (result.error === null) store.setState({ pendingRestart: null });
  await reportResult(openModel, { result, isRestart: true }, onVerified);
}

/** Offers the restart that the pilot postponed. */
export async function runRestartFlow(openModel: OpenModel, onVerified: VerifiedListener) {
  await runExclusive(openModel, () => offerRestart(openModel, 'restart', onVerified));
}

/**
 * Asks for the safety confirmations, writes, reports the result and offers a restart. Resolves when
 * the pilot has answered the last prompt; with null if nothing was attempted.
 */
export function runSaveFlow(
  openModel: OpenModel,
  request: SaveRequest,
  onVerified: VerifiedListener,
): Promise<ApplyResult | null> {
  return runExclusive(openModel, async () => {
    if (request.changes.length === 0) return null;
    const { values: baseValues } = openModel.valuesStore.getState();
    if (!(await confirmWrite(openModel, request))) return null;

    const onProgress = (progress: ApplyProgress) =>
      getSaveFlowStore(openModel).setState({ progress });
    onProgress({ stage: 'writing', fraction: 0 });
    const result = await saveChanges(openModel, { ...request, baseValues, onProgress });
    recordPendingRestart(openModel, result);
    await reportResult(openModel, { result, isRestart: false }, onVerified);

    if (isLinkError(result.error, 'wrongBankWritten')) {
      await offerRestart(openModel, 'restartToDiscard', onVerified);
    } else if (result.needsRestart) {
      await offerRestart(openModel, 'restart', onVerified);
    }
    return result;
  });
}
