import { getNumber, type SettingKey, type SettingValues } from '../settings/settingValues';

type TableRow<Column extends string> = Readonly<Record<Column, number>>;

/** Accessors for a table of settings with keys such as `aux.3.mode_id`. */
export function defineSettingTable<Column extends string>(
  tableName: string,
  emptyRow: TableRow<Column>,
) {
  const columns = Object.keys(emptyRow) as Column[];
  const getKey = (index: number, column: Column): SettingKey => `${tableName}.${index}.${column}`;

  /** Returns undefined unless every column has been read. */
  function getRow(values: SettingValues, index: number): TableRow<Column> | undefined {
    const row: Record<Column, number> = { ...emptyRow };
    for (const column of columns) {
      const value = getNumber(values, getKey(index, column));
      if (value === undefined) return undefined;
      row[column] = value;
    }
    return row;
  }

  return {
    emptyRow,
    getKey,
    getRow,
    listKeys: (index: number) => columns.map((column) => getKey(index, column)),
    createValues: (index: number, cells: Partial<TableRow<Column>>): SettingValues =>
      Object.fromEntries(
        columns.flatMap((column) => {
          const value = cells[column];
          return value === undefined ? [] : [[getKey(index, column), value]];
        }),
      ),
  };
}
