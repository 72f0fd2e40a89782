export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps any angle into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return angleDeg > 0 && angleDeg < 360
    ? angleDeg
    : ((angleDeg % 360) + 360) % 360;
}

/** Shortest turn from `fromDeg` to `toDeg`, in [-180, 180). Positive is right. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}
