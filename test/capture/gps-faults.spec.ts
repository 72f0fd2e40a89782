import {
  formatHeading,
  getAgeMs,
  getDestination,
  getElapsedMs,
  runQuery,
} from '@windlayer/domain';
import { playFix } from '@windlayer/stand-ins';
import { MINUTE_MS, readStoredFlight, START_TIME } from '../support/phone';
import { launchCapture } from './launch-app';

const ORIGIN = { lat: 51.44, lon: -2.64 };
const FIX_COUNT = 20;
const NO_DEVICE_VELOCITY = { speedMps: null, courseDeg: null };

/** The fix `timeS` into a flight that heads east at 3 m/s and climbs at 1 m/s. */
function createFix(timeS, changes = {}) {
  return {
    ...getDestination(ORIGIN, 90, 3 * timeS),
    time: START_TIME + timeS * 1000,
    altitudeM: 300 + timeS,
    horizontalAccuracyM: 4,
    verticalAccuracyM: 6,
    speedMps: 3,
    courseDeg: 90,
    ...changes,
  };
}

/** Fixes 2 s apart. `getChanges(index)` overrides fields of each. */
function createFixes(getChanges) {
  return Array.from({ length: FIX_COUNT }, (_, index) =>
    createFix(index * 2, getChanges(index)),
  );
}

async function captureFixes(fixes) {
  const app = await launchCapture();
  for (const fix of fixes) playFix(app.phone, fix);
  const { flight, settings } = app.getState();
  return {
    ...(await readStoredFlight(app.phone)),
    app,
    queryBin: (kind) => runQuery(flight.binGroups, kind, settings).bin,
  };
}

describe('capture with a faulty GPS', () => {
  it('drops one accurate fix that is far away and far higher', async () => {
    const jump = { ...getDestination(ORIGIN, 0, 30_000), altitudeM: 3300 };

    const { points, bins } = await captureFixes(
      createFixes((index) => index === 7 && jump),
    );

    expect(points).toHaveLength(FIX_COUNT - 1);
    expect(bins.at(-1).altitudeFt).toBe(1109);
  });

  it('drops an altitude of 0 and a missing one', async () => {
    const faults = { 4: { altitudeM: 0 }, 9: { altitudeM: null } };

    const { points, bins } = await captureFixes(
      createFixes((index) => faults[index]),
    );

    expect(points).toHaveLength(FIX_COUNT - 2);
    expect(bins[0].altitudeFt).toBe(984);
  });

  it('keeps the first of several fixes with one timestamp', async () => {
    const fixes = createFixes(() => null);
    const duplicate = { ...fixes[6], speedMps: 9 };
    fixes.splice(7, 0, duplicate, duplicate, duplicate);

    const { points, queryBin } = await captureFixes(fixes);

    expect(points).toHaveLength(FIX_COUNT);
    expect(queryBin('spdMax').speedMps).toBe(3);
  });

  it('drops invalid positions and accuracies', async () => {
    const faults = {
      2: { lat: NaN },
      5: { lat: 91 },
      8: { horizontalAccuracyM: -1 },
      11: { horizontalAccuracyM: 65 },
      14: { verticalAccuracyM: 31 },
    };

    const { points } = await captureFixes(
      createFixes((index) => faults[index]),
    );

    expect(points).toHaveLength(FIX_COUNT - 5);
  });

  it('accepts the first moving fix after a standstill without device speed', async () => {
    const flight = createFixes(() => NO_DEVICE_VELOCITY);
    const standstill = Array.from({ length: 300 }, (_, index) => ({
      ...flight[0],
      time: START_TIME - (300 - index) * 2000,
    }));

    const { points } = await captureFixes([...standstill, ...flight]);

    expect(points).toHaveLength(FIX_COUNT - 1);
    expect(points[0].time).toBe(flight[1].time);
  });

  it('derives no wind from a position that shifts and stays', async () => {
    const fixes = createFixes(() => NO_DEVICE_VELOCITY).map((fix, index) =>
      index < 10 ? fix : { ...fix, ...getDestination(fix, 0, 70) },
    );

    const { bins, queryBin } = await captureFixes(fixes);

    expect(bins.map((bin) => formatHeading(bin.headingDeg))).toEqual(
      Array(FIX_COUNT - 3).fill('90°'),
    );
    expect(queryBin('spdMax').speedMps).toBeCloseTo(3, 2);
  });

  it('compares raw degrees when the headings cross north', async () => {
    const { queryBin } = await captureFixes(
      createFixes((index) => ({ courseDeg: (339.6 + index * 2.5) % 360 })),
    );

    expect(formatHeading(queryBin('hdgMin').headingDeg)).toBe('2°');
    expect(queryBin('hdgMax').headingDeg).toBeCloseTo(359.6);
    expect(formatHeading(queryBin('hdgMax').headingDeg)).toBe('0°');
  });

  it('exports plain decimals across the antimeridian below sea level', async () => {
    const start = { lat: -16.5, lon: 179.99999997 };
    const { app, summary } = await captureFixes(
      createFixes((index) => ({
        ...getDestination(start, 90, index * 6),
        altitudeM: -1e-7 - index,
      })),
    );

    await app.exporter.exportFlight();

    const [{ text }] = app.phone.fileExporter.sharedFiles;
    expect(text).toContain('lon="-180.0000000"><ele>0.00</ele>');
    expect(summary.pointCount).toBe(FIX_COUNT);
    expect(summary.distanceM).toBeCloseTo((FIX_COUNT - 1) * 6);
  });

  it('keeps every fix, with no negative duration, when the clock is set back', async () => {
    const fixes = createFixes(() => null).map((fix, index) =>
      index < 8 ? fix : { ...fix, time: fix.time - 60 * MINUTE_MS },
    );

    const { app, points, bins, session } = await captureFixes(fixes);

    const { referenceTime } = app.getState().live;
    expect(points).toHaveLength(FIX_COUNT);
    expect(getElapsedMs(session, app.clock.now())).toBe(0);
    expect(getAgeMs(bins[0].capturedAt, referenceTime)).toBe(60 * MINUTE_MS);
    expect(getAgeMs(bins.at(-1).capturedAt, referenceTime)).toBe(0);
  });

  it('derives no velocity across a long gap', async () => {
    const fixes = [0, 2, 4, 604, 606].map((timeS) =>
      createFix(timeS, NO_DEVICE_VELOCITY),
    );

    const { points } = await captureFixes(fixes);

    expect(points.map(({ time }) => (time - START_TIME) / 1000)).toEqual([
      2, 4, 606,
    ]);
  });
});
