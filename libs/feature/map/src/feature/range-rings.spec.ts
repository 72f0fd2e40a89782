import {
  formatRingDistance,
  getRingNumbers,
  getRingStepM,
} from './range-rings';

it.each([
  [130, 'kmh', '200 m'],
  [700, 'kmh', '1 km'],
  [2100, 'kmh', '5 km'],
  [700, 'kn', '0.5 NM'],
  [15_000, 'kn', '10 NM'],
])('rounds a step of %d m in %s up to %s', (minStepM, unit, expected) => {
  expect(formatRingDistance(getRingStepM(minStepM, unit), unit)).toBe(expected);
});

it('starts with the first ring while the centre is in view', () => {
  expect(getRingNumbers(100, 0, 350)).toEqual([1, 2, 3]);
});

it('lists only the rings in view when the centre is far away', () => {
  expect(getRingNumbers(100, 10_000, 150)).toEqual([99, 100, 101]);
});
