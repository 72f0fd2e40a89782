import type { SqlConnection } from '@windlayer/platform';

/**
 * MIGRATIONS[n] upgrades schema version n to n + 1, in one transaction.
 * A released migration never changes: append a new one.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE session (
      row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
      id TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      stopped_at INTEGER,
      state TEXT NOT NULL CHECK (state IN ('idle', 'running', 'stopped', 'suspended')),
      target_lat REAL,
      target_lon REAL
    )`,
    `CREATE TABLE altitude_bin (
      altitude_ft INTEGER PRIMARY KEY,
      heading_deg REAL NOT NULL,
      speed_mps REAL NOT NULL,
      captured_at INTEGER NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL
    )`,
    `CREATE TABLE track_point (
      seq INTEGER PRIMARY KEY,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      altitude_m REAL NOT NULL,
      time INTEGER NOT NULL,
      speed_mps REAL,
      course_deg REAL
    )`,
    `CREATE TABLE track_summary (
      row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
      point_count INTEGER NOT NULL,
      distance_m REAL NOT NULL,
      first_altitude_m REAL NOT NULL,
      min_altitude_m REAL NOT NULL,
      max_altitude_m REAL NOT NULL,
      max_speed_mps REAL NOT NULL,
      last_time INTEGER NOT NULL,
      last_lat REAL NOT NULL,
      last_lon REAL NOT NULL
    )`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export function readSchemaVersion(connection: SqlConnection): number {
  const [row] = connection.execute<{ user_version: number }>({
    sql: 'PRAGMA user_version',
  });
  return row!.user_version;
}

export function migrateSchema(connection: SqlConnection): void {
  // A commit to the write-ahead log survives the death of the process without an fsync.
  connection.execute({ sql: 'PRAGMA journal_mode = WAL' });
  connection.execute({ sql: 'PRAGMA synchronous = NORMAL' });

  for (
    let version = readSchemaVersion(connection);
    version < SCHEMA_VERSION;
    version++
  ) {
    connection.executeTransaction(
      [...MIGRATIONS[version]!, `PRAGMA user_version = ${version + 1}`].map(
        (sql) => ({ sql }),
      ),
    );
  }
}
