export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

export interface DatabaseService {
  open(): Promise<SqlConnection>;
}
