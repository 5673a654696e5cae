import { waitForDuration } from '../../src/domain/clock';
import {
  listRequiredAddresses,
  planPreparedChanges,
} from '../../src/domain/prepare/preparedChange';
import { formatAddressId } from '../../src/domain/settings/settingValues';
import { refreshValues } from '../../src/state/controller/refreshValues';
import { setEdits } from '../../src/state/edits/edits';
import { discardVerifiedChanges, startPreparing } from '../../src/state/edits/prepareChanges';
import { runSaveFlow } from '../../src/state/edits/saveFlow';
import { openReview } from '../../src/state/session/workspace';
import { runWrite } from './pilotActions';
import { getMonitors, type PilotContext } from './pilotContext';
import { connectModel, disconnectModel } from './sessionActions';

async function prepareEdits(context: PilotContext, edits): Promise<void> {
  const { environment, app } = context;
  const { expectedPreparedValues } = getMonitors(context).storage;
  await disconnectModel(environment);
  await openReview(app, context.openModel.model);
  startPreparing(app);

  const { openModel } = app.workspaceStore.getState();
  for (const edit of edits) expectedPreparedValues.delete(formatAddressId(edit));
  setEdits(openModel, edits);
  // A change counts once the phone has had a moment to store it.
  await waitForDuration(openModel.clock, 1);
  const { changes, storageError } = openModel.preparedStore.getState();
  if (storageError) return;
  for (const change of changes)
    expectedPreparedValues.set(formatAddressId(change), change.newValue);
}

async function writePreparedChanges(context: PilotContext): Promise<void> {
  const { openModel } = context;
  const { apiVersion } = openModel.model;
  const preparedChanges = openModel.preparedStore.getState().changes;
  if (!(await refreshValues(openModel, listRequiredAddresses(preparedChanges, apiVersion)))) return;

  const { values } = openModel.valuesStore.getState();
  const { writableChanges } = planPreparedChanges(preparedChanges, values, apiVersion);
  const changes = writableChanges.map(({ change }) => change);
  await runWrite(context, changes, true, async () => {
    const request = { changes, source: 'prepared', shouldRestart: true } as const;
    const result = await runSaveFlow(openModel, request, () => undefined);
    if (result) discardVerifiedChanges(openModel, result);
    return result;
  });
}

/** The pilot edits without a connection, connects again, and writes what is prepared. */
export async function prepareAndWrite(context: PilotContext, { edits }): Promise<void> {
  const { environment } = context;
  await prepareEdits(context, edits);
  await connectModel(environment);
  const { openModel } = environment;
  if (openModel) await writePreparedChanges({ ...context, openModel });
}
