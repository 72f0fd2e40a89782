import {
  convertToFeet,
  createLayerCalculator,
  getDestination,
  getDistanceM,
  getSteerableLayers,
  getSteeringLimits,
  getTargetGuidance,
  type Position,
} from '@windlayer/domain';
import { range } from 'd3-array';
import { randomLcg, randomUniform } from 'd3-random';
import {
  advanceBalloon,
  AT_REST,
  type Balloon,
  LAUNCH_POSITION,
} from './balloon';
import { captureFix, INITIAL_CAPTURE_STATE } from './capture-state';
import { createGpsReceiver } from './gps-receiver';
import { createCorrelatedNoise, type RandomSource } from './noise';
import { createWindProfile, type WindProfile } from './wind-profile';

const BOUNDS = { lowerFt: 1000, upperFt: 4000 };
const LEVEL_SPACING_FT = 500;
const MAX_CLIMB_FT_PER_S = convertToFeet(2, 'm');
const TARGET_DISTANCE_M = 3000;
/** The approach ends once the balloon is this much further away than its closest point. */
const END_MARGIN_M = 300;

type ApproachStrategy = 'followSuggestion' | 'holdAltitude';

/** From each level to the next, the heading changes by up to 30° either way. */
function createRandomWindProfile(random: RandomSource): WindProfile {
  const getTurnDeg = randomUniform.source(random)(-30, 30);
  const getSpeedMps = randomUniform.source(random)(2, 6);
  let headingDeg = random() * 360;
  return createWindProfile(
    range(BOUNDS.lowerFt, BOUNDS.upperFt + 1, LEVEL_SPACING_FT).map(
      (altitudeFt) => {
        headingDeg += getTurnDeg();
        return { altitudeFt, headingDeg, speedMps: getSpeedMps() };
      },
    ),
  );
}

/**
 * Returns the closest distance in metres to a target 3 km away.
 *
 * The balloon first climbs through the whole profile and returns to a random
 * altitude. The target lies on the true heading of another random altitude, so
 * it is reachable. Steering sees only what the capture rules make of noisy fixes.
 * Both strategies get the same winds, errors and target for one `seed`.
 */
export function simulateApproach(
  seed: number,
  strategy: ApproachStrategy,
): number {
  const random = randomLcg(seed);
  const getWind = createRandomWindProfile(random);
  const getRandomAltitudeFt = randomUniform.source(random)(
    BOUNDS.lowerFt,
    BOUNDS.upperFt,
  );
  const startAltitudeFt = getRandomAltitudeFt();
  const targetBearingDeg = getWind(getRandomAltitudeFt()).headingDeg;
  const getHeadingNoiseDeg = createCorrelatedNoise(random, 3, 90);
  const measureFix = createGpsReceiver(random);
  const calculateLayers = createLayerCalculator();

  let balloon: Balloon = {
    position: LAUNCH_POSITION,
    altitudeFt: BOUNDS.lowerFt,
    velocity: AT_REST,
  };
  let capture = INITIAL_CAPTURE_STATE;
  let time = 0;

  function flyOneSecond(goalFt: number): void {
    const altitudeFt = Math.min(
      Math.max(goalFt, balloon.altitudeFt - MAX_CLIMB_FT_PER_S),
      balloon.altitudeFt + MAX_CLIMB_FT_PER_S,
    );
    const { headingDeg, speedMps } = getWind(altitudeFt);
    const wind = { headingDeg: headingDeg + getHeadingNoiseDeg(), speedMps };
    balloon = advanceBalloon(balloon, altitudeFt, wind);
    time += 1000;
    capture = captureFix(capture, measureFix(balloon, time));
  }

  function getSuggestedAltitudeFt(
    target: Position,
    previousAltitudeFt: number | null,
  ): number {
    const sample = capture.latestSample!;
    const layers = calculateLayers(capture.groups, 'ft', sample.time);
    const steerableLayers = getSteerableLayers(layers, BOUNDS);
    return getTargetGuidance({
      position: sample,
      altitudeFt: convertToFeet(sample.altitudeM, 'm'),
      velocity: sample.velocity,
      target,
      steerableLayers,
      limits: getSteeringLimits(steerableLayers),
      referenceTime: time,
      previousAltitudeFt,
      unit: 'ft',
    }).bestLayer!.altitudeFt;
  }

  for (const goalFt of [BOUNDS.upperFt, startAltitudeFt]) {
    while (balloon.altitudeFt !== goalFt) flyOneSecond(goalFt);
  }

  const target = getDestination(
    balloon.position,
    targetBearingDeg,
    TARGET_DISTANCE_M,
  );
  let suggestedFt: number | null = null;
  let distanceM = TARGET_DISTANCE_M;
  let closestDistanceM = distanceM;
  while (distanceM < closestDistanceM + END_MARGIN_M) {
    if (strategy === 'followSuggestion')
      suggestedFt = getSuggestedAltitudeFt(target, suggestedFt);
    flyOneSecond(suggestedFt ?? startAltitudeFt);
    distanceM = getDistanceM(balloon.position, target);
    closestDistanceM = Math.min(closestDistanceM, distanceM);
  }
  return closestDistanceM;
}
