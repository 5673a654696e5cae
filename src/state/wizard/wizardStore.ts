import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import type { ControllerStatus } from '../../domain/hardware';
import { adjustmentTable } from '../../domain/radio/adjustments';
import { listBankSwitchSlots } from '../../domain/radio/bankSwitch';
import { INITIAL_PROGRESS, type WizardProgress } from '../../domain/wizard/progress';
import type { WizardContext } from '../../domain/wizard/wizardContext';
import { findWizardProgress, saveWizardProgress } from '../../storage/wizardProgressRepository';
import { defineModelState, getOperationContext, type OpenModel } from '../openModel';
import { readPidLoopRateHz } from '../controller/pidLoopRate';
import { refreshValues } from '../controller/refreshValues';

interface WizardState {
  /** Null until it has been loaded. */
  readonly progress: WizardProgress | null;
  /** Null until the controller has been read. It stays through a drop. */
  readonly controller: { readonly status: ControllerStatus; readonly pidLoopRateHz: number } | null;
  /** True while a question is being saved or completed. */
  readonly isBusy: boolean;
}

/** One key of each global message that a question depends on. */
const CONTEXT_KEYS = [
  ...['name', 'align_board_roll', 'swash_type', 'mixer_input.SC.rate'],
  ...['servo.1.mid', 'servo.2.mid', 'servo.3.mid', 'servo.4.mid'],
  ...['feature.RX_SERIAL', 'serial.20.function_mask', 'esc_sensor_protocol', 'serialrx_provider'],
  ...['map.A', 'rc_center', 'aux.0.mode_id', 'aux.0.logic', 'adjfunc.0.function', 'blackbox_mode'],
];

export const getWizardStore = defineModelState(() =>
  createStore<WizardState>(() => ({ progress: null, controller: null, isBusy: false })),
);

const getStorageMutex = defineModelState(() => new Mutex());

export async function loadProgress(openModel: OpenModel): Promise<void> {
  const stored = await findWizardProgress(openModel.database, openModel.model.id);
  getWizardStore(openModel).setState(({ progress }) => ({
    progress: progress ?? stored ?? INITIAL_PROGRESS,
  }));
}

export async function readController(openModel: OpenModel): Promise<void> {
  const { link } = getOperationContext(openModel);
  const readKeys = (keys: readonly string[]) =>
    refreshValues(
      openModel,
      keys.map((key) => ({ key, bank: null })),
    );

  await readKeys(CONTEXT_KEYS);
  const bankSlots = listBankSwitchSlots(openModel.valuesStore.getState().values);
  await readKeys(bankSlots.flatMap(adjustmentTable.listKeys));
  const pidLoopRateHz = await readPidLoopRateHz(openModel);
  const status = await link.readStatus();
  getWizardStore(openModel).setState({ controller: { status, pidLoopRateHz } });
}

export function getProgress(openModel: OpenModel): WizardProgress {
  const { progress } = getWizardStore(openModel).getState();
  if (!progress) throw new Error(`The progress of model id=${openModel.model.id} is not loaded`);
  return progress;
}

/** Shows the change at once, and resolves when it is stored. */
export function updateProgress(openModel: OpenModel, changes: Partial<WizardProgress>) {
  getWizardStore(openModel).setState({ progress: { ...getProgress(openModel), ...changes } });
  return getStorageMutex(openModel).runExclusive(() =>
    saveWizardProgress(openModel.database, openModel.model.id, getProgress(openModel)),
  );
}

export function getWizardContext(openModel: OpenModel): WizardContext {
  const { controller } = getWizardStore(openModel).getState();
  const { model, session, valuesStore } = openModel;
  if (!controller || !session) throw new Error(`Model id=${model.id} has not been read`);
  return {
    ...controller,
    answers: getProgress(openModel).answers,
    values: valuesStore.getState().values,
    apiVersion: model.apiVersion,
    role: session.store.getState().device.role,
  };
}
