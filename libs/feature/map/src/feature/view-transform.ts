import { getPositionAtOffset, type MapCamera } from '@windlayer/domain';
import { clampZoom } from './camera';

/** Scales about the camera's centre, then translates by `x` and `y` points. */
export interface ViewTransform {
  x: number;
  y: number;
  scale: number;
}

export const IDENTITY_TRANSFORM: ViewTransform = { x: 0, y: 0, scale: 1 };

/** The transform that leads from `from` to `to`. */
export function getTransformChange(
  from: ViewTransform,
  to: ViewTransform,
): ViewTransform {
  const scale = to.scale / from.scale;
  return { x: to.x - from.x * scale, y: to.y - from.y * scale, scale };
}

/** The camera that shows what `camera` shows under `transform`. */
export function transformCamera(
  camera: MapCamera,
  { x, y, scale }: ViewTransform,
): MapCamera {
  return {
    centre: getPositionAtOffset(camera, { x: -x / scale, y: -y / scale }),
    zoom: clampZoom(camera.zoom + Math.log2(scale)),
  };
}
