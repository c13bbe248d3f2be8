export type SqlValue = string | number | null;

/** Runs one parameterised statement at a time. Values are always bound, never interpolated. */
export interface SqlExecutor {
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
