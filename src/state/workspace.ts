import { isEqual } from 'es-toolkit';
import type { Model } from '../domain/model';
import type { Connection, ConnectStep } from '../link/fcLink';
import { LinkError } from '../link/linkError';
import { EMPTY_WORKSPACE, type AppState } from './appState';
import { getBenchHold } from './benchHold';
import { runConnectTasks } from './connectTasks';
import {
  connectEndpoint,
  registerConnection,
  resolveEndpoint,
  type ConnectTarget,
} from './endpoint';
import { createOpenModel, type OpenModel } from './openModel';
import { recoverModel, reloadSafetyWarnings } from './recovery';
import { reloadSavedModels } from './savedModels';
import { Session } from './session';
import { recordLiveFacts } from './setupCheck';

interface ConnectOptions {
  readonly onStep?: (step: ConnectStep) => void;
  readonly signal?: AbortSignal;
}

function hasSameLayout(first: Model, second: Model): boolean {
  return first.apiVersion === second.apiVersion && isEqual(first.bankCounts, second.bankCounts);
}

/** Connects to a board or starts a demo, and makes it the workspace. */
export async function connectWorkspace(
  app: AppState,
  target: ConnectTarget,
  { onStep, signal }: ConnectOptions = {},
): Promise<void> {
  await closeWorkspace(app);
  const endpoint = await resolveEndpoint(app, target);
  const firstConnection = await connectEndpoint(endpoint, onStep);
  let openModel: OpenModel | null = null;

  const session: Session = new Session(firstConnection, {
    endpoint,
    foregroundStore: app.foregroundStore,
    prepareConnection: async (connection) => {
      await prepareModel(connection);
      if (!session.isClosed) app.workspaceStore.setState({ session, openModel });
    },
    onReconnected: startConnectTasks,
    onSafetyWarnings: (safetyWarnings) => openModel?.store.setState({ safetyWarnings }),
  });

  async function prepareModel(connection: Connection): Promise<void> {
    const model = await registerConnection(endpoint, connection);
    await reloadSavedModels(app);
    if (!model || !connection.controller) return;
    if (!openModel || !hasSameLayout(openModel.model, model)) {
      openModel = await createOpenModel(endpoint.storage, model, session);
    }
    const { status, overrides } = connection.controller;
    recordLiveFacts(openModel, { status, transmitter: connection.device.transmitter });
    await recoverModel(openModel);
    const hasOverride = await getBenchHold(openModel).inspectOverrides(overrides);
    recordLiveFacts(openModel, { hasOverride });
  }

  function startConnectTasks(): void {
    if (openModel) void runConnectTasks(openModel);
  }

  try {
    await prepareModel(firstConnection);
    if (signal?.aborted) throw new LinkError('cancelled', 'The connection was cancelled');
  } catch (error) {
    await session.close();
    throw error;
  }
  app.workspaceStore.setState({ session, openModel });
  startConnectTasks();
}

/** Opens a saved model read-only, without a connection. */
export async function openReview(app: AppState, model: Model): Promise<void> {
  await closeWorkspace(app);
  const openModel = await createOpenModel(app.storage, model, null);
  await reloadSafetyWarnings(openModel);
  app.workspaceStore.setState({ session: null, openModel });
}

export async function closeWorkspace(app: AppState): Promise<void> {
  const { session } = app.workspaceStore.getState();
  app.workspaceStore.setState(EMPTY_WORKSPACE);
  await session?.close();
}
