import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
} from '@windlayer/platform';
import Database from 'better-sqlite3';

const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function createConnection(database: Database.Database): SqlConnection {
  const preparedStatements = new Map<string, Database.Statement>();

  function execute<Row>({ sql, params = [] }: SqlStatement): Row[] {
    const statement = preparedStatements.get(sql) ?? database.prepare(sql);
    preparedStatements.set(sql, statement);
    if (statement.reader) return statement.all(params) as Row[];
    statement.run(params);
    return [];
  }

  return {
    execute,
    executeTransaction: database.transaction((statements: SqlStatement[]) => {
      for (const statement of statements) execute(statement);
    }),
    close: () => void database.close(),
  };
}

/** Native SQLite on files in `directory`. Node only. */
export class BetterSqliteDriver implements SqlDriver {
  /** Every connection that was opened, oldest first. */
  readonly connections: SqlConnection[] = [];

  constructor(private readonly directory: string) {}

  openDatabase(fileName: string): SqlConnection {
    const connection = createConnection(
      new Database(join(this.directory, fileName)),
    );
    this.connections.push(connection);
    return connection;
  }

  async renameDatabase(fileName: string, newFileName: string): Promise<void> {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const path = join(this.directory, fileName + suffix);
      if (existsSync(path)) {
        await rename(path, join(this.directory, newFileName + suffix));
      }
    }
  }

  closeConnections(): void {
    for (const connection of this.connections.splice(0)) connection.close();
  }
}
