import { isValidFix } from './fix';

const FIX = {
  time: 1e12,
  lat: 51,
  lon: -2,
  altitudeM: 300,
  horizontalAccuracyM: 5,
  verticalAccuracyM: 8,
  speedMps: null,
  courseDeg: null,
};

describe('isValidFix', () => {
  it.each([
    ['lat', -90],
    ['lat', 90],
    ['lon', -180],
    ['lon', 180],
    ['altitudeM', -500],
    ['altitudeM', 20_000],
    ['horizontalAccuracyM', 0],
    ['horizontalAccuracyM', 50],
    ['horizontalAccuracyM', null],
    ['verticalAccuracyM', 0],
    ['verticalAccuracyM', 30],
    ['verticalAccuracyM', null],
  ])('passes a fix whose %s is %p', (field, value) => {
    expect(isValidFix({ ...FIX, [field]: value })).toBe(true);
  });

  it.each([
    ['time', NaN],
    ['time', Infinity],
    ['time', -1],
    ['time', 1e18],
    ['lat', NaN],
    ['lat', 90.1],
    ['lon', NaN],
    ['lon', -180.1],
    ['altitudeM', null],
    ['altitudeM', NaN],
    ['altitudeM', -501],
    ['altitudeM', 20_001],
    ['horizontalAccuracyM', -1],
    ['horizontalAccuracyM', 50.1],
    ['horizontalAccuracyM', NaN],
    ['verticalAccuracyM', -1],
    ['verticalAccuracyM', 30.1],
  ])('drops a fix whose %s is %p', (field, value) => {
    expect(isValidFix({ ...FIX, [field]: value })).toBe(false);
  });
});
