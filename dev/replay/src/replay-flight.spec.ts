import { replayFlight } from './replay-flight';

const START_TIME = 1e12;

function createFix(timeS, changes = {}) {
  return {
    time: START_TIME + timeS * 1000,
    lat: 51,
    lon: -2,
    altitudeM: 304.8,
    horizontalAccuracyM: null,
    verticalAccuracyM: null,
    speedMps: 3,
    courseDeg: 90,
    ...changes,
  };
}

describe('replayFlight', () => {
  it.each([
    [undefined, 6],
    [1, 11],
    [5, 3],
  ])(
    'with the interval %p keeps %d of 11 fixes 1 s apart',
    async (sampleIntervalS, expectedCount) => {
      const fixes = Array.from({ length: 11 }, (_, timeS) => createFix(timeS));

      const { result } = await replayFlight(fixes, { sampleIntervalS });

      expect(result.trackPointCount).toBe(expectedCount);
    },
  );

  it('answers the queries under the default bounds', async () => {
    const { result } = await replayFlight([createFix(0, { altitudeM: -10 })]);

    expect(result).toEqual({
      trackPointCount: 1,
      bins: [
        {
          altitudeFt: -33,
          headingDeg: 90,
          speedMps: 3,
          capturedAt: START_TIME,
          lat: 51,
          lon: -2,
        },
      ],
      queries: { hdgMin: null, hdgMax: null, spdMin: null, spdMax: null },
    });
  });

  it('takes each snapshot from the fixes up to its time', async () => {
    const fixes = [
      createFix(0),
      createFix(30, { altitudeM: 609.6 }),
      createFix(61, { altitudeM: 914.4 }),
      createFix(90, { altitudeM: 1219.2 }),
    ];

    const { result } = await replayFlight(fixes, { snapshotIntervalS: 30 });

    expect(
      result.layerSnapshots.map(({ time, layers }) => [
        time - START_TIME,
        layers.map(({ altitudeFt }) => altitudeFt),
      ]),
    ).toEqual([
      [30_000, [1000, 2000]],
      [60_000, [1000, 2000]],
      [90_000, [1000, 2000, 3000, 4000]],
    ]);
  });

  it('skips rows whose time is not a date', async () => {
    const invalidFixes = [NaN, 1e20, 1e20].map((time) =>
      createFix(0, { time }),
    );

    const { result } = await replayFlight(
      [...invalidFixes, createFix(0), createFix(2)],
      { snapshotIntervalS: 2 },
    );

    expect(result).toMatchObject({
      trackPointCount: 2,
      layerSnapshots: [{ time: START_TIME + 2000 }],
    });
  });

  it('rejects a file in which no time is valid', async () => {
    await expect(replayFlight([createFix(NaN)])).rejects.toThrow('time_ms');
  });

  it('rejects snapshots up to a time far in the future', async () => {
    await expect(
      replayFlight([createFix(0), createFix(1e9)], { snapshotIntervalS: 30 }),
    ).rejects.toThrow('the limit is 100000');
  });

  it('rejects the export of an empty track', async () => {
    const replay = await replayFlight([createFix(0, { speedMps: 0 })]);

    await expect(replay.exportGpx()).rejects.toThrow('no fix was accepted');
  });
});
