import {
  createProjection,
  getMetresPerPoint,
  getPositionAtOffset,
} from './mercator';
import { getDestination } from './position';

const CAMERA = { centre: { lat: 47, lon: 15 }, zoom: 13 };

it('spans 256 points of longitude at zoom 0', () => {
  const project = createProjection({ centre: { lat: 0, lon: 0 }, zoom: 0 });
  expect(project({ lat: 0, lon: 90 }).x).toBeCloseTo(64);
});

it('draws 1 km to the north upward, at the scale of the centre', () => {
  const { y } = createProjection(CAMERA)(
    getDestination(CAMERA.centre, 0, 1000),
  );
  expect(y * getMetresPerPoint(CAMERA)).toBeCloseTo(-1000, 0);
});

it('finds the position that projects to an offset', () => {
  const position = getPositionAtOffset(CAMERA, { x: 120, y: -300 });
  expect(createProjection(CAMERA)(position)).toEqual({
    x: expect.closeTo(120),
    y: expect.closeTo(-300),
  });
});

it('keeps neighbours across the antimeridian together', () => {
  const project = createProjection({ centre: { lat: 0, lon: 179 }, zoom: 0 });
  expect(project({ lat: 0, lon: -179 }).x).toBeCloseTo((256 * 2) / 360);
});

it('projects a pole to a finite offset', () => {
  const project = createProjection({ centre: { lat: 0, lon: 0 }, zoom: 0 });
  expect(project({ lat: 90, lon: 0 }).y).toBeCloseTo(-127.6, 0);
});
