import type { Session } from '../session/session';
import type { TrackPoint } from './track-point';

export interface FlightTimeline {
  /** For each point, the time since the first one. It never decreases. */
  offsetsMs: number[];
  /** From Start to Stop. */
  durationMs: number;
}

/**
 * `points` is a non-empty track, which may omit points. Where the clock was set
 * back between two of them, the preceding sample interval stands in.
 */
export function getFlightTimeline(
  { startedAt, stoppedAt }: Session,
  points: readonly TrackPoint[],
): FlightTimeline {
  const firstPoint = points[0]!;
  let previousPoint = firstPoint;
  let intervalMs = 0;
  let setBackMs = 0;
  const offsetsMs = points.map((point) => {
    const elapsedMs = point.time - previousPoint.time;
    const sampleCount = point.seq - previousPoint.seq;
    if (elapsedMs > 0) intervalMs = elapsedMs / sampleCount;
    else setBackMs += intervalMs * sampleCount - elapsedMs;
    previousPoint = point;
    return point.time - firstPoint.time + setBackMs;
  });
  const sessionMs = (stoppedAt ?? previousPoint.time) - startedAt + setBackMs;
  // The track is longer if the clock was set back and the fixes do not show it.
  return { offsetsMs, durationMs: Math.max(sessionMs, offsetsMs.at(-1)!) };
}
