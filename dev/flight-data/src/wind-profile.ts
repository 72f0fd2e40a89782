import type { Velocity } from '@windlayer/domain';
import { scaleLinear } from 'd3-scale';

/** `headingDeg` is not normalised, so that it interpolates across north. */
export interface WindLevel extends Velocity {
  altitudeFt: number;
}

export type WindProfile = (altitudeFt: number) => Velocity;

/** Interpolates between `levels`, which ascend by altitude. */
export function createWindProfile(levels: readonly WindLevel[]): WindProfile {
  const altitudes = levels.map((level) => level.altitudeFt);
  const getHeadingDeg = scaleLinear(
    altitudes,
    levels.map((level) => level.headingDeg),
  ).clamp(true);
  const getSpeedMps = scaleLinear(
    altitudes,
    levels.map((level) => level.speedMps),
  ).clamp(true);
  return (altitudeFt) => ({
    headingDeg: getHeadingDeg(altitudeFt),
    speedMps: getSpeedMps(altitudeFt),
  });
}
