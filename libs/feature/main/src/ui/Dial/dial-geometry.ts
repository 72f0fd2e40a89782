import { convertToVector, type Sector } from '@windlayer/domain';
import { range } from 'd3-array';

/** The dial is drawn around (0, 0) in a square view box, north up. */
export const DIAL_RADIUS = 100;
export const DIAL_VIEW_BOX = '-100 -100 200 200';
export const ARROW_PATH = 'M0 -56L26 44L0 28L-26 44Z';

/** A single layer still shows as a sliver. */
const MIN_SWEEP_DEG = 2;

export function getDialPoint(
  headingDeg: number,
  radius: number,
): { x: number; y: number } {
  const { east, north } = convertToVector({ headingDeg, speedMps: radius });
  return { x: east, y: -north };
}

function formatDialPoint(headingDeg: number, radius: number): string {
  const { x, y } = getDialPoint(headingDeg, radius);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createTickPath(stepDeg: number, length: number): string {
  const outerRadius = DIAL_RADIUS - 4;
  return range(0, 360, stepDeg)
    .map(
      (angleDeg) =>
        `M${formatDialPoint(angleDeg, outerRadius)}L${formatDialPoint(angleDeg, outerRadius - length)}`,
    )
    .join('');
}

/** Two arcs, because one cannot describe the full circle of "all directions". */
export function createSectorPath({ startDeg, sweepDeg }: Sector): string {
  const drawnSweepDeg = Math.max(sweepDeg, MIN_SWEEP_DEG);
  const [start, middle, end] = [0, 0.5, 1].map((fraction) =>
    formatDialPoint(
      Math.round(startDeg) + Math.round(drawnSweepDeg) * fraction,
      DIAL_RADIUS,
    ),
  );
  const arc = `A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1`;
  return `M0 0L${start}${arc} ${middle}${arc} ${end}Z`;
}
