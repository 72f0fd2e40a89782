export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Exactly one statement. */
  sql: string;
  params?: SqlValue[];
}

/** Synchronous, so that no timer or queue stands between a fix and its commit. */
export interface SqlConnection {
  execute<Row>(statement: SqlStatement): Row[];
  /** Commits all of `statements`, or throws and commits none. The list is not empty. */
  executeTransaction(statements: SqlStatement[]): void;
  close(): void;
}

export interface SqlDriver {
  /** Creates the database if it does not exist. */
  openDatabase(fileName: string): SqlConnection;
  /** Renames a closed database together with its write-ahead log. */
  renameDatabase(fileName: string, newFileName: string): Promise<void>;
}
