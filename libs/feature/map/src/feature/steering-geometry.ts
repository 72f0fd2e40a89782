import {
  getDestination,
  type Position,
  type Sector,
  type Velocity,
} from '@windlayer/domain';

const COURSE_LINE_DURATION_S = 5 * 60;
const MAX_ARC_STEP_DEG = 5;

/** A wedge from `apex`, or a disc if the sector holds all directions. */
export function getSectorOutline(
  apex: Position,
  { startDeg, sweepDeg }: Sector,
  radiusM: number,
): Position[] {
  const stepCount = Math.max(1, Math.ceil(sweepDeg / MAX_ARC_STEP_DEG));
  const arc = Array.from({ length: stepCount + 1 }, (_, index) =>
    getDestination(apex, startDeg + (sweepDeg * index) / stepCount, radiusM),
  );
  return sweepDeg >= 360 ? arc : [apex, ...arc];
}

/** Where the present velocity leads in five minutes. */
export function getCourseLine(
  position: Position,
  { headingDeg, speedMps }: Velocity,
): Position[] {
  const distanceM = speedMps * COURSE_LINE_DURATION_S;
  return [position, getDestination(position, headingDeg, distanceM)];
}
