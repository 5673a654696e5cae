import { isEqual, once } from 'es-toolkit';
import type { Model } from '../../domain/model';
import type { Connection, ConnectStep } from '../../link/fcLink';
import { LinkError } from '../../link/linkError';
import { archiveEditsOfOtherVersion } from '../../operations/archiveEdits';
import { EMPTY_WORKSPACE, type AppState } from '../appState';
import { getBenchHold } from '../controller/benchHold';
import { runConnectTasks } from './connectTasks';
import {
  closeEndpoint,
  connectEndpoint,
  registerConnection,
  resolveEndpoint,
  type ConnectTarget,
  type Endpoint,
} from './endpoint';
import { createOpenModel, type OpenModel } from '../openModel';
import { recoverModel, reloadSafetyWarnings } from './recovery';
import { reloadSavedModels } from '../phone/savedModels';
import { Session } from './session';
import { recordLiveFacts } from '../controller/setupCheck';

interface ConnectOptions {
  readonly onStep?: (step: ConnectStep) => void;
  readonly signal?: AbortSignal;
}

/** The latest call of `connectWorkspace` in each app. */
const connectAttempts = new WeakMap<AppState, AbortController>();

function hasSameLayout(first: Model, second: Model): boolean {
  return first.apiVersion === second.apiVersion && isEqual(first.bankCounts, second.bankCounts);
}

function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new LinkError('cancelled', 'The connection was cancelled');
}

/** `prepareModel` must succeed with the first connection before the session is shown. */
function createSession(app: AppState, endpoint: Endpoint, firstConnection: Connection) {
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
    const { controller } = connection;
    const hasArchivedEdits =
      controller && (await archiveEditsOfOtherVersion(endpoint.storage, controller.identity));
    const model = await registerConnection(endpoint, connection);
    await reloadSavedModels(app);
    if (!model || !controller) return;
    if (!openModel || !hasSameLayout(openModel.model, model)) {
      openModel = await createOpenModel(endpoint.storage, model, session);
    }
    if (hasArchivedEdits) openModel.store.setState({ hasArchivedEdits });
    const { status, overrides } = controller;
    recordLiveFacts(openModel, { status, transmitter: connection.device.transmitter });
    await recoverModel(openModel);
    const hasOverride = await getBenchHold(openModel).inspectOverrides(overrides);
    recordLiveFacts(openModel, { hasOverride });
  }

  function startConnectTasks(): void {
    if (openModel) void runConnectTasks(openModel);
  }

  function showSession(): void {
    app.workspaceStore.setState({ session, openModel });
    startConnectTasks();
  }

  return { session, prepareModel, showSession };
}

/**
 * The link runs connects and disconnects in order. An abort therefore disconnects at once: any
 * later, the disconnect could end the connection of the attempt that replaces this one.
 */
async function openEndpoint(
  app: AppState,
  endpoint: Endpoint,
  { onStep, signal }: ConnectOptions & { readonly signal: AbortSignal },
): Promise<void> {
  let session: Session | undefined;
  const closeOnce = once(() => session?.closeSession() ?? closeEndpoint(endpoint));
  const handleAbort = () => void closeOnce();
  signal.addEventListener('abort', handleAbort);
  try {
    const connection = await connectEndpoint(endpoint, onStep);
    assertNotCancelled(signal);
    const opening = createSession(app, endpoint, connection);
    session = opening.session;
    await opening.prepareModel(connection);
    assertNotCancelled(signal);
    opening.showSession();
  } catch (error) {
    await closeOnce();
    assertNotCancelled(signal);
    throw error;
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}

/** Connects to a board or starts a demo, and makes it the workspace. */
export async function connectWorkspace(
  app: AppState,
  target: ConnectTarget,
  { onStep, signal }: ConnectOptions = {},
): Promise<void> {
  const closing = closeWorkspace(app);
  const attempt = new AbortController();
  connectAttempts.set(app, attempt);
  signal?.addEventListener('abort', () => attempt.abort());
  if (signal?.aborted) attempt.abort();

  await closing;
  const endpoint = await resolveEndpoint(app, target);
  if (attempt.signal.aborted && endpoint.kind === 'demo') await closeEndpoint(endpoint);
  assertNotCancelled(attempt.signal);
  await openEndpoint(app, endpoint, { onStep, signal: attempt.signal });
}

/** Opens a saved model read-only, without a connection. */
export async function openReview(app: AppState, model: Model): Promise<void> {
  await closeWorkspace(app);
  const openModel = await createOpenModel(app.storage, model, null);
  await reloadSafetyWarnings(openModel);
  app.workspaceStore.setState({ session: null, openModel });
}

/** Also cancels a connect that is under way. */
export async function closeWorkspace(app: AppState): Promise<void> {
  connectAttempts.get(app)?.abort();
  const { session } = app.workspaceStore.getState();
  app.workspaceStore.setState(EMPTY_WORKSPACE);
  if (!session) return;
  await session.closeSession();
  // The front screen has already read the models' warnings, which closing can have resolved.
  await reloadSavedModels(app);
}
