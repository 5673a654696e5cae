import type { SqlConnection } from '../../src/storage/database';
import { openSqlJsConnection } from './sqlJsConnection';

/** `query` is the preview's query string; `?database=PATH` starts from a copy of that SQLite file. */
export async function openPreviewDatabase(
  location: 'disk' | 'memory',
  query: string,
): Promise<SqlConnection> {
  const filePath = new URLSearchParams(query).get('database');
  if (filePath === null || location === 'memory') return openSqlJsConnection();

  const response = await fetch(filePath);
  return openSqlJsConnection(new Uint8Array(await response.arrayBuffer()));
}
