import { bisector } from 'd3-array';
import { getAgeMs, isStale } from '../bins/age';
import { MIN_MOVING_SPEED_MPS } from '../capture/sample';
import type { Velocity } from '../geometry/velocity';
import { type Bounds, isWithinBounds } from '../settings/bounds';

/** The estimated wind at one grid altitude that the balloon has flown through. */
export interface Layer extends Velocity {
  /** Whole feet: a multiple of 100 ft, or a multiple of 30 m rounded. */
  altitudeFt: number;
  /** The time of the newest bin within half a step. */
  capturedAt: number;
}

/** The layers inside `bounds` that are fast enough to have a heading. */
export function getSteerableLayers(
  layers: readonly Layer[],
  bounds: Bounds,
): readonly Layer[] {
  return layers.filter(
    (layer) =>
      layer.speedMps >= MIN_MOVING_SPEED_MPS &&
      isWithinBounds(layer.altitudeFt, bounds),
  );
}

/** The layers that are not stale at `referenceTime`. */
export function getFreshLayers(
  layers: readonly Layer[],
  referenceTime: number,
): readonly Layer[] {
  return layers.filter(
    (layer) => !isStale(getAgeMs(layer.capturedAt, referenceTime)),
  );
}

export const layerBisector = bisector((layer: Layer) => layer.altitudeFt);

/** The layer at the grid altitude `altitudeFt` in the ascending `layers`. */
export function findLayer(
  layers: readonly Layer[],
  altitudeFt: number,
): Layer | null {
  const layer = layers[layerBisector.left(layers, altitudeFt)];
  return layer?.altitudeFt === altitudeFt ? layer : null;
}
