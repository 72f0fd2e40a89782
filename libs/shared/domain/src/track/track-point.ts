import type { AcceptedSample } from '../capture/sample';
import type { Position } from '../geometry/position';

/** Capture stops at this length: over five days at a 1 s interval. */
export const MAX_TRACK_POINT_COUNT = 500_000;

export interface TrackPoint extends Position {
  /** Zero-based index in the track, with no gaps. */
  seq: number;
  altitudeM: number;
  time: number;
  speedMps: number | null;
  courseDeg: number | null;
}

export function createTrackPoint(
  sample: AcceptedSample,
  seq: number,
): TrackPoint {
  return {
    seq,
    lat: sample.lat,
    lon: sample.lon,
    altitudeM: sample.altitudeM,
    time: sample.time,
    speedMps: sample.velocity.speedMps,
    courseDeg: sample.velocity.headingDeg,
  };
}
