import { createProjection } from '@windlayer/domain';
import { getTransformChange, transformCamera } from './view-transform';

it('gives the camera that draws a position where the transform has put it', () => {
  const camera = { centre: { lat: 47, lon: 15 }, zoom: 12 };
  const position = { lat: 47.01, lon: 15.02 };
  const { x, y } = createProjection(camera)(position);
  const movedCamera = transformCamera(camera, { x: 30, y: -40, scale: 2 });
  expect(createProjection(movedCamera)(position)).toEqual({
    x: expect.closeTo(2 * x + 30),
    y: expect.closeTo(2 * y - 40),
  });
});

it('finds the step between two accumulated transforms', () => {
  expect(
    getTransformChange({ x: 10, y: 20, scale: 2 }, { x: 35, y: 60, scale: 6 }),
  ).toEqual({ x: 5, y: 0, scale: 3 });
});
