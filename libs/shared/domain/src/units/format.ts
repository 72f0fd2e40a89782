import { format } from 'date-fns/format';
import { normalizeDegrees } from '../geometry/angles';
import {
  type AltitudeUnit,
  convertFromMps,
  FEET_PER_METRE,
  getDisplayAltitude,
  roundToInteger,
  type SpeedUnit,
} from './units';

/** Stands in for a value that is not available. */
export const NO_VALUE = '—';

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = {
  kmh: 'km/h',
  kn: 'kn',
};

export const METRES_PER_NAUTICAL_MILE = 1852;
const COMPASS_POINTS =
  'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** "12,345". Hermes implements Intl through a native call per number, so it is avoided. */
export function formatInteger(value: number): string {
  return String(value)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');
}

/** "3,000", without the unit. */
export function formatAltitude(altitudeFt: number, unit: AltitudeUnit): string {
  return formatInteger(getDisplayAltitude(altitudeFt, unit));
}

/** "3,000 ft" */
export function formatAltitudeWithUnit(
  altitudeFt: number,
  unit: AltitudeUnit,
): string {
  return `${formatAltitude(altitudeFt, unit)} ${unit}`;
}

/** "12.4", without the unit. */
export function formatSpeed(speedMps: number, unit: SpeedUnit): string {
  return convertFromMps(speedMps, unit).toFixed(1);
}

/** "349°". Rounding comes before normalisation, so the result is never "360°". */
export function formatHeading(headingDeg: number): string {
  return `${normalizeDegrees(Math.round(headingDeg))}°`;
}

/** "NNW" */
export function formatCompassPoint(headingDeg: number): string {
  const sectorIndex = Math.round(normalizeDegrees(headingDeg) / 22.5);
  return COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length]!;
}

/** The magnitude only: "250 ft/min" or "1.3 m/s". */
export function formatClimbRate(
  climbRateMps: number,
  unit: AltitudeUnit,
): string {
  const rateMps = Math.abs(climbRateMps);
  if (unit === 'm') return `${rateMps.toFixed(1)} m/s`;
  const rateFtPerMin =
    roundToInteger((rateMps * FEET_PER_METRE * 60) / 10) * 10;
  return `${formatInteger(rateFtPerMin)} ft/min`;
}

/** "2.9 km" or "1.57 NM": distances follow the speed unit. Short ones gain precision. */
export function formatDistance(distanceM: number, unit: SpeedUnit): string {
  if (unit === 'kn') {
    const distanceNm = distanceM / METRES_PER_NAUTICAL_MILE;
    return `${distanceNm.toFixed(distanceNm < 0.995 ? 2 : 1)} NM`;
  }
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? `${roundedM} m`
    : `${(distanceM / 1000).toFixed(1)} km`;
}

/** Local time as HH:mm:ss. */
export function formatClockTime(time: number): string {
  return format(time, 'HH:mm:ss');
}

/** H:mm:ss. The hours do not wrap at 24. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}

/** "40 s", "14 min", "2 h 5 min" or "3 d". */
export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return `${Math.floor(durationMs / 1000)} s`;
  if (hours < 1) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} d`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** For a table cell: "now", "3 min" or "2 h". */
export function formatAge(ageMs: number): string {
  if (ageMs < 60_000) return 'now';
  const isHoursOld = ageMs >= 100 * 60_000;
  if (isHoursOld)
    return formatDuration(Math.round(ageMs / 3_600_000) * 3_600_000);
  return `${Math.floor(ageMs / 60_000)} min`;
}

/** For a sentence: "just now" or "3 min ago". */
export function formatAgeAgo(ageMs: number): string {
  return ageMs < 60_000 ? 'just now' : `${formatAge(ageMs)} ago`;
}

/** "1 altitude" or "340 altitudes". */
export function formatBinCount(binCount: number): string {
  return `${formatInteger(binCount)} ${binCount === 1 ? 'altitude' : 'altitudes'}`;
}
