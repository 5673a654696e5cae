import type { KnownDevice } from '../domain/model';
import type { SqlExecutor } from './database';

export function listKnownDevices(database: SqlExecutor): Promise<KnownDevice[]> {
  return database.queryRows<KnownDevice>(
    'SELECT id, role, firmware_version AS firmwareVersion, model_id AS modelId FROM devices',
  );
}

export function saveKnownDevice(database: SqlExecutor, device: KnownDevice): Promise<void> {
  return database.executeStatement('INSERT OR REPLACE INTO devices VALUES (?, ?, ?, ?)', [
    device.id,
    device.role,
    device.firmwareVersion,
    device.modelId,
  ]);
}
