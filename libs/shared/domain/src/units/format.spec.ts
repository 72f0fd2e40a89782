import {
  formatAge,
  formatAltitudeWithUnit,
  formatBinCount,
  formatClimbRate,
  formatClockTime,
  formatCompassPoint,
  formatDistance,
  formatDuration,
  formatElapsedTime,
  formatHeading,
  formatSpeed,
} from './format';

describe('formats', () => {
  it.each([
    [359.6, '0°'],
    [-0.00000001, '0°'],
    [359.4, '359°'],
    [90.5, '91°'],
  ])('show a heading of %d as %s', (headingDeg, expected) => {
    expect(formatHeading(headingDeg)).toBe(expected);
  });

  it.each([
    [349, 'N'],
    [348, 'NNW'],
    [135, 'SE'],
  ])('name a heading of %d as %s', (headingDeg, expected) => {
    expect(formatCompassPoint(headingDeg)).toBe(expected);
  });

  it.each([
    ['kmh', '10.0'],
    ['kn', '5.4'],
  ])('show 10 km/h in %s as %s', (unit, expected) => {
    expect(formatSpeed(10 / 3.6, unit)).toBe(expected);
  });

  it.each([
    [1000, 'm', '305 m'],
    [20_000, 'm', '6,096 m'],
    [-1, 'm', '0 m'],
    [-120, 'ft', '−120 ft'],
    [-1200, 'ft', '−1,200 ft'],
  ])('show %d ft in %s as %s', (altitudeFt, unit, expected) => {
    expect(formatAltitudeWithUnit(altitudeFt, unit)).toBe(expected);
  });

  it.each([
    ['ft', '260 ft/min'],
    ['m', '1.3 m/s'],
  ])('show a descent of 1.3 m/s in %s as %s', (unit, expected) => {
    expect(formatClimbRate(-1.3, unit)).toBe(expected);
  });

  it.each([
    [994, 'kmh', '990 m'],
    [996, 'kmh', '1.0 km'],
    [926, 'kn', '0.50 NM'],
    [1850, 'kn', '1.0 NM'],
  ])('show %d m with %s as %s', (distanceM, unit, expected) => {
    expect(formatDistance(distanceM, unit)).toBe(expected);
  });

  it('show the local time on a 24-hour clock', () => {
    expect(formatClockTime(new Date(2026, 5, 14, 19, 5, 9).getTime())).toBe(
      '19:05:09',
    );
  });

  it.each([
    [999, '0:00:00'],
    [3_661_000, '1:01:01'],
    [90_000_000, '25:00:00'],
  ])('show an elapsed time of %d ms as %s', (elapsedMs, expected) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expected);
  });

  it.each([
    [0.5, '30 s'],
    [59, '59 min'],
    [60, '1 h'],
    [125, '2 h 5 min'],
    [4320, '3 d'],
  ])('show a duration of %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes * 60_000)).toBe(expected);
  });

  it.each([
    [0.9, 'now'],
    [99, '99 min'],
    [130, '2 h'],
  ])('show an age of %d minutes as %s', (minutes, expected) => {
    expect(formatAge(minutes * 60_000)).toBe(expected);
  });

  it.each([
    [1, '1 altitude'],
    [1200, '1,200 altitudes'],
  ])('show a bin count of %d as %s', (binCount, expected) => {
    expect(formatBinCount(binCount)).toBe(expected);
  });
});
