import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import fc from 'fast-check';
import { readStoredFlight, START_TIME } from '../support/phone';
import { createPhoneOnDisk } from './launch-app';
import { createTemporaryDirectory } from './temporary-directory';

/**
 * Sends SIGKILL after `commitCount` reported commits. The child never waits for
 * the parent, so the signal lands at an arbitrary point of a later fix.
 * Resolves to the last point count that the child reported.
 */
async function captureUntilKilled(directory, startTime, commitCount) {
  const script = join(__dirname, 'capture-process.ts');
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', script, directory, String(startTime)],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const closeEvent = once(child, 'close');
  const reportedCounts = [];
  for await (const line of createInterface({ input: child.stdout })) {
    if (reportedCounts.push(Number(line)) === commitCount) {
      child.kill('SIGKILL');
    }
  }
  expect(await closeEvent).toEqual([null, 'SIGKILL']);
  return reportedCounts.at(-1);
}

function computeBinsFromTrack(points) {
  const bins = new Map();
  for (const { altitudeM, courseDeg, speedMps, time, lat, lon } of points) {
    const altitudeFt = Math.round(altitudeM * 3.28084);
    bins.set(altitudeFt, {
      altitudeFt,
      headingDeg: courseDeg,
      speedMps,
      capturedAt: time,
      lat,
      lon,
    });
  }
  return [...bins.values()].sort((a, b) => a.altitudeFt - b.altitudeFt);
}

describe('a process that is killed repeatedly during one flight', () => {
  it('loses no committed fix, and leaves bins and track consistent', async () => {
    const directory = createTemporaryDirectory();
    const phone = createPhoneOnDisk(directory);
    const commitCounts = fc.sample(fc.integer({ min: 1, max: 500 }), {
      seed: 1,
      numRuns: 5,
      unbiased: true,
    });
    let previousPoints = [];

    for (const commitCount of commitCounts) {
      const reportedCount = await captureUntilKilled(
        directory,
        previousPoints.at(-1)?.time ?? START_TIME,
        commitCount,
      );

      const { session, bins, summary, points } = await readStoredFlight(phone);
      phone.sqlDriver.closeConnections();
      // The kill may fall between a commit and its report.
      expect([reportedCount, reportedCount + 1]).toContain(points.length);
      expect(points.slice(0, previousPoints.length)).toEqual(previousPoints);
      expect(summary.pointCount).toBe(points.length);
      expect(bins).toEqual(computeBinsFromTrack(points));
      expect(session).toMatchObject({
        state: 'running',
        startedAt: START_TIME,
      });
      previousPoints = points;
    }
  });
});
