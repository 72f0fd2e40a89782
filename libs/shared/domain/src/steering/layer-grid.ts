import {
  type AltitudeUnit,
  convertToFeet,
  roundToInteger,
} from '../units/units';

const LAYER_STEPS: Record<AltitudeUnit, number> = { ft: 100, m: 30 };

/** 100 ft, or 30 m in feet, not rounded. */
export function getLayerStepFt(unit: AltitudeUnit): number {
  return convertToFeet(LAYER_STEPS[unit], unit);
}

/** The grid altitude of the layer that contains `altitudeFt`, in whole feet. */
export function getLayerAltitudeFt(
  altitudeFt: number,
  unit: AltitudeUnit,
): number {
  const stepFt = getLayerStepFt(unit);
  return roundToInteger(Math.round(altitudeFt / stepFt) * stepFt);
}
