import { mean, min } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { convertToVelocity, type Velocity } from '../geometry/velocity';
import type { BandSize } from '../settings/settings';
import {
  type AltitudeUnit,
  convertToFeet,
  getDisplayAltitude,
} from '../units/units';
import { getAgeMs } from './age';
import type { AltitudeBin } from './altitude-bin';
import { type BinGroups, getBinsInRange } from './bin-groups';

/** Below this length of the mean unit vector, the headings cancel out. */
const MIN_HEADING_CONSISTENCY = 0.1;

export interface BandAverage extends Velocity {
  isVariable: boolean;
}

/** The bins within half a band of the displayed centre altitude. */
export function getBandBins(
  groups: BinGroups,
  centreFt: number,
  bandSize: BandSize,
  unit: AltitudeUnit,
): AltitudeBin[] {
  const centre = getDisplayAltitude(centreFt, unit);
  return getBinsInRange(
    groups,
    convertToFeet(centre - bandSize / 2, unit),
    convertToFeet(centre + bandSize / 2, unit),
  );
}

/** Circular mean of the headings and arithmetic mean of the speeds. */
export function averageBins(bins: readonly AltitudeBin[]): BandAverage | null {
  if (bins.length === 0) return null;
  const meanUnitVector = convertToVelocity({
    east: mean(bins, (bin) => Math.sin(bin.headingDeg * RADIANS_PER_DEGREE))!,
    north: mean(bins, (bin) => Math.cos(bin.headingDeg * RADIANS_PER_DEGREE))!,
  });
  return {
    headingDeg: meanUnitVector.headingDeg,
    speedMps: mean(bins, (bin) => bin.speedMps)!,
    isVariable: meanUnitVector.speedMps < MIN_HEADING_CONSISTENCY,
  };
}

export function getNewestAgeMs(
  bins: readonly AltitudeBin[],
  referenceTime: number,
): number | null {
  return min(bins, (bin) => getAgeMs(bin.capturedAt, referenceTime)) ?? null;
}
