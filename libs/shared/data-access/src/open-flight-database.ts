import type { SqlConnection, SqlDriver } from '@windlayer/platform';
import { FlightRepository, type StoredFlight } from './flight-repository';
import { migrateSchema, readSchemaVersion, SCHEMA_VERSION } from './schema';

export const DATABASE_FILE_NAME = 'flight.db';

/** SQLite's messages for a full, busy or inaccessible device. The file itself is intact. */
const TRANSIENT_ERROR_PATTERN =
  /disk is full|disk I\/O error|is locked|locking protocol|unable to open|readonly database|permission denied|out of memory/i;

export type DatabaseProblem = 'databaseUnreadable' | 'databaseNewer';

export interface FlightDatabase {
  repository: FlightRepository;
  flight: StoredFlight;
  problem: DatabaseProblem | null;
}

/** Renames the closed database `fileName`, and opens an empty one under that name. */
async function replaceDatabase(
  driver: SqlDriver,
  fileName: string,
  now: number,
): Promise<SqlConnection> {
  await driver.renameDatabase(fileName, `unreadable-${now}-${fileName}`);
  return driver.openDatabase(fileName);
}

/** Returns `null`, without writing to the file, if a newer app version created it. */
function loadDatabase(
  connection: SqlConnection,
  openReplacement: () => Promise<SqlConnection>,
): FlightDatabase | null {
  try {
    // The connection stays open: closing it would merge the write-ahead log into the file.
    if (readSchemaVersion(connection) > SCHEMA_VERSION) return null;
    migrateSchema(connection);
    const repository = new FlightRepository(connection, openReplacement);
    return { repository, flight: repository.loadFlight(), problem: null };
  } catch (error) {
    connection.close();
    throw error;
  }
}

async function loadOrReplaceDatabase(
  driver: SqlDriver,
  fileName: string,
  now: number,
): Promise<FlightDatabase | null> {
  const openReplacement = (): Promise<SqlConnection> =>
    replaceDatabase(driver, fileName, now);
  try {
    return loadDatabase(driver.openDatabase(fileName), openReplacement);
  } catch (error) {
    if (TRANSIENT_ERROR_PATTERN.test(String(error))) throw error;
    return {
      ...loadDatabase(await openReplacement(), openReplacement)!,
      problem: 'databaseUnreadable',
    };
  }
}

/** Never deletes a database. Rejects on a transient error, so that the launch can be retried. */
export async function openFlightDatabase(
  driver: SqlDriver,
  now: number,
): Promise<FlightDatabase> {
  const database = await loadOrReplaceDatabase(driver, DATABASE_FILE_NAME, now);
  if (database) return database;

  // Only this schema version ever writes to this file name.
  const substitute = await loadOrReplaceDatabase(
    driver,
    `flight-v${SCHEMA_VERSION}.db`,
    now,
  );
  return { ...substitute!, problem: substitute!.problem ?? 'databaseNewer' };
}
