import { maxBy } from 'es-toolkit';
import type { SettingKey } from '../settings/settingValues';
import { splitWords } from './words';

export interface SearchRow {
  readonly key: SettingKey;
  /** The words of the row's name or number, such as `uart` and `3`. */
  readonly nameWords: readonly string[];
}

/** Returns the row of a table column that `query` spells, by its key or by its name. */
export function selectRow(rows: readonly SearchRow[], query: string): SearchRow | undefined {
  const typedKey = query.trim().toLowerCase();
  const queryWords = splitWords(query);
  const namedRows = rows.filter(({ nameWords }) =>
    nameWords.every((word) => queryWords.includes(word)),
  );
  return (
    rows.find(({ key }) => key.toLowerCase() === typedKey) ??
    maxBy(namedRows, ({ nameWords }) => nameWords.length)
  );
}
