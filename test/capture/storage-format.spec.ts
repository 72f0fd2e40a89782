import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listBins } from '@windlayer/domain';
import initSqlJs from 'sql.js';
import { createPhone, readStoredFlight } from '../support/phone';
import { launchApp, LEG } from './launch-app';

function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8');
}

/** The file name and the settings key are literals, because they are part of the format. */
async function launchOnFormat1() {
  const phone = await createPhone();
  const { Database } = await initSqlJs();
  const database = new Database().run(readFixture('format-1.sql'));
  phone.sqlDriver.importFile('flight.db', database.export());
  await phone.settingsStorage.setItem(
    'settings',
    readFixture('format-1-settings.json'),
  );
  phone.locationSource.setAccess({ hasBackgroundPermission: true });
  return launchApp(phone);
}

describe('storage format 1', () => {
  it('opens with its session and no notice', async () => {
    const app = await launchOnFormat1();

    expect(app.getNoticeKinds()).toEqual([]);
    expect(app.getSession()).toMatchObject({
      id: 'flight-1781413200000',
      startedAt: 1781413200000,
      stoppedAt: 1781413240000,
      state: 'stopped',
      target: { lat: 51.46, lon: -2.6 },
    });
  });

  it('opens with every bin', async () => {
    const { binGroups } = (await launchOnFormat1()).getState().flight;

    expect(listBins(binGroups)).toMatchObject([
      {
        altitudeFt: 328,
        headingDeg: 10.5,
        speedMps: 3.25,
        capturedAt: 1781413210000,
        lat: 51.44,
        lon: -2.64,
      },
      { altitudeFt: 361, headingDeg: 359.5 },
    ]);
  });

  it('opens with every track point and the summary', async () => {
    const app = await launchOnFormat1();

    const { points, summary } = await readStoredFlight(app.phone);

    expect(points).toMatchObject([
      {
        seq: 0,
        lat: 51.44,
        lon: -2.64,
        altitudeM: 100,
        time: 1781413210000,
        speedMps: 3.25,
        courseDeg: 10.5,
      },
      { seq: 1, altitudeM: 110 },
      { seq: 2, altitudeM: 110.1 },
    ]);
    expect(summary).toMatchObject({
      pointCount: 3,
      distanceM: 77.8,
      firstAltitudeM: 100,
      minAltitudeM: 100,
      maxAltitudeM: 110.1,
      maxSpeedMps: 4.5,
      lastTime: 1781413230000,
      lastLat: 51.4407,
      lastLon: -2.64,
    });
  });

  it('opens with every setting', async () => {
    const { settings } = (await launchOnFormat1()).getState();

    expect(settings).toMatchObject(
      JSON.parse(readFixture('format-1-settings.json')),
    );
  });

  it('accepts further points', async () => {
    const app = await launchOnFormat1();

    app.capture.resumeCapture();
    app.playLegs(LEG);

    expect((await readStoredFlight(app.phone)).points).toHaveLength(4);
  });
});
