import { isEqual } from 'es-toolkit';
import type { DeviceRole } from '../domain/hardware';
import type { Model } from '../domain/model';
import type { Connection, ConnectStep } from '../link/fcLink';
import { LinkError } from '../link/linkError';
import type { StorageContext } from '../operations/operationContext';
import { registerModel } from '../operations/registerModel';
import type { Hardware } from '../services';
import { saveKnownDevice } from '../storage/deviceRepository';
import { createMemoryFileStore } from '../storage/memoryFileStore';
import { EMPTY_WORKSPACE, openStorage, type AppState } from './appState';
import { runConnectTasks } from './connectTasks';
import { createOpenModel, type OpenModel } from './openModel';
import { reloadSavedModels } from './savedModels';
import { Session } from './session';

/** `board` connects without the flight controller, for a firmware update. */
export type ConnectTarget =
  | { readonly kind: 'device' | 'board'; readonly deviceId: string }
  | { readonly kind: 'demo'; readonly role: DeviceRole };

export interface ConnectOptions {
  readonly onStep?: (step: ConnectStep) => void;
  readonly signal?: AbortSignal;
}

interface Endpoint {
  readonly kind: ConnectTarget['kind'];
  readonly hardware: Hardware;
  readonly deviceId: string;
  readonly storage: StorageContext;
}

async function resolveEndpoint(app: AppState, target: ConnectTarget): Promise<Endpoint> {
  if (target.kind !== 'demo') {
    return { ...target, hardware: app.services.hardware, storage: app.storage };
  }
  const demo = app.services.createDemo(target.role);
  const storage = await openStorage(app.services, 'memory', createMemoryFileStore());
  return { kind: 'demo', hardware: demo, deviceId: demo.deviceId, storage };
}

/** Connects and runs `prepare`. If that fails, the board is released again. */
async function connectEndpoint(
  { kind, hardware: { link }, deviceId }: Endpoint,
  prepare: (connection: Connection) => Promise<void>,
  onStep?: (step: ConnectStep) => void,
): Promise<Connection> {
  const connection =
    kind === 'board'
      ? { device: await link.connectBoard(deviceId), controller: null }
      : await link.connect(deviceId, onStep);
  try {
    await prepare(connection);
    return connection;
  } catch (error) {
    await link.disconnect();
    throw error;
  }
}

async function registerConnection(
  { storage, kind }: Endpoint,
  { device, controller }: Connection,
): Promise<Model | null> {
  const model =
    controller &&
    (await registerModel(storage, {
      identity: controller.identity,
      bankCounts: controller.status.bankCounts,
      deviceName: device.name,
      isDemo: kind === 'demo',
    }));
  if (kind !== 'board') {
    await saveKnownDevice(storage.database, { ...device, modelId: model?.id ?? null });
  }
  return model;
}

function assertSameController(openModel: OpenModel | null, { controller }: Connection): void {
  const expectedUid = openModel?.model.controllerUid;
  if (expectedUid !== undefined && controller?.identity.uid !== expectedUid) {
    throw new LinkError(
      'wrongController',
      `Expected controller uid=${expectedUid}, found uid=${controller?.identity.uid ?? 'none'}`,
    );
  }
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
  let session: Session | undefined;
  let openModel: OpenModel | null = null;

  async function prepareWorkspace(connection: Connection): Promise<void> {
    assertSameController(openModel, connection);
    const model = await registerConnection(endpoint, connection);
    await reloadSavedModels(app);
    if (!session && signal?.aborted) throw new LinkError('cancelled', 'Connect was cancelled');

    session ??= createSession(connection);
    if (model && !(openModel && hasSameLayout(openModel.model, model))) {
      openModel = await createOpenModel(endpoint.storage, model, session);
    }
    if (session.isClosed) throw new LinkError('cancelled', 'The session was closed');
    app.workspaceStore.setState({ session, openModel });
  }

  function createSession(connection: Connection): Session {
    const createdSession = new Session(
      {
        ...endpoint,
        isDemo: endpoint.kind === 'demo',
        clock: app.services.clock,
        foregroundStore: app.foregroundStore,
        openConnection: () => connectEndpoint(endpoint, prepareWorkspace),
      },
      connection,
    );
    createdSession.store.subscribe((state, previousState) => {
      if (state.connectionCount !== previousState.connectionCount) startConnectTasks();
    });
    return createdSession;
  }

  function startConnectTasks(): void {
    if (openModel) void runConnectTasks(openModel);
  }

  try {
    await connectEndpoint(endpoint, prepareWorkspace, onStep);
  } catch (error) {
    await session?.close();
    throw error;
  }
  startConnectTasks();
}

/** Opens a saved model read-only, without a connection. */
export async function openReview(app: AppState, model: Model): Promise<void> {
  await closeWorkspace(app);
  const openModel = await createOpenModel(app.storage, model, null);
  app.workspaceStore.setState({ session: null, openModel });
}

export async function closeWorkspace(app: AppState): Promise<void> {
  const { session } = app.workspaceStore.getState();
  app.workspaceStore.setState(EMPTY_WORKSPACE);
  await session?.close();
}
