import { createProjection, getDestination } from '@windlayer/domain';
import { getFittingCamera, getFollowZoom, MIN_ZOOM } from './camera';

const VIEWPORT = { width: 400, height: 500 };
const BALLOON = { lat: 47, lon: 15 };

describe('getFittingCamera', () => {
  it('fills most of the height with a track to the north', () => {
    const track = [BALLOON, getDestination(BALLOON, 0, 20_000)];
    const project = createProjection(getFittingCamera(track, VIEWPORT));
    expect(track.map((position) => Math.round(project(position).y))).toEqual([
      200, -200,
    ]);
  });

  it('centres a track that crosses the antimeridian on the crossing', () => {
    const track = [
      { lat: 0, lon: 179.9 },
      { lat: 0, lon: -179.7 },
    ];
    expect(getFittingCamera(track, VIEWPORT).centre.lon).toBeCloseTo(-179.9);
  });

  it('limits the zoom for a single position', () => {
    expect(getFittingCamera([BALLOON], VIEWPORT).zoom).toBe(16);
  });

  it('has a finite zoom before the viewport is measured', () => {
    expect(getFittingCamera([BALLOON], { width: 0, height: 0 }).zoom).toBe(
      MIN_ZOOM,
    );
  });
});

describe('getFollowZoom', () => {
  it('keeps a distant target in view', () => {
    const target = getDestination(BALLOON, 90, 30_000);
    const zoom = getFollowZoom(BALLOON, target, VIEWPORT);
    const { x } = createProjection({ centre: BALLOON, zoom })(target);
    expect(x).toBeLessThan(VIEWPORT.width / 2);
  });

  it('does not magnify a near target', () => {
    expect(
      getFollowZoom(BALLOON, getDestination(BALLOON, 0, 50), VIEWPORT),
    ).toBe(getFollowZoom(BALLOON, null, VIEWPORT));
  });
});
