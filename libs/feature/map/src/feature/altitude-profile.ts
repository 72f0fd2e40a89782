import {
  type AltitudeUnit,
  convertFromFeet,
  convertToFeet,
  type TrackPoint,
} from '@windlayer/domain';
import type { Size } from '@windlayer/ui';
import { scaleLinear } from 'd3-scale';
import { formatPathData } from './svg-path';

/** A level flight is not magnified into its GPS noise. */
const MIN_ALTITUDE_SPAN = 100;

export interface AltitudeProfile {
  linePath: string;
  areaPath: string;
  /** The round altitudes at the plot's lower and upper edge, in the chosen unit. */
  axisRange: [number, number];
}

/** `offsetsMs` holds the time of each of `points`, which is not empty. */
export function getAltitudeProfile(
  points: readonly TrackPoint[],
  offsetsMs: readonly number[],
  unit: AltitudeUnit,
  { width, height }: Size,
): AltitudeProfile {
  const altitudes = points.map(({ altitudeM }) =>
    Math.round(convertFromFeet(convertToFeet(altitudeM, 'm'), unit)),
  );
  const lowest = Math.min(...altitudes);
  const highest = Math.max(...altitudes, lowest + MIN_ALTITUDE_SPAN);
  const [bottom, top] = scaleLinear([lowest, highest], [0, 1])
    .nice(8)
    .domain() as [number, number];
  const spanMs = offsetsMs.at(-1)!;
  const vertices = altitudes.map((altitude, index) => ({
    x: spanMs > 0 ? (offsetsMs[index]! / spanMs) * width : 0,
    y: ((top - altitude) / (top - bottom)) * height,
  }));
  // The horizontal segment has a length only if the track is a single point.
  const linePath = `${formatPathData(vertices)}H${width}`;
  return {
    linePath,
    areaPath: `${linePath}V${height}H0Z`,
    axisRange: [bottom, top],
  };
}
