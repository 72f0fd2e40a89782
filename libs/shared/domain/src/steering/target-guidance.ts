import { MIN_MOVING_SPEED_MPS } from '../capture/sample';
import { getTurnDeg, RADIANS_PER_DEGREE } from '../geometry/angles';
import {
  getBearingDeg,
  getDistanceM,
  type Position,
} from '../geometry/position';
import type { Velocity } from '../geometry/velocity';
import type { AltitudeUnit } from '../units/units';
import { type BestLayerInput, chooseBestLayer } from './best-layer';
import type { Layer } from './layer';
import { getLayerAltitudeFt } from './layer-grid';
import { isWithinLimits, type SteeringLimits } from './steering-limits';

export type TargetStatus =
  /** No steerable layer exists. */
  | 'noLayers'
  /** The bearing is inside the steering limits. */
  | 'reachable'
  /** The bearing is outside the limits, but a layer still leads closer. */
  | 'outOfReach'
  /** Every steerable layer leads away from the target. */
  | 'passed';

/** The closest approach to the target on a constant heading. */
export interface Miss {
  /** The balloon passes on this side of the target, seen in the direction of travel. */
  side: 'left' | 'right';
  distanceM: number;
  /** The heading leads away from the target, so `distanceM` is the present distance. */
  isReceding: boolean;
}

export interface TargetGuidance {
  status: TargetStatus;
  distanceM: number;
  bearingDeg: number;
  /** `null` only with the status 'noLayers'. */
  bestLayer: Layer | null;
  /** Positive if `bestLayer` is above the balloon. */
  altitudeDifferenceFt: number | null;
  isInBestLayer: boolean;
  /** Until the closest approach in `bestLayer`; `null` if that layer leads away. */
  timeToArriveMs: number | null;
  bestLayerMiss: Miss | null;
  /** `null` if the balloon is calm or its velocity is unknown. */
  presentMiss: Miss | null;
}

export interface TargetGuidanceInput extends Omit<
  BestLayerInput,
  'bearingDeg'
> {
  position: Position;
  velocity: Velocity | null;
  target: Position;
  /** The limits of `steerableLayers`. */
  limits: SteeringLimits | null;
  unit: AltitudeUnit;
}

function isReceding({ headingDeg }: Velocity, bearingDeg: number): boolean {
  return Math.abs(getTurnDeg(bearingDeg, headingDeg)) >= 90;
}

function getMiss(
  velocity: Velocity,
  bearingDeg: number,
  distanceM: number,
): Miss {
  const offsetDeg = getTurnDeg(bearingDeg, velocity.headingDeg);
  const side = offsetDeg < 0 ? 'left' : 'right';
  if (isReceding(velocity, bearingDeg))
    return { side, distanceM, isReceding: true };
  return {
    side,
    distanceM: distanceM * Math.abs(Math.sin(offsetDeg * RADIANS_PER_DEGREE)),
    isReceding: false,
  };
}

function getTimeToArriveMs(
  velocity: Velocity,
  bearingDeg: number,
  distanceM: number,
): number | null {
  if (isReceding(velocity, bearingDeg)) return null;
  const offsetRad = (velocity.headingDeg - bearingDeg) * RADIANS_PER_DEGREE;
  return ((distanceM * Math.cos(offsetRad)) / velocity.speedMps) * 1000;
}

function getStatus(
  limits: SteeringLimits | null,
  bearingDeg: number,
): TargetStatus {
  if (limits === null) return 'noLayers';
  if (limits.kind === 'all' || isWithinLimits(bearingDeg, limits))
    return 'reachable';
  // Outside the sector, the heading nearest to the bearing is one of the limits.
  return isReceding(limits.left, bearingDeg) &&
    isReceding(limits.right, bearingDeg)
    ? 'passed'
    : 'outOfReach';
}

export function getTargetGuidance(input: TargetGuidanceInput): TargetGuidance {
  const { position, altitudeFt, velocity, target, limits, unit } = input;
  const distanceM = getDistanceM(position, target);
  const bearingDeg = getBearingDeg(position, target);
  const bestLayer = chooseBestLayer({ ...input, bearingDeg });
  const isMoving =
    velocity !== null && velocity.speedMps >= MIN_MOVING_SPEED_MPS;
  return {
    status: getStatus(limits, bearingDeg),
    distanceM,
    bearingDeg,
    bestLayer,
    altitudeDifferenceFt: bestLayer && bestLayer.altitudeFt - altitudeFt,
    isInBestLayer:
      bestLayer?.altitudeFt === getLayerAltitudeFt(altitudeFt, unit),
    timeToArriveMs:
      bestLayer && getTimeToArriveMs(bestLayer, bearingDeg, distanceM),
    bestLayerMiss: bestLayer && getMiss(bestLayer, bearingDeg, distanceM),
    presentMiss: isMoving ? getMiss(velocity, bearingDeg, distanceM) : null,
  };
}
