import { groupBins, upsertBin } from '@windlayer/domain';
import { getPointPaths } from './point-paths';
import { createProjection } from './projection';

const MINUTE_MS = 60_000;

const createBin = (altitudeFt, capturedAt = 0) => ({
  altitudeFt,
  headingDeg: 90,
  speedMps: 5,
  capturedAt,
});

function project(width = 116) {
  return createProjection(
    'speed',
    { min: 0, max: 10 },
    { min: 0, max: 20_000 },
    { width, height: 216 },
  );
}

function listAgeClasses(groups, projection, referenceTime) {
  const [paths] = getPointPaths(groups, projection, referenceTime);
  return ['fresh', 'recent', 'stale'].filter(
    (ageClass) => paths[ageClass] !== '',
  );
}

describe('getPointPaths', () => {
  it('draws a dot at the speed and altitude of a bin', () => {
    const [paths] = getPointPaths(groupBins([createBin(5000)]), project(), 0);
    expect(paths.fresh).toBe('M58 158h.1');
  });

  it('draws bins on the same point once', () => {
    const [paths] = getPointPaths(
      groupBins([createBin(5000), createBin(5001)]),
      project(),
      0,
    );
    expect(paths.fresh).toBe('M58 158h.1');
  });

  it('moves a bin through the age classes as time passes', () => {
    const groups = groupBins([createBin(1000)]);
    const projection = project();
    const times = [
      0,
      5 * MINUTE_MS,
      5 * MINUTE_MS + 1,
      15 * MINUTE_MS,
      15 * MINUTE_MS + 1,
    ];
    expect(
      times.flatMap((time) => listAgeClasses(groups, projection, time)),
    ).toEqual(['fresh', 'fresh', 'recent', 'recent', 'stale']);
  });

  it('treats a bin as stale while the clock is set back before it', () => {
    const groups = groupBins([createBin(1000, MINUTE_MS)]);
    const projection = project();
    const times = [MINUTE_MS, 0, MINUTE_MS];
    expect(
      times.flatMap((time) => listAgeClasses(groups, projection, time)),
    ).toEqual(['fresh', 'stale', 'fresh']);
  });

  it('moves the dots when the projection changes', () => {
    const groups = groupBins([createBin(5000)]);
    getPointPaths(groups, project(), 0);
    expect(getPointPaths(groups, project(216), 0)[0].fresh).toBe('M108 158h.1');
  });

  describe('with 20,000 bins', () => {
    const groups = groupBins(
      Array.from({ length: 20_000 }, (_, altitudeFt) => createBin(altitudeFt)),
    );

    it('needs eight paths for an age class', () => {
      expect(getPointPaths(groups, project(), 0)).toHaveLength(8);
    });

    it('projects only the group that a fix changed', () => {
      const projection = project();
      getPointPaths(groups, projection, 0);
      const getY = jest.spyOn(projection, 'getY');
      getPointPaths(upsertBin(groups, createBin(1234, 2000)), projection, 2000);
      expect(getY).toHaveBeenCalledTimes(100);
    });
  });
});
