import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import type { ControllerStatus } from '../domain/hardware';
import { checkSetup, type SetupReport } from '../domain/setupCheck/checkSetup';
import type { SetupInput } from '../domain/setupCheck/setupRule';
import { getBenchHold } from './benchHold';
import { useSavedValues } from './edits';
import { defineModelState, getOperationContext, type OpenModel } from './openModel';
import { useOpenModel } from './useWorkspace';

interface SetupCheckState {
  /** Absent without a connection. */
  readonly status: ControllerStatus | undefined;
  readonly isReading: boolean;
  readonly readError: unknown;
}

export const getSetupCheckStore = defineModelState(({ session }) => {
  const store = createStore<SetupCheckState>(() => ({
    status: undefined,
    isReading: false,
    readError: null,
  }));
  if (!session) return store;

  const unsubscribe = session.link.subscribe('status', (status) => store.setState({ status }));
  session.store.subscribe((state, previous) => {
    const hasDropped =
      previous.connectionState === 'connected' && state.connectionState !== 'connected';
    if (hasDropped) store.setState({ status: undefined });
    if (session.isClosed) unsubscribe();
  });
  return store;
});

/** What is known about the model now, without its unsaved edits. */
export function getSetupInput(openModel: OpenModel): SetupInput {
  const { status } = getSetupCheckStore(openModel).getState();
  const { hasForeignOverride } = getBenchHold(openModel).store.getState();
  return createSetupInput(openModel, {
    values: openModel.valuesStore.getState().values,
    status,
    hasOverride: hasForeignOverride ?? undefined,
  });
}

function createSetupInput(
  { model }: OpenModel,
  { values, status, hasOverride }: Pick<SetupInput, 'values' | 'status' | 'hasOverride'>,
): SetupInput {
  const { apiVersion, bankCounts } = model;
  return { values, apiVersion, bankCounts, status, hasOverride: status && hasOverride };
}

/** Follows the values and the status, so it is current after every read and every save. */
export function useSetupReport(declaredServoTypes?: SetupInput['declaredServoTypes']): SetupReport {
  const openModel = useOpenModel();
  const values = useSavedValues();
  const status = useStore(getSetupCheckStore(openModel), (state) => state.status);
  const hasOverride = useStore(
    getBenchHold(openModel).store,
    (state) => state.hasForeignOverride ?? undefined,
  );
  return useMemo(() => {
    const input = createSetupInput(openModel, { values, status, hasOverride });
    return checkSetup({ ...input, declaredServoTypes });
  }, [openModel, values, status, hasOverride, declaredServoTypes]);
}

/** Reads the status and every bank again, so call it only on an action of the pilot. Never rejects. */
export async function refreshSetupCheck(openModel: OpenModel): Promise<void> {
  const store = getSetupCheckStore(openModel);
  if (store.getState().isReading) return;
  store.setState({ isReading: true, readError: null });
  try {
    const context = getOperationContext(openModel);
    const { values } = await context.link.readAllSettings({ priority: 'pilot' });
    await context.recordValues(values);
    store.setState({ isReading: false, status: await context.link.readStatus() });
  } catch (readError) {
    store.setState({ isReading: false, readError });
  }
}
