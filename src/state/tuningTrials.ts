import { createStore, useStore } from 'zustand';
import type { SymptomReport, TrialChange, TuningTrial } from '../domain/tuning/tuningTrial';
import { listTuningTrials, saveTuningTrial } from '../storage/tuningTrialRepository';
import { defineModelState, type OpenModel } from './openModel';
import { useOpenModel } from './useWorkspace';

interface TuningState {
  /** Newest first; null until they are loaded. */
  readonly trials: readonly TuningTrial[] | null;
  readonly loadError: unknown;
  /** The connection in which the last step was applied; it cannot have been flown in that one. */
  readonly appliedConnectionCount: number | null;
}

const getTuningStore = defineModelState((openModel) => {
  const store = createStore<TuningState>(() => ({
    trials: null,
    loadError: null,
    appliedConnectionCount: null,
  }));
  loadTrials(openModel).then(
    (trials) => store.setState({ trials }),
    (loadError: unknown) => store.setState({ loadError }),
  );
  return store;
});

/** Wire values from another firmware version cannot be continued or undone. */
async function loadTrials({ database, model }: OpenModel): Promise<TuningTrial[]> {
  const trials = await listTuningTrials(database, model.id);
  return trials.filter((trial) => trial.apiVersion === model.apiVersion);
}

export async function reloadTrials(openModel: OpenModel): Promise<void> {
  getTuningStore(openModel).setState({ trials: await loadTrials(openModel), loadError: null });
}

export function useTuningState(): TuningState {
  return useStore(getTuningStore(useOpenModel()));
}

export function findOpenTrial({ trials }: TuningState): TuningTrial | undefined {
  return trials?.find((trial) => trial.state === 'awaitingFlight');
}

export async function startTrial(
  openModel: OpenModel,
  report: SymptomReport,
  changes: readonly TrialChange[],
): Promise<void> {
  const { database, model, clock, session } = openModel;
  await saveTuningTrial(database, model.id, {
    ...report,
    id: openModel.createId(),
    apiVersion: model.apiVersion,
    changes,
    state: 'awaitingFlight',
    createdAtMs: Math.round(clock.getTimeMs()),
  });
  const appliedConnectionCount = session?.store.getState().connectionCount ?? null;
  getTuningStore(openModel).setState({ appliedConnectionCount });
  await reloadTrials(openModel);
}

export async function finishTrial(
  openModel: OpenModel,
  trial: TuningTrial,
  state: 'kept' | 'undone',
): Promise<void> {
  await saveTuningTrial(openModel.database, openModel.model.id, { ...trial, state });
  await reloadTrials(openModel);
}
