import type { Velocity } from '@windlayer/domain';
import type { Size } from '@windlayer/ui';
import type { AxisRange } from './axis-ranges';

/** What the horizontal axis shows. */
export type PlotQuantity = 'heading' | 'speed';

export interface Point {
  x: number;
  y: number;
}

/** Keeps a marker at the end of an axis inside the drawing. */
const EDGE_INSET = 8;

/** Maps readings to points of the plot. Caches use its identity as their key. */
export interface Projection extends Size {
  quantity: PlotQuantity;
  valueRange: AxisRange;
  altitudeRange: AxisRange;
  /** Where the axes end. */
  edges: { left: number; right: number; top: number; bottom: number };
  /** `value` is in the terms of `valueRange`. */
  getValueX(value: number): number;
  getX(velocity: Velocity): number;
  getY(altitudeFt: number): number;
}

export function createProjection(
  quantity: PlotQuantity,
  valueRange: AxisRange,
  altitudeRange: AxisRange,
  { width, height }: Size,
): Projection {
  const minValue = valueRange.min;
  const maxAltitudeFt = altitudeRange.max;
  const xScale = (width - 2 * EDGE_INSET) / (valueRange.max - minValue);
  const yScale =
    (height - 2 * EDGE_INSET) / (maxAltitudeFt - altitudeRange.min);
  const getValueX = (value: number): number =>
    EDGE_INSET + (value - minValue) * xScale;
  return {
    quantity,
    valueRange,
    altitudeRange,
    width,
    height,
    edges: {
      left: EDGE_INSET,
      right: width - EDGE_INSET,
      top: EDGE_INSET,
      bottom: height - EDGE_INSET,
    },
    getValueX,
    getX:
      quantity === 'speed'
        ? ({ speedMps }) => getValueX(speedMps)
        : ({ headingDeg }) =>
            getValueX(headingDeg < minValue ? headingDeg + 360 : headingDeg),
    getY: (altitudeFt) => EDGE_INSET + (maxAltitudeFt - altitudeFt) * yScale,
  };
}
