/** Older readings look different on every screen. */
export const STALE_AGE_MS = 15 * 60_000;

/** The age of a reading stamped after the reference time: the clock was set back. */
const FUTURE_READING_AGE_MS = 60 * 60_000;

export function getAgeMs(capturedAt: number, referenceTime: number): number {
  return capturedAt > referenceTime
    ? FUTURE_READING_AGE_MS
    : referenceTime - capturedAt;
}

export function isStale(ageMs: number): boolean {
  return ageMs > STALE_AGE_MS;
}
