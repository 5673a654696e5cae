import { createStore, type StoreApi } from 'zustand';
import type { Model } from '../domain/model';
import type { SafetyWarning } from '../domain/safetyRecord';
import { listOutdatedChanges } from '../domain/settings/outdatedChanges';
import type { PendingEdit } from '../domain/settings/pendingEdit';
import { formatAddressId, type SettingValues } from '../domain/settings/settingValues';
import { LinkError } from '../link/linkError';
import type { InterruptedSave } from '../operations/applyChanges/applyResult';
import { archiveEdits } from '../operations/archiveEdits';
import type {
  ModelContext,
  OperationContext,
  StorageContext,
} from '../operations/operationContext';
import { replacePendingEdits } from '../storage/pendingEditRepository';
import {
  loadSettingValues,
  saveSettingValues,
  type StoredValues,
} from '../storage/settingValueRepository';
import { createEditsStore, removeEdits, type EditsStore } from './edits/editsStore';
import { createPreparedStore, type PreparedStore } from './edits/preparedStore';
import type { Session } from './session/session';
import { getWriteLock, type WriteLock } from './session/sessionState';

export interface OpenModelState {
  /** The current name; `model.name` is the name at the time of opening. */
  readonly name: string;
  readonly safetyWarnings: readonly SafetyWarning[];
  /** The outcome of a save that a drop interrupted, until the pilot dismisses it. */
  readonly interruptedSave: InterruptedSave | null;
  /** Edits whose meaning had changed were moved to a backup. True until the pilot dismisses it. */
  readonly hasArchivedEdits: boolean;
}

/** The model on screen, with the storage that it lives in. */
export interface OpenModel extends ModelContext {
  /** Null in Review. */
  readonly session: Session | null;
  readonly store: StoreApi<OpenModelState>;
  /** The values as last read from the controller, without edits. */
  readonly valuesStore: StoreApi<StoredValues>;
  readonly editsStore: EditsStore;
  readonly preparedStore: PreparedStore;
  /** In Review only: the model is editable, and `editsStore` holds the prepared changes. */
  readonly isPreparing: boolean;
}

export function isEditable({ session, isPreparing }: OpenModel): boolean {
  return session !== null || isPreparing;
}

export function getModelWriteLock({ session }: OpenModel): WriteLock | null {
  return getWriteLock(session?.store.getState() ?? null);
}

export async function createOpenModel(
  storage: StorageContext,
  model: Model,
  session: Session | null,
): Promise<OpenModel> {
  const context = { ...storage, model };
  const storedValues = await loadSettingValues(storage.database, model.id);
  return {
    ...context,
    session,
    store: createStore<OpenModelState>(() => ({
      name: model.name,
      safetyWarnings: [],
      interruptedSave: null,
      hasArchivedEdits: false,
    })),
    valuesStore: createStore(() => storedValues),
    editsStore: await createEditsStore(context),
    preparedStore: await createPreparedStore(context),
    isPreparing: false,
  };
}

async function archiveOutdatedEdits(openModel: OpenModel, outdatedEdits: PendingEdit[]) {
  const { database, model, store, valuesStore, editsStore } = openModel;
  await archiveEdits(openModel, outdatedEdits, valuesStore.getState().values);
  // The stored edits must be gone before the values that would give them their new meaning arrive.
  const addressIds = outdatedEdits.map(formatAddressId);
  const keptEdits = Object.values(editsStore.getState().edits).filter(
    (edit) => !addressIds.includes(formatAddressId(edit)),
  );
  await replacePendingEdits(database, model.id, keptEdits);
  removeEdits(editsStore, addressIds);
  store.setState({ hasArchivedEdits: true });
}

async function recordValues(openModel: OpenModel, values: SettingValues): Promise<void> {
  const { valuesStore, editsStore } = openModel;
  const edits = Object.values(editsStore.getState().edits);
  const outdatedEdits = listOutdatedChanges(edits, valuesStore.getState().values, values);
  if (outdatedEdits.length > 0) await archiveOutdatedEdits(openModel, outdatedEdits);

  const readAtMs = Math.round(openModel.clock.getTimeMs());
  valuesStore.setState((state) => {
    const readTimesMs = { ...state.readTimesMs };
    for (const addressId of Object.keys(values)) readTimesMs[addressId] = readAtMs;
    return { values: { ...state.values, ...values }, readTimesMs };
  });
  await saveSettingValues(openModel.database, openModel.model.id, values, readAtMs);
}

/** Throws in Review, which has no link. */
export function getOperationContext(openModel: OpenModel): OperationContext {
  if (!openModel.session) {
    throw new LinkError('disconnected', `Model id=${openModel.model.id} is open without a session`);
  }
  return {
    ...openModel,
    link: openModel.session.link,
    recordValues: (values) => recordValues(openModel, values),
  };
}

/** Returns a getter that creates a feature's state once per open model. */
export function defineModelState<State>(
  createState: (openModel: OpenModel) => State,
): (openModel: OpenModel) => State {
  const states = new WeakMap<OpenModel, State>();
  return (openModel) => {
    const state = states.get(openModel) ?? createState(openModel);
    states.set(openModel, state);
    return state;
  };
}
