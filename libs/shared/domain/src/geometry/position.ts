import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { normalizeDegrees } from './angles';

/** WGS84 coordinates in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** Haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Initial great-circle bearing in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  return normalizeDegrees(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

/** Maps any longitude into [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : normalizeDegrees(lon + 180) - 180;
}

export function getDestination(
  from: Position,
  bearingDeg: number,
  distanceM: number,
): Position {
  const [lon, lat] = destination([from.lon, from.lat], distanceM, bearingDeg, {
    units: 'meters',
  }).geometry.coordinates as [number, number];
  return { lat, lon: normalizeLongitude(lon) };
}
