import type { Position } from '../geometry/position';

/** One position report. `null` means that the device did not report the value. */
export interface Fix extends Position {
  /** Milliseconds since the epoch. */
  time: number;
  /** Above mean sea level. */
  altitudeM: number | null;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
}

export interface ValidFix extends Fix {
  altitudeM: number;
}

export const MIN_ALTITUDE_M = -500;
export const MAX_ALTITUDE_M = 20_000;
const MAX_HORIZONTAL_ACCURACY_M = 50;
const MAX_VERTICAL_ACCURACY_M = 30;
/** The last millisecond of year 9999, the limit of a four-digit ISO 8601 year. */
const MAX_TIME = 253_402_300_799_999;

function isInRange(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}

/** An unreported accuracy passes. iOS marks invalid values with a negative one. */
function isAccurate(accuracyM: number | null, limitM: number): boolean {
  return accuracyM === null || isInRange(accuracyM, 0, limitM);
}

export function isValidTime(time: number): boolean {
  return isInRange(time, 0, MAX_TIME);
}

export function isValidFix(fix: Fix): fix is ValidFix {
  return (
    isValidTime(fix.time) &&
    isInRange(fix.lat, -90, 90) &&
    isInRange(fix.lon, -180, 180) &&
    isInRange(fix.altitudeM, MIN_ALTITUDE_M, MAX_ALTITUDE_M) &&
    isAccurate(fix.horizontalAccuracyM, MAX_HORIZONTAL_ACCURACY_M) &&
    isAccurate(fix.verticalAccuracyM, MAX_VERTICAL_ACCURACY_M)
  );
}
