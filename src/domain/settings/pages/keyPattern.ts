import type { SettingKey } from '../settingValues';

export interface TableKey {
  /** The key with `*` for its row: `servo.*.mid` or `telemetry_sensors[*]`. */
  readonly pattern: string;
  /** The row as the key spells it: `1` in `servo.1.mid`, `SC` in `mixer_input.SC.rate`. */
  readonly rowId: string;
}

const TABLE_CELL_KEY = /^(\w+)\.(\w+)\.(\w+)$/;
const ARRAY_ELEMENT_KEY = /^(\w+)\[(\d+)\]$/;

/** Returns undefined for a key that is neither a table cell nor an array element. */
export function parseTableKey(key: SettingKey): TableKey | undefined {
  const [, tableName, rowId, columnName] = TABLE_CELL_KEY.exec(key) ?? [];
  if (tableName && rowId && columnName) return { pattern: `${tableName}.*.${columnName}`, rowId };

  const [, arrayName, index] = ARRAY_ELEMENT_KEY.exec(key) ?? [];
  if (arrayName && index) return { pattern: `${arrayName}[*]`, rowId: index };

  return undefined;
}

/** Returns the pattern of a table cell or an array element, and any other key unchanged. */
export function getKeyPattern(key: SettingKey): string {
  return parseTableKey(key)?.pattern ?? key;
}
