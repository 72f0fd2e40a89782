import { getTurnDeg, normalizeDegrees } from '../geometry/angles';
import type { Layer } from './layer';

export type SteeringLimits =
  | { kind: 'sector'; left: Layer; right: Layer }
  /** No empty arc exceeds 180°: a combination of layers leads in any direction. */
  | { kind: 'all' };

/** The headings from `startDeg` clockwise through `sweepDeg`. */
export interface Sector {
  startDeg: number;
  sweepDeg: number;
}

/**
 * Returns `null` without layers. If the headings fit into less than 180°, the
 * turns from any one of them are in the same order as the sector, so the
 * smallest and largest turn border the largest empty arc and no sort is needed.
 */
export function getSteeringLimits(
  steerableLayers: readonly Layer[],
): SteeringLimits | null {
  const firstLayer = steerableLayers[0];
  if (!firstLayer) return null;

  let left = firstLayer;
  let right = firstLayer;
  let minTurnDeg = 0;
  let maxTurnDeg = 0;
  for (const layer of steerableLayers) {
    const turnDeg = getTurnDeg(firstLayer.headingDeg, layer.headingDeg);
    if (turnDeg < minTurnDeg) {
      left = layer;
      minTurnDeg = turnDeg;
    } else if (turnDeg > maxTurnDeg) {
      right = layer;
      maxTurnDeg = turnDeg;
    }
  }
  return maxTurnDeg - minTurnDeg < 180
    ? { kind: 'sector', left, right }
    : { kind: 'all' };
}

export function getSector(limits: SteeringLimits): Sector {
  if (limits.kind === 'all') return { startDeg: 0, sweepDeg: 360 };
  const startDeg = limits.left.headingDeg;
  return {
    startDeg,
    sweepDeg: normalizeDegrees(limits.right.headingDeg - startDeg),
  };
}

export function isWithinLimits(
  headingDeg: number,
  limits: SteeringLimits,
): boolean {
  const { startDeg, sweepDeg } = getSector(limits);
  return normalizeDegrees(headingDeg - startDeg) <= sweepDeg;
}

/**
 * True if the lowest and highest raw heading are not the steering limits:
 * north lies inside the sector, or every direction is reachable.
 */
export function crossesNorth(limits: SteeringLimits): boolean {
  return (
    limits.kind === 'all' || limits.left.headingDeg > limits.right.headingDeg
  );
}
