import { createStore, useStore } from 'zustand';
import { defineModelState, type OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';

type ActivityKind = 'automatic' | 'manual' | 'restore';

export interface BackupActivity {
  readonly kind: ActivityKind;
  readonly fraction: number;
  readonly startedAtMs: number;
  readonly abortController: AbortController;
}

interface BackupState {
  readonly activity: BackupActivity | null;
  /** Why the last backup stored nothing. */
  readonly failure: { readonly error: unknown } | null;
  /** Increases whenever the stored backups or the history may have changed. */
  readonly revision: number;
}

export interface ActivityControls {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

export const getBackupStore = defineModelState(() =>
  createStore<BackupState>(() => ({ activity: null, failure: null, revision: 0 })),
);

export function useBackupState<Selection>(select: (state: BackupState) => Selection): Selection {
  return useStore(getBackupStore(useOpenModel()), select);
}

export function incrementRevision(openModel: OpenModel): void {
  getBackupStore(openModel).setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Runs `task` as the model's one activity, and cancels the reads of the activity before it. */
export async function runActivity<Result>(
  openModel: OpenModel,
  kind: ActivityKind,
  task: (controls: ActivityControls) => Promise<Result>,
): Promise<Result> {
  const store = getBackupStore(openModel);
  const abortController = new AbortController();
  const startedAtMs = openModel.clock.getTimeMs();
  const isCurrent = () => store.getState().activity?.abortController === abortController;
  const onProgress = (fraction: number) => {
    if (isCurrent()) store.setState({ activity: { kind, fraction, startedAtMs, abortController } });
  };

  store.getState().activity?.abortController.abort();
  store.setState({ activity: { kind, fraction: 0, startedAtMs, abortController } });
  try {
    return await task({ signal: abortController.signal, onProgress });
  } finally {
    if (isCurrent()) store.setState({ activity: null });
    incrementRevision(openModel);
  }
}
