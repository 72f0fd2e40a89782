import { getDestination } from '../geometry/position';
import { getSteeringLimits } from './steering-limits';
import { getTargetGuidance } from './target-guidance';

const POSITION = { lat: 47, lon: 15 };

/** The target lies 3 km due east, and the layers ascend from 1,000 ft in steps of 1,000 ft. */
function getGuidance(headings, overrides = {}) {
  const steerableLayers = headings.map((headingDeg, index) => ({
    altitudeFt: (index + 1) * 1000,
    headingDeg,
    speedMps: 5,
    capturedAt: 0,
  }));
  return getTargetGuidance({
    position: POSITION,
    altitudeFt: 1000,
    velocity: null,
    target: getDestination(POSITION, 90, 3000),
    steerableLayers,
    limits: getSteeringLimits(steerableLayers),
    referenceTime: 0,
    previousAltitudeFt: null,
    unit: 'ft',
    ...overrides,
  });
}

describe('the target status', () => {
  it.each([
    ['noLayers', 'without layers', []],
    ['reachable', 'between the limits', [70, 100]],
    ['reachable', 'when all directions are', [0, 120, 240]],
    ['outOfReach', 'outside the limits', [20, 60]],
    ['outOfReach', 'while one layer still leads closer', [175, 270]],
    ['passed', 'when every layer leads away', [185, 270]],
  ])('is %s %s', (expectedStatus, _description, headings) => {
    expect(getGuidance(headings).status).toBe(expectedStatus);
  });
});

describe('getTargetGuidance', () => {
  it('gives distance and bearing before any layer exists', () => {
    expect(getGuidance([])).toMatchObject({
      distanceM: expect.closeTo(3000),
      bearingDeg: expect.closeTo(90),
      bestLayer: null,
    });
  });

  it('gives a positive altitude difference for a best layer above the balloon', () => {
    expect(
      getGuidance([40, 90], { altitudeFt: 1500 }).altitudeDifferenceFt,
    ).toBe(500);
  });

  it.each([
    [1960, true],
    [1940, false],
  ])(
    'at %d ft reports being in the 2,000 ft layer as %s',
    (altitudeFt, expected) => {
      expect(getGuidance([40, 90], { altitudeFt }).isInBestLayer).toBe(
        expected,
      );
    },
  );

  it('times the arrival to the closest approach in the best layer', () => {
    expect(getGuidance([30]).timeToArriveMs).toBeCloseTo(300_000, 0);
  });

  it('gives no arrival time when the best layer leads away', () => {
    expect(getGuidance([270]).timeToArriveMs).toBeNull();
  });

  it('gives the side and distance by which the best layer passes', () => {
    expect(getGuidance([20, 60]).bestLayerMiss).toEqual({
      side: 'left',
      distanceM: expect.closeTo(1500),
      isReceding: false,
    });
  });

  it('gives the side and distance by which the present heading passes', () => {
    const velocity = { headingDeg: 120, speedMps: 3 };

    expect(getGuidance([90], { velocity }).presentMiss).toEqual({
      side: 'right',
      distanceM: expect.closeTo(1500),
      isReceding: false,
    });
  });

  it('misses by the present distance on a heading that leads away', () => {
    const velocity = { headingDeg: 260, speedMps: 3 };

    expect(getGuidance([90], { velocity }).presentMiss).toMatchObject({
      distanceM: expect.closeTo(3000),
      isReceding: true,
    });
  });

  it('gives no miss for a calm balloon', () => {
    const velocity = { headingDeg: 120, speedMps: 0.4 };

    expect(getGuidance([90], { velocity }).presentMiss).toBeNull();
  });
});
