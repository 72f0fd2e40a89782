import {
  createFlightRecord,
  createSession,
  EMPTY_POLYLINE,
  extendPolyline,
} from '@windlayer/domain';
import { SqlJsDriver } from '@windlayer/stand-ins';
import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { openFlightDatabase } from './open-flight-database';

function createRecords(count) {
  const records = [];
  for (let index = 0; index < count; index++) {
    const sample = {
      time: index * 2000,
      lat: 51,
      lon: index / 1e4,
      altitudeM: 300 + (index % 50),
      velocity: { headingDeg: 90, speedMps: 3 },
    };
    records.push(createFlightRecord(sample, records.at(-1)?.summary ?? null));
  }
  return records;
}

async function createRepository(records) {
  const driver = new SqlJsDriver(await initSqlJs());
  const { repository } = await openFlightDatabase(driver, 0);
  repository.startFlight(createSession(0));
  for (const record of records) repository.saveRecord(record);
  return { driver, repository };
}

describe('FlightRepository', () => {
  it('reads the polyline that was built fix by fix, at any track length', async () => {
    const records = createRecords(3600);
    const { repository } = await createRepository(records);
    const property = fc.property(fc.nat(records.length), (pointCount) => {
      const expectedPolyline = records
        .slice(0, pointCount)
        .reduce(
          (polyline, { point }) => extendPolyline(polyline, point),
          EMPTY_POLYLINE,
        );

      expect(repository.readPolyline(pointCount)).toEqual(expectedPolyline);
    });

    // The examples lie on both sides of a change of layout.
    fc.assert(property, {
      seed: 1,
      numRuns: 20,
      examples: [[0], [255], [256], [1791], [1792], [3455], [3456]],
    });
  });

  it('reads any range of points across stored and pending writes', async () => {
    const records = createRecords(30);
    const { driver, repository } = await createRepository(records.slice(0, 17));
    driver.setDiskFull(true);
    for (const record of records.slice(17)) {
      expect(() => repository.saveRecord(record)).toThrow('disk is full');
    }
    const property = fc.property(
      fc.nat(35),
      fc.nat(35),
      fc.integer({ min: 1, max: 8 }),
      (startSeq, endSeq, stride) => {
        const expectedPoints = records
          .slice(startSeq, endSeq)
          .filter((_, index) => index % stride === 0)
          .map(({ point }) => point);

        expect(repository.readTrackPoints(startSeq, endSeq, stride)).toEqual(
          expectedPoints,
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it('keeps the totals of the track in its summary', async () => {
    const { repository } = await createRepository(createRecords(60));

    expect(repository.loadFlight().summary).toMatchObject({
      pointCount: 60,
      distanceM: expect.closeTo(412.9, 0),
      firstAltitudeM: 300,
      minAltitudeM: 300,
      maxAltitudeM: 349,
      maxSpeedMps: 3,
      lastTime: 118_000,
    });
  });
});
