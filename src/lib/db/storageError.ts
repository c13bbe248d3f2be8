import type { SqlConnection, SqlValue } from './connection';

/** A failure of SQLite itself, as opposed to one of the code that calls it. The texts are SQLite's own messages. */
export class StorageError extends Error {
  readonly isDiskFull: boolean;
  /** Only the statement failed, and its transaction is still open. */
  readonly isConstraintViolation: boolean;

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause), { cause });
    this.name = 'StorageError';
    this.isDiskFull = this.message.includes('database or disk is full');
    this.isConstraintViolation = this.message.includes('constraint failed');
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** Opens a connection whose every failure is a `StorageError`. */
export async function openWithStorageErrors(openConnection: () => Promise<SqlConnection>): Promise<SqlConnection> {
  const connection = await openConnection().catch(throwStorageError);
  return {
    run: (sql, parameters) => connection.run(sql, parameters).catch(throwStorageError),
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      connection.query<Row>(sql, parameters).catch(throwStorageError),
    runScript: (sql) => connection.runScript(sql).catch(throwStorageError),
    close: () => connection.close().catch(throwStorageError),
  };
}
