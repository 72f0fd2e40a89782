export type AltitudeUnit = 'ft' | 'm';
export type SpeedUnit = 'kmh' | 'kn';

export const FEET_PER_METRE = 3.28084;
const MPS_PER_KNOT = 0.514444;
const KMH_PER_MPS = 3.6;

/** Rounds to an integer and never returns -0. */
export function roundToInteger(value: number): number {
  return Math.round(value) + 0;
}

export function convertFromFeet(
  altitudeFt: number,
  unit: AltitudeUnit,
): number {
  return unit === 'ft' ? altitudeFt : altitudeFt / FEET_PER_METRE;
}

export function convertToFeet(altitude: number, unit: AltitudeUnit): number {
  return unit === 'ft' ? altitude : altitude * FEET_PER_METRE;
}

/** The whole number that the pilot sees for `altitudeFt`. */
export function getDisplayAltitude(
  altitudeFt: number,
  unit: AltitudeUnit,
): number {
  return roundToInteger(convertFromFeet(altitudeFt, unit));
}

export function convertFromMps(speedMps: number, unit: SpeedUnit): number {
  return unit === 'kmh' ? speedMps * KMH_PER_MPS : speedMps / MPS_PER_KNOT;
}
