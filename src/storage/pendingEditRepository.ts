import type { PendingEdit } from '../domain/settings/pendingEdit';
import { formatAddressId, parseAddressId } from '../domain/settings/settingValues';
import type { Database, SqlExecutor } from './database';

type PendingEditRow = Omit<PendingEdit, 'key' | 'bank'> & { addressId: string };

/** An edit that was being written when the app stopped loads as dirty: its result is unknown. */
export async function loadPendingEdits(
  database: SqlExecutor,
  modelId: string,
): Promise<PendingEdit[]> {
  const rows = await database.queryRows<PendingEditRow>(
    `SELECT address_id AS addressId, old_value AS oldValue, new_value AS newValue,
       iif(state = 'writing', 'dirty', state) AS state, actual_value AS actualValue
     FROM pending_edits WHERE model_id = ? ORDER BY rowid`,
    [modelId],
  );
  return rows.map(({ addressId, ...columns }) => ({ ...parseAddressId(addressId), ...columns }));
}

export function deletePendingEdits(database: SqlExecutor, modelId: string): Promise<void> {
  return database.executeStatement('DELETE FROM pending_edits WHERE model_id = ?', [modelId]);
}

export function replacePendingEdits(
  database: Database,
  modelId: string,
  edits: readonly PendingEdit[],
): Promise<void> {
  const rows = edits.map((edit) => ({ ...edit, addressId: formatAddressId(edit) }));
  return database.runTransaction(async (transaction) => {
    await deletePendingEdits(transaction, modelId);
    await transaction.executeStatement(
      `INSERT INTO pending_edits
       SELECT ?, value ->> 'addressId', value ->> 'oldValue', value ->> 'newValue',
         value ->> 'state', value ->> 'actualValue'
       FROM json_each(?)`,
      [modelId, JSON.stringify(rows)],
    );
  });
}
