import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { isApiVersionAtLeast } from '../../domain/apiVersion';
import type { Model } from '../../domain/model';
import type { SettingValues } from '../../domain/settings/settingValues';
import { checkSetup, type SetupReport } from '../../domain/setupCheck/checkSetup';
import type { SetupInput } from '../../domain/setupCheck/setupRule';
import { getBenchHold } from './benchHold';
import { useSavedValues } from '../edits/edits';
import { defineModelState, getOperationContext, type OpenModel } from '../openModel';
import { useOpenModel } from '../useWorkspace';

/** What only a connected controller can tell. */
type LiveFacts = Pick<
  SetupInput,
  'status' | 'transmitter' | 'hasOverride' | 'hasMotorOverride' | 'gyroRateHz'
>;

interface SetupCheckState {
  /** Empty without a connection. */
  readonly liveFacts: LiveFacts;
  readonly isReading: boolean;
  readonly readError: unknown;
}

export const getSetupCheckStore = defineModelState((openModel) => {
  const { session } = openModel;
  const store = createStore<SetupCheckState>(() => ({
    liveFacts: {},
    isReading: false,
    readError: null,
  }));
  if (!session) return store;

  session.subscribeToLink('status', (status) => {
    recordLiveFacts(openModel, { status });
  });
  getBenchHold(openModel).store.subscribe(({ hasForeignOverride }, previous) => {
    if (hasForeignOverride === previous.hasForeignOverride) return;
    recordLiveFacts(openModel, { hasOverride: hasForeignOverride });
  });
  session.store.subscribe(({ connectionState, device }, previous) => {
    if (device.transmitter !== previous.device.transmitter) {
      recordLiveFacts(openModel, { transmitter: device.transmitter });
    }
    const hasDropped = previous.connectionState === 'connected' && connectionState !== 'connected';
    if (hasDropped) store.setState({ liveFacts: {} });
  });
  return store;
});

/** Most polls repeat the status, and must not run the check again. */
export function recordLiveFacts(openModel: OpenModel, facts: LiveFacts): void {
  const store = getSetupCheckStore(openModel);
  const oldFacts = store.getState().liveFacts;
  const liveFacts = { ...oldFacts, ...facts };
  if (!isEqual(liveFacts, oldFacts)) store.setState({ liveFacts });
}

function createSetupInput(model: Model, values: SettingValues, liveFacts: LiveFacts): SetupInput {
  return { ...liveFacts, values, apiVersion: model.apiVersion, bankCounts: model.bankCounts };
}

/** What is known about the model now, without its unsaved edits. */
export function getSetupInput(openModel: OpenModel): SetupInput {
  const { liveFacts } = getSetupCheckStore(openModel).getState();
  return createSetupInput(openModel.model, openModel.valuesStore.getState().values, liveFacts);
}

/** Follows the values and the status, so it is current after every read and every save. */
export function useSetupReport(): SetupReport {
  const openModel = useOpenModel();
  const { model } = openModel;
  const values = useSavedValues();
  const liveFacts = useStore(getSetupCheckStore(openModel), (state) => state.liveFacts);
  return useMemo(
    () => checkSetup(createSetupInput(model, values, liveFacts)),
    [model, values, liveFacts],
  );
}

/** A connect task. The settings come from the automatic backup's read. */
export async function readLiveFacts(openModel: OpenModel): Promise<void> {
  const { link } = getOperationContext(openModel);
  // From 12.9 a motor override expires by itself.
  if (!isApiVersionAtLeast(openModel.model.apiVersion, '12.9')) {
    recordLiveFacts(openModel, { hasMotorOverride: await link.overrides.detectMotorOverride() });
  }
  const gyroRateHz = await link.controller.readGyroRateHz('background');
  recordLiveFacts(openModel, { gyroRateHz });
}

/** Reads every bank again, so call it only on an action of the pilot. Never rejects. */
export async function refreshSetupCheck(openModel: OpenModel): Promise<void> {
  const store = getSetupCheckStore(openModel);
  if (store.getState().isReading) return;
  store.setState({ isReading: true, readError: null });
  try {
    const context = getOperationContext(openModel);
    const { values } = await context.link.readAllSettings({ priority: 'pilot' });
    await context.recordValues(values);
    recordLiveFacts(openModel, { status: await context.link.readStatus() });
    await readLiveFacts(openModel);
    store.setState({ isReading: false });
  } catch (readError) {
    store.setState({ isReading: false, readError });
  }
}
