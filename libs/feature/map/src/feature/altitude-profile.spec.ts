import { getAltitudeProfile } from './altitude-profile';

const SIZE = { width: 100, height: 50 };
const createPoints = (...altitudesM) =>
  altitudesM.map((altitudeM) => ({ altitudeM }));

it('draws time to the right and altitude upward', () => {
  const points = createPoints(200, 1000, 600);
  expect(getAltitudeProfile(points, [0, 10, 40], 'm', SIZE).linePath).toBe(
    'M0 50L25 0L100 25H100',
  );
});

it('draws a single point as a level line', () => {
  expect(getAltitudeProfile(createPoints(300), [0], 'm', SIZE).linePath).toBe(
    'M0 50H100',
  );
});

it('rounds the axis in the chosen unit', () => {
  const { axisRange } = getAltitudeProfile(
    createPoints(-20, 900),
    [0, 10],
    'ft',
    SIZE,
  );
  expect(axisRange).toEqual([-500, 3000]);
});
