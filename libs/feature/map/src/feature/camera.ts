import {
  createProjection,
  getMetresPerPoint,
  getPositionAtOffset,
  type MapCamera,
  type Position,
} from '@windlayer/domain';
import type { Size } from '@windlayer/ui';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
/** A very short track is not magnified beyond this. */
const MAX_FIT_ZOOM = 16;
/** The part of the viewport that a framed track or target may use. The rest holds buttons. */
const FRAMED_FRACTION = { width: 0.6, height: 0.8 };
/** The least distance that is in view around a followed balloon. */
const FOLLOW_RADIUS_M = 1500;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** The zoom that frames `extent`, which is measured at zoom 0. */
function getFramingZoom(extent: Size, viewport: Size): number {
  const magnification = Math.min(
    (viewport.width * FRAMED_FRACTION.width) / extent.width,
    (viewport.height * FRAMED_FRACTION.height) / extent.height,
  );
  // 0 / 0 is a single position in a viewport that is not measured yet.
  return clampZoom(Math.min(Math.log2(magnification || 0), MAX_FIT_ZOOM));
}

/** Shows all of `positions`, which is not empty. */
export function getFittingCamera(
  positions: readonly Position[],
  viewport: Size,
): MapCamera {
  const worldCamera = { centre: positions[0]!, zoom: 0 };
  const offsets = positions.map(createProjection(worldCamera));
  const xs = offsets.map(({ x }) => x);
  const ys = offsets.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    centre: getPositionAtOffset(worldCamera, {
      x: (left + right) / 2,
      y: (top + bottom) / 2,
    }),
    zoom: getFramingZoom(
      { width: right - left, height: bottom - top },
      viewport,
    ),
  };
}

/** Keeps `target` in view around `centre`. Half steps keep the scale steady between fixes. */
export function getFollowZoom(
  centre: Position,
  target: Position | null,
  viewport: Size,
): number {
  const worldCamera = { centre, zoom: 0 };
  const { x, y } = createProjection(worldCamera)(target ?? centre);
  const minRadius = FOLLOW_RADIUS_M / getMetresPerPoint(worldCamera);
  const extent = {
    width: 2 * Math.max(Math.abs(x), minRadius),
    height: 2 * Math.max(Math.abs(y), minRadius),
  };
  return Math.floor(getFramingZoom(extent, viewport) * 2) / 2;
}
