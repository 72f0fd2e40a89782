import { normalizeDegrees } from '../geometry/angles';
import { getBearingDeg, getDistanceM } from '../geometry/position';
import { getVelocityDifferenceMps, type Velocity } from '../geometry/velocity';
import type { ValidFix } from './fix';
import { MIN_MOVING_SPEED_MPS, type Sample } from './sample';

/** An older or newer previous sample is ignored, so it cannot block capture. */
const SAMPLE_EXPIRY_MS = 30_000;
/** Fixes arrive about once a second, with jitter. */
const INTERVAL_TOLERANCE_S = 0.25;
const MAX_HORIZONTAL_SPEED_MPS = 100;
const MAX_VERTICAL_SPEED_MPS = 25;
const MAX_VELOCITY_CHANGE_MPS = 4;
const CLIMB_RATE_TIME_CONSTANT_S = 6;
const ZERO_VELOCITY: Velocity = { headingDeg: 0, speedMps: 0 };

function getReportedValue(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}

function createVelocity(
  speedMps: number | null,
  courseDeg: number | null,
): Velocity | null {
  if (speedMps === null) return null;
  if (courseDeg !== null) {
    return { speedMps, headingDeg: normalizeDegrees(courseDeg) };
  }
  // A calm sample needs no course: it is never stored or shown with one.
  return speedMps < MIN_MOVING_SPEED_MPS ? { speedMps, headingDeg: 0 } : null;
}

/**
 * Applies the interval, jump, velocity and spike steps to `fix`.
 * Returns `null` if the fix is dropped; `previous` then stays the previous sample.
 */
export function createSample(
  fix: ValidFix,
  previous: Sample | null,
  sampleIntervalS: number,
): Sample | null {
  const { time, lat, lon, altitudeM } = fix;
  const reportedSpeedMps = getReportedValue(fix.speedMps);
  const reportedCourseDeg = getReportedValue(fix.courseDeg);

  if (previous === null || Math.abs(time - previous.time) > SAMPLE_EXPIRY_MS) {
    const velocity = createVelocity(reportedSpeedMps, reportedCourseDeg);
    return {
      time,
      lat,
      lon,
      altitudeM,
      velocity,
      isSpike: false,
      climbRateMps: null,
    };
  }

  const elapsedS = (time - previous.time) / 1000;
  if (elapsedS < sampleIntervalS - INTERVAL_TOLERANCE_S) return null;

  const derivedSpeedMps = getDistanceM(previous, fix) / elapsedS;
  const verticalSpeedMps = (altitudeM - previous.altitudeM) / elapsedS;
  if (
    derivedSpeedMps > MAX_HORIZONTAL_SPEED_MPS ||
    Math.abs(verticalSpeedMps) > MAX_VERTICAL_SPEED_MPS
  ) {
    return null;
  }

  // Identical positions have no bearing; the formula would return north.
  const velocity = createVelocity(
    reportedSpeedMps ?? derivedSpeedMps,
    reportedCourseDeg ??
      (derivedSpeedMps > 0 ? getBearingDeg(previous, fix) : null),
  );
  const isSpike =
    reportedSpeedMps === null &&
    velocity !== null &&
    getVelocityDifferenceMps(velocity, previous.velocity ?? ZERO_VELOCITY) >
      MAX_VELOCITY_CHANGE_MPS;

  const smoothingFactor = 1 - Math.exp(-elapsedS / CLIMB_RATE_TIME_CONSTANT_S);
  const previousRateMps = previous.climbRateMps ?? 0;
  const climbRateMps =
    previousRateMps + smoothingFactor * (verticalSpeedMps - previousRateMps);

  return { time, lat, lon, altitudeM, velocity, isSpike, climbRateMps };
}
