import type { DeviceRole } from '../../domain/hardware';
import type { Model } from '../../domain/model';
import type { Connection, ConnectStep } from '../../link/fcLink';
import { addDemoModel } from '../../operations/backup/addDemoModel';
import type { StorageContext } from '../../operations/operationContext';
import { registerModel } from '../../operations/registerModel';
import type { Hardware } from '../../services';
import { saveKnownDevice } from '../../storage/deviceRepository';
import { createMemoryFileStore } from '../../storage/memoryFileStore';
import { openStorage, type AppState } from '../appState';

/** `board` connects without the flight controller, for a firmware update. */
export type ConnectTarget =
  | { readonly kind: 'device' | 'board'; readonly deviceId: string }
  | { readonly kind: 'demo'; readonly role: DeviceRole };

/** A board, and the storage that its model lives in. */
export interface Endpoint {
  readonly kind: ConnectTarget['kind'];
  readonly hardware: Hardware;
  readonly deviceId: string;
  readonly storage: StorageContext;
}

export async function resolveEndpoint(app: AppState, target: ConnectTarget): Promise<Endpoint> {
  if (target.kind !== 'demo') {
    return { ...target, hardware: app.services.hardware, storage: app.storage };
  }
  const demo = app.services.createDemo(target.role);
  const storage = await openStorage(app.services, 'memory', createMemoryFileStore());
  await addDemoModel(storage, demo.createOtherBackup());
  return { kind: 'demo', hardware: demo, deviceId: demo.deviceId, storage };
}

export async function connectEndpoint(
  { kind, hardware: { link }, deviceId }: Endpoint,
  onStep?: (step: ConnectStep) => void,
): Promise<Connection> {
  if (kind === 'board') return { device: await link.connectBoard(deviceId), controller: null };
  return link.connect(deviceId, onStep);
}

/** Disconnects, after any connect that is under way, and frees a demo's storage. */
export async function closeEndpoint({ kind, hardware, storage }: Endpoint): Promise<void> {
  await hardware.link.disconnect();
  if (kind === 'demo') await storage.database.closeDatabase();
}

/** Remembers the board, and returns the model of its controller if it has one. */
export async function registerConnection(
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
