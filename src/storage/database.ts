export type SqlValue = string | number | Uint8Array | null;

export interface PageRange {
  readonly offset: number;
  readonly limit: number;
}

export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection, as an adapter provides it. */
export interface SqlConnection extends SqlExecutor {
  closeDatabase(): Promise<void>;
}

export interface Database extends SqlConnection {
  /** `task` must use only its `transaction` argument; other statements wait until it ends. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
