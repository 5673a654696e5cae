import type { Model } from '../domain/model';
import type { SqlExecutor } from './database';

interface ModelRow extends Omit<Model, 'bankCounts' | 'isDemo'> {
  pidBankCount: number;
  rateBankCount: number;
  isDemo: number;
}

const SELECT_MODELS = `
  SELECT id, controller_uid AS controllerUid, name, firmware_version AS firmwareVersion,
    api_version AS apiVersion, pid_bank_count AS pidBankCount, rate_bank_count AS rateBankCount,
    last_connected_ms AS lastConnectedMs, is_demo AS isDemo
  FROM models`;

function parseModelRow({ pidBankCount, rateBankCount, isDemo, ...columns }: ModelRow): Model {
  return { ...columns, bankCounts: { pid: pidBankCount, rate: rateBankCount }, isDemo: isDemo > 0 };
}

/** The most recently connected model comes first. */
export async function listModels(database: SqlExecutor): Promise<Model[]> {
  const rows = await database.queryRows<ModelRow>(
    `${SELECT_MODELS} ORDER BY last_connected_ms DESC`,
  );
  return rows.map(parseModelRow);
}

export async function findModelByControllerUid(
  database: SqlExecutor,
  controllerUid: string,
): Promise<Model | undefined> {
  const [row] = await database.queryRows<ModelRow>(`${SELECT_MODELS} WHERE controller_uid = ?`, [
    controllerUid,
  ]);
  return row && parseModelRow(row);
}

export function saveModel(database: SqlExecutor, model: Model): Promise<void> {
  return database.executeStatement(
    `INSERT INTO models VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, firmware_version = excluded.firmware_version,
       api_version = excluded.api_version, pid_bank_count = excluded.pid_bank_count,
       rate_bank_count = excluded.rate_bank_count, last_connected_ms = excluded.last_connected_ms`,
    [
      model.id,
      model.controllerUid,
      model.name,
      model.firmwareVersion,
      model.apiVersion,
      model.bankCounts.pid,
      model.bankCounts.rate,
      model.lastConnectedMs,
      Number(model.isDemo),
    ],
  );
}

export function updateModelName(
  database: SqlExecutor,
  modelId: string,
  name: string,
): Promise<void> {
  return database.executeStatement('UPDATE models SET name = ? WHERE id = ?', [name, modelId]);
}

/** Every table that refers to the model cascades. */
export function deleteModelRows(database: SqlExecutor, modelId: string): Promise<void> {
  return database.executeStatement('DELETE FROM models WHERE id = ?', [modelId]);
}
