import type { Position } from '../geometry/position';
import type { Velocity } from '../geometry/velocity';

/** Below this speed a GPS course is noise. */
export const MIN_MOVING_SPEED_MPS = 0.5;

/** A valid fix that passed the interval and jump checks. */
export interface Sample extends Position {
  time: number;
  altitudeM: number;
  /** `null` if the device reported none and none could be derived. */
  velocity: Velocity | null;
  /** The derived velocity is implausible: it serves only to check the next fix. */
  isSpike: boolean;
  /** Smoothed vertical speed. Positive is a climb. `null` without a previous sample. */
  climbRateMps: number | null;
}

export interface AcceptedSample extends Sample {
  velocity: Velocity;
}

/** An accepted sample replaces its bin and extends the track. */
export function isAcceptedSample(sample: Sample): sample is AcceptedSample {
  return (
    !sample.isSpike &&
    sample.velocity !== null &&
    sample.velocity.speedMps >= MIN_MOVING_SPEED_MPS
  );
}

/** The balloon is measurably at rest, as opposed to its velocity being unknown. */
export function isCalmSample({ isSpike, velocity }: Sample): boolean {
  return (
    !isSpike && velocity !== null && velocity.speedMps < MIN_MOVING_SPEED_MPS
  );
}

/** The balloon's own velocity, or `null` while it is calm, unknown or implausible. */
export function getCurrentVelocity(sample: Sample | null): Velocity | null {
  return sample && isAcceptedSample(sample) ? sample.velocity : null;
}
