import {
  type AltitudeUnit,
  convertFromFeet,
  convertFromMps,
  convertToFeet,
  formatHeading,
  formatInteger,
  type SpeedUnit,
} from '@windlayer/domain';
import { range, ticks } from 'd3-array';
import type { Projection } from './projection';

export interface Tick {
  /** Along the axis, in points. */
  offset: number;
  label: string;
}

/** Each divides 90°, so that the cardinal points are ticks. */
const HEADING_STEPS_DEG = [5, 10, 15, 30, 45];
const MAX_HEADING_STEP_DEG = 90;

function getTickCount(length: number, spacing: number): number {
  // d3 returns up to 1.6 times as many ticks as it is asked for.
  return Math.max(2, length / (spacing * 1.6));
}

export function getAltitudeTicks(
  { altitudeRange, height, getY }: Projection,
  unit: AltitudeUnit,
  minSpacing: number,
): Tick[] {
  return ticks(
    convertFromFeet(altitudeRange.min, unit),
    convertFromFeet(altitudeRange.max, unit),
    getTickCount(height, minSpacing),
  ).map((altitude) => ({
    offset: getY(convertToFeet(altitude, unit)),
    label: formatInteger(altitude),
  }));
}

function getSpeedTicks(
  { valueRange, width, getValueX }: Projection,
  unit: SpeedUnit,
  minSpacing: number,
): Tick[] {
  const unitsPerMps = convertFromMps(1, unit);
  return ticks(
    0,
    valueRange.max * unitsPerMps,
    getTickCount(width, minSpacing),
  ).map((speed) => ({
    offset: getValueX(speed / unitsPerMps),
    label: String(speed),
  }));
}

function getHeadingTicks(
  { valueRange, getValueX }: Projection,
  minSpacing: number,
): Tick[] {
  const stepDeg =
    HEADING_STEPS_DEG.find(
      (candidateDeg) => getValueX(candidateDeg) - getValueX(0) >= minSpacing,
    ) ?? MAX_HEADING_STEP_DEG;
  const firstDeg = Math.ceil(valueRange.min / stepDeg) * stepDeg;
  return range(firstDeg, valueRange.max + 1, stepDeg).map((headingDeg) => ({
    offset: getValueX(headingDeg),
    label: formatHeading(headingDeg),
  }));
}

/** The ticks of the horizontal axis. */
export function getValueTicks(
  projection: Projection,
  speedUnit: SpeedUnit,
  minSpacing: number,
): Tick[] {
  return projection.quantity === 'heading'
    ? getHeadingTicks(projection, minSpacing)
    : getSpeedTicks(projection, speedUnit, minSpacing);
}
