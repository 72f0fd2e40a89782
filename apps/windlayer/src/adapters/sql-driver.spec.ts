import Database from 'better-sqlite3';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let mockDirectory;
/** nitro-sqlite's process-wide connection map, which outlives the JavaScript runtime. */
const connections = new Map();

function runStatement(name, query, params = []) {
  const statement = connections.get(name).prepare(query);
  if (statement.reader) {
    return statement.all(params);
  }
  statement.run(params);
  return [];
}

/** Follows operations.cpp and sqliteExecuteBatch.cpp, on a real SQLite. */
const mockNativeSqlite = {
  init() {},
  open(name) {
    if (connections.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    connections.set(name, new Database(join(mockDirectory, name)));
  },
  close(name) {
    if (!connections.has(name)) {
      throw new Error(`${name} is not open`);
    }
    connections.get(name).close();
    connections.delete(name);
  },
  execute: (name, query, params) => ({
    results: runStatement(name, query, params),
  }),
  executeBatch(name, commands) {
    connections.get(name).transaction(() => {
      for (const { query, params } of commands) {
        // The C++ variant tries "list of parameter sets" first, which [] matches.
        const parameterSets = params?.every(Array.isArray) ? params : [params];
        parameterSets.forEach((values) => runStatement(name, query, values));
      }
    })();
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, promises } = jest.requireActual('node:fs');
  return {
    DocumentDirectoryPath: mockDirectory,
    exists: async (path) => existsSync(path),
    moveFile: promises.rename,
  };
});

/** Starts a new JavaScript runtime, as a launch or a reload does. */
function loadDriver() {
  jest.resetModules();
  return jest.requireActual('./sql-driver').sqlDriver;
}

function createDatabase() {
  const connection = loadDriver().openDatabase('flight.db');
  connection.execute({
    sql: 'CREATE TABLE bins (altitude INTEGER PRIMARY KEY)',
  });
  return connection;
}

const INSERT_BIN = { sql: 'INSERT INTO bins VALUES (?)', params: [1000] };
const SELECT_BINS = { sql: 'SELECT altitude FROM bins' };

beforeEach(() => {
  mockDirectory = mkdtempSync(join(tmpdir(), 'windlayer-'));
});
afterEach(() => {
  connections.forEach((_, name) => mockNativeSqlite.close(name));
  rmSync(mockDirectory, { recursive: true });
});

it('returns the rows that a transaction wrote', () => {
  const connection = createDatabase();
  connection.executeTransaction([INSERT_BIN]);
  expect(connection.execute(SELECT_BINS)).toEqual([{ altitude: 1000 }]);
});

it('runs a statement with an empty parameter list in a transaction', () => {
  const connection = createDatabase();
  connection.executeTransaction([
    INSERT_BIN,
    { sql: 'DELETE FROM bins', params: [] },
  ]);
  expect(connection.execute(SELECT_BINS)).toEqual([]);
});

it('commits nothing when a statement of a transaction fails', () => {
  const connection = createDatabase();
  expect(() =>
    connection.executeTransaction([INSERT_BIN, INSERT_BIN]),
  ).toThrow();
  expect(connection.execute(SELECT_BINS)).toEqual([]);
});

it('reads back a schema version that a transaction set', () => {
  const connection = createDatabase();
  connection.executeTransaction([{ sql: 'PRAGMA user_version = 3' }]);
  expect(connection.execute({ sql: 'PRAGMA user_version' })).toEqual([
    { user_version: 3 },
  ]);
});

it('opens a database that was still open before a JavaScript reload', () => {
  createDatabase().executeTransaction([INSERT_BIN]);
  const connection = loadDriver().openDatabase('flight.db');
  expect(connection.execute(SELECT_BINS)).toEqual([{ altitude: 1000 }]);
});

it('renames a database together with its write-ahead log', async () => {
  for (const fileName of ['flight.db', 'flight.db-wal', 'flight.db-shm']) {
    writeFileSync(join(mockDirectory, fileName), 'unreadable');
  }
  await loadDriver().renameDatabase('flight.db', 'kept.db');
  expect(readdirSync(mockDirectory).sort()).toEqual([
    'kept.db',
    'kept.db-shm',
    'kept.db-wal',
  ]);
});
