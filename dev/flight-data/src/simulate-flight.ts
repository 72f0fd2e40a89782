import type { Fix } from '@windlayer/domain';
import { bisector } from 'd3-array';
import { randomLcg } from 'd3-random';
import {
  advanceBalloon,
  AT_REST,
  type Balloon,
  LAUNCH_POSITION,
} from './balloon';
import { createGpsReceiver } from './gps-receiver';
import { createCorrelatedNoise } from './noise';
import { createWindProfile } from './wind-profile';

const GROUND_FT = 980;
const DEFAULT_DURATION_S = 72 * 60;

/** [minute, altitudeFt]. The balloon levels off at every waypoint. */
const FLIGHT_PLAN: readonly (readonly [number, number])[] = [
  [0, GROUND_FT],
  [0.25, GROUND_FT],
  [4, 1900],
  [6, 1820],
  [9, 1350],
  [11, 1420],
  [16, 2450],
  [19, 2300],
  [23, 2750],
  [25, 2680],
  [32, 4000],
  [35, 3880],
  [39, 3350],
  [41, 3460],
  [46, 2850],
  [47, 2880],
  [51, 2480],
  [53, 2540],
  [58, 1600],
  [60, 1660],
  [64, GROUND_FT],
];

const getMeanWind = createWindProfile([
  { altitudeFt: 1000, headingDeg: -22, speedMps: 2 },
  { altitudeFt: 1400, headingDeg: -33, speedMps: 2.4 },
  { altitudeFt: 1800, headingDeg: -36, speedMps: 2.6 },
  { altitudeFt: 2100, headingDeg: -12, speedMps: 2.4 },
  { altitudeFt: 2400, headingDeg: 26, speedMps: 2.9 },
  { altitudeFt: 2700, headingDeg: 8, speedMps: 3.5 },
  { altitudeFt: 3000, headingDeg: -6, speedMps: 3.7 },
  { altitudeFt: 3400, headingDeg: -24, speedMps: 4.4 },
  { altitudeFt: 4000, headingDeg: -12, speedMps: 5.9 },
]);
/** The whole profile veers during the flight. */
const VEER_DEG_PER_S = 7 / 3600;

const waypointBisector = bisector(
  ([minute]: readonly [number, number]) => minute,
);

function getPlannedAltitudeFt(elapsedS: number): number {
  const minute = elapsedS / 60;
  const nextIndex = waypointBisector.right(FLIGHT_PLAN, minute);
  if (nextIndex === FLIGHT_PLAN.length) return GROUND_FT;
  const [startMinute, startFt] = FLIGHT_PLAN[nextIndex - 1]!;
  const [endMinute, endFt] = FLIGHT_PLAN[nextIndex]!;
  const progress = (minute - startMinute) / (endMinute - startMinute);
  return startFt + ((endFt - startFt) * (1 - Math.cos(Math.PI * progress))) / 2;
}

export interface SimulatedFlightOptions {
  /** The time of the first fix. */
  startTime: number;
  /** An integer that selects the turbulence and the GPS errors. */
  seed?: number;
  /** Truncates the flight, or extends the time at rest after the landing. */
  durationS?: number;
}

/** One fix a second: launch after 15 s, landing at minute 64, then rest. */
export function simulateFlight({
  startTime,
  seed = 1,
  durationS = DEFAULT_DURATION_S,
}: SimulatedFlightOptions): Fix[] {
  const random = randomLcg(seed);
  const measureFix = createGpsReceiver(random);
  const getHeadingNoiseDeg = createCorrelatedNoise(random, 3, 90);
  const getSpeedNoiseMps = createCorrelatedNoise(random, 0.15, 90);

  const fixes: Fix[] = [];
  let balloon: Balloon = {
    position: LAUNCH_POSITION,
    altitudeFt: GROUND_FT,
    velocity: AT_REST,
  };
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    const altitudeFt = getPlannedAltitudeFt(elapsedS);
    const { headingDeg, speedMps } = getMeanWind(altitudeFt);
    const wind = {
      headingDeg: headingDeg + VEER_DEG_PER_S * elapsedS + getHeadingNoiseDeg(),
      speedMps: speedMps + getSpeedNoiseMps(),
    };
    balloon =
      altitudeFt > GROUND_FT
        ? advanceBalloon(balloon, altitudeFt, wind)
        : { ...balloon, altitudeFt, velocity: AT_REST };
    fixes.push(measureFix(balloon, startTime + elapsedS * 1000));
  }
  return fixes;
}
