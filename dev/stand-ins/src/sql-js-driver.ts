import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
} from '@windlayer/platform';
import type { Database, SqlJsStatic } from 'sql.js';

function executeStatement<Row>(
  database: Database,
  { sql, params }: SqlStatement,
): Row[] {
  const statement = database.prepare(sql, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. Databases outlive their connections, as files do. */
export class SqlJsDriver implements SqlDriver {
  /** Runs before each statement of a transaction. It may throw to simulate a failure. */
  onBeforeWrite: (statement: SqlStatement) => void = () => undefined;
  private readonly databases = new Map<string, Database>();

  constructor(private readonly sqlJs: SqlJsStatic) {}

  openDatabase(fileName: string): SqlConnection {
    const database = this.databases.get(fileName) ?? new this.sqlJs.Database();
    this.databases.set(fileName, database);
    return {
      execute: (statement) => executeStatement(database, statement),
      executeTransaction: (statements) =>
        this.executeTransaction(database, statements),
      close: () => undefined,
    };
  }

  async renameDatabase(fileName: string, newFileName: string): Promise<void> {
    this.databases.set(newFileName, this.databases.get(fileName)!);
    this.databases.delete(fileName);
  }

  setDiskFull(isDiskFull: boolean): void {
    this.onBeforeWrite = () => {
      if (isDiskFull) throw new Error('database or disk is full');
    };
  }

  importFile(fileName: string, bytes: Uint8Array): void {
    this.databases.set(fileName, new this.sqlJs.Database(bytes));
  }

  /** File name -> content. */
  exportFiles(): Map<string, Uint8Array> {
    return new Map(
      [...this.databases].map(([fileName, database]) => [
        fileName,
        database.export(),
      ]),
    );
  }

  private executeTransaction(
    database: Database,
    statements: SqlStatement[],
  ): void {
    database.run('BEGIN');
    try {
      for (const statement of statements) {
        this.onBeforeWrite(statement);
        executeStatement(database, statement);
      }
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }
}
