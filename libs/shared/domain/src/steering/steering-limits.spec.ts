import { crossesNorth, getSector, getSteeringLimits } from './steering-limits';

function getLimits(...headings) {
  return getSteeringLimits(
    headings.map((headingDeg, index) => ({
      altitudeFt: 1000 + index * 100,
      headingDeg,
      speedMps: 3,
      capturedAt: 0,
    })),
  );
}

describe('getSteeringLimits', () => {
  it('returns null without layers', () => {
    expect(getLimits()).toBeNull();
  });

  it('finds the furthest left and right layer across north', () => {
    expect(getLimits(2, 326, 359, 18)).toMatchObject({
      left: { headingDeg: 326, altitudeFt: 1100 },
      right: { headingDeg: 18, altitudeFt: 1300 },
    });
  });

  it('reaches all directions when no empty arc exceeds 180°', () => {
    expect(getLimits(0, 120, 240)).toEqual({ kind: 'all' });
  });

  it('treats an empty arc of exactly 180° as all directions', () => {
    expect(getLimits(90, 0, 180)).toEqual({ kind: 'all' });
  });
});

describe('getSector', () => {
  it('sweeps clockwise from the left limit', () => {
    expect(getSector(getLimits(18, 326))).toEqual({
      startDeg: 326,
      sweepDeg: 52,
    });
  });

  it('has no width for a single layer', () => {
    expect(getSector(getLimits(45))).toEqual({ startDeg: 45, sweepDeg: 0 });
  });

  it('is a full circle for all directions', () => {
    expect(getSector({ kind: 'all' }).sweepDeg).toBe(360);
  });
});

describe('crossesNorth', () => {
  it('is true when north lies inside the sector', () => {
    expect(crossesNorth(getLimits(340, 20))).toBe(true);
  });

  it('is false when the raw headings are the limits', () => {
    expect(crossesNorth(getLimits(0, 170))).toBe(false);
  });

  it('is true for all directions', () => {
    expect(crossesNorth({ kind: 'all' })).toBe(true);
  });
});
