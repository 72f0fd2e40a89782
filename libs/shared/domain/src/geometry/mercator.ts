import { getTurnDeg, RADIANS_PER_DEGREE } from './angles';
import { normalizeLongitude, type Position } from './position';

/** A north-up Web Mercator view. The world is 256 × 2^zoom points wide, as in Google Maps. */
export interface MapCamera {
  centre: Position;
  zoom: number;
}

/** Points from the camera's centre: `x` to the right and `y` downward. */
export interface ScreenOffset {
  x: number;
  y: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
/** The projection diverges at the poles. */
const MAX_LATITUDE = 85;

function clampLatitude(lat: number): number {
  return Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE);
}

function getPointsPerRadian(zoom: number): number {
  return (256 * 2 ** zoom) / (2 * Math.PI);
}

function getNorthing(lat: number): number {
  return Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE));
}

/** The projection takes the shorter way around the globe, also across the antimeridian. */
export function createProjection({
  centre,
  zoom,
}: MapCamera): (position: Position) => ScreenOffset {
  const scale = getPointsPerRadian(zoom);
  const centreNorthing = getNorthing(centre.lat);
  return ({ lat, lon }) => ({
    x: getTurnDeg(centre.lon, lon) * RADIANS_PER_DEGREE * scale,
    y: (centreNorthing - getNorthing(lat)) * scale,
  });
}

export function getPositionAtOffset(
  { centre, zoom }: MapCamera,
  { x, y }: ScreenOffset,
): Position {
  const scale = getPointsPerRadian(zoom);
  const northing = getNorthing(centre.lat) - y / scale;
  return {
    lat: clampLatitude(Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE),
    lon: normalizeLongitude(centre.lon + x / scale / RADIANS_PER_DEGREE),
  };
}

/** The scale at the camera's centre. */
export function getMetresPerPoint({ centre, zoom }: MapCamera): number {
  const latitudeRad = clampLatitude(centre.lat) * RADIANS_PER_DEGREE;
  return (EARTH_RADIUS_M * Math.cos(latitudeRad)) / getPointsPerRadian(zoom);
}
