import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FILE_NAME } from '@windlayer/data-access';
import { createClimb, readStoredFlight } from '../support/phone';
import { createPhoneOnDisk, launchApp, LEG } from './launch-app';
import { createTemporaryDirectory } from './temporary-directory';

const PAGE_SIZE = 4096;
const phones = [];

afterEach(() => {
  for (const { sqlDriver } of phones.splice(0)) sqlDriver.closeConnections();
});

function createPhone(directory) {
  phones.push(createPhoneOnDisk(directory));
  return phones.at(-1);
}

/** Stores a flight of 200 points. `connection` stays open. */
async function createFlightFile() {
  const directory = createTemporaryDirectory();
  const app = await launchApp(createPhone(directory));
  app.capture.startCapture();
  app.playLegs(...createClimb(200));
  app.capture.stopCapture();
  const [connection] = app.phone.sqlDriver.connections;
  return { directory, connection, path: join(directory, DATABASE_FILE_NAME) };
}

async function recordOnePoint(app) {
  app.capture.startCapture();
  app.playLegs(LEG);
  return (await readStoredFlight(app.phone)).points;
}

/** Overwrites the last page of `tableName`, or the one `pageOffset` pages before it. */
async function launchOnDamagedFile(tableName, pageOffset = 0) {
  const { directory, connection, path } = await createFlightFile();
  const [{ pageNumber }] = connection.execute({
    sql: 'SELECT pageno AS pageNumber FROM dbstat WHERE name = ? ORDER BY pageno DESC LIMIT 1 OFFSET ?',
    params: [tableName, pageOffset],
  });
  connection.close();
  const bytes = readFileSync(path).fill(
    0xff,
    (pageNumber - 1) * PAGE_SIZE,
    pageNumber * PAGE_SIZE,
  );
  writeFileSync(path, bytes);
  return { app: await launchApp(createPhone(directory)), directory, bytes };
}

describe.each(['sqlite_schema', 'altitude_bin', 'track_point'])(
  'a database with a damaged page in %s',
  (tableName) => {
    it('is kept under another name, and the pilot is told', async () => {
      const { app, directory, bytes } = await launchOnDamagedFile(tableName);

      expect(app.getNoticeKinds()).toEqual(['databaseUnreadable']);
      const keptName = `unreadable-${app.clock.now()}-${DATABASE_FILE_NAME}`;
      expect(readFileSync(join(directory, keptName)).equals(bytes)).toBe(true);
    });

    it('does not keep the next flight from being stored', async () => {
      const { app } = await launchOnDamagedFile(tableName);

      expect(await recordOnePoint(app)).toHaveLength(1);
    });
  },
);

describe('a database with a damaged page deep in the track', () => {
  async function startOnDamagedFile() {
    const damaged = await launchOnDamagedFile('track_point', 1);
    const noticeRaised = new Promise((resolve) =>
      damaged.app.store.subscribe(
        () =>
          damaged.app.getNoticeKinds().includes('databaseUnreadable') &&
          resolve(),
      ),
    );
    damaged.app.capture.startCapture();
    damaged.app.playLegs(LEG);
    await noticeRaised;
    return damaged;
  }

  it('still opens with its bins', async () => {
    const { app } = await launchOnDamagedFile('track_point', 1);

    expect(app.store.getState().flight.binCount).toBe(200);
  });

  it('is kept under another name when Start cannot clear it', async () => {
    const { directory, bytes } = await startOnDamagedFile();

    const keptName = readdirSync(directory).find((name) =>
      name.startsWith('unreadable-'),
    );
    expect(readFileSync(join(directory, keptName)).equals(bytes)).toBe(true);
  });

  it('loses no fix of the next flight', async () => {
    const { app } = await startOnDamagedFile();

    expect((await readStoredFlight(app.phone)).points).toHaveLength(1);
  });
});

describe('a database that is temporarily inaccessible', () => {
  it.each([
    'database or disk is full',
    'disk I/O error',
    'database is locked',
    'unable to open database file',
    'attempt to write a readonly database',
    'access permission denied',
    'locking protocol',
  ])('opens whole on the retry after "%s"', async (message) => {
    const { directory, connection } = await createFlightFile();
    connection.close();
    const phone = createPhone(directory);
    jest.spyOn(phone.sqlDriver, 'openDatabase').mockImplementationOnce(() => {
      throw new Error(message);
    });
    await expect(launchApp(phone)).rejects.toThrow(message);

    const app = await launchApp(phone);

    expect(app.getPointCount()).toBe(200);
  });
});

describe('a database from a newer version', () => {
  /** Copies the files while they are open, as the death of a process leaves them. */
  async function createNewerFiles() {
    const { directory, connection } = await createFlightFile();
    connection.execute({ sql: 'PRAGMA user_version = 999' });
    const copyDirectory = createTemporaryDirectory();
    cpSync(directory, copyDirectory, { recursive: true });
    return copyDirectory;
  }

  function readDatabaseAndLog(directory) {
    return ['', '-wal'].map((suffix) =>
      readFileSync(join(directory, DATABASE_FILE_NAME + suffix), 'base64'),
    );
  }

  it('is left untouched byte for byte, together with its log', async () => {
    const directory = await createNewerFiles();
    const expectedContents = readDatabaseAndLog(directory);

    await recordOnePoint(await launchApp(createPhone(directory)));

    expect(readdirSync(directory)).toContain(`${DATABASE_FILE_NAME}-wal`);
    expect(readDatabaseAndLog(directory)).toEqual(expectedContents);
  });

  it('is reported, and a new flight is stored beside it', async () => {
    const app = await launchApp(createPhone(await createNewerFiles()));

    expect(app.getNoticeKinds()).toEqual(['databaseNewer']);
    expect(await recordOnePoint(app)).toHaveLength(1);
  });
});
