import { getDistanceM } from '../geometry/position';
import type { TrackPoint } from './track-point';

/** Running totals of a non-empty track, so that nothing has to scan it. */
export interface TrackSummary {
  pointCount: number;
  distanceM: number;
  firstAltitudeM: number;
  minAltitudeM: number;
  maxAltitudeM: number;
  maxSpeedMps: number;
  lastTime: number;
  lastLat: number;
  lastLon: number;
}

export function extendTrackSummary(
  summary: TrackSummary | null,
  point: TrackPoint,
): TrackSummary {
  const { altitudeM } = point;
  const distanceM = summary
    ? summary.distanceM +
      getDistanceM({ lat: summary.lastLat, lon: summary.lastLon }, point)
    : 0;
  return {
    pointCount: point.seq + 1,
    distanceM,
    firstAltitudeM: summary?.firstAltitudeM ?? altitudeM,
    minAltitudeM: Math.min(summary?.minAltitudeM ?? altitudeM, altitudeM),
    maxAltitudeM: Math.max(summary?.maxAltitudeM ?? altitudeM, altitudeM),
    maxSpeedMps: Math.max(summary?.maxSpeedMps ?? 0, point.speedMps ?? 0),
    lastTime: point.time,
    lastLat: point.lat,
    lastLon: point.lon,
  };
}
