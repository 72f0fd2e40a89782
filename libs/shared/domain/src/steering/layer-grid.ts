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

/** The number of steps from sea level to the layer that contains `altitudeFt`. */
export function getGridIndex(altitudeFt: number, unit: AltitudeUnit): number {
  return roundToInteger(altitudeFt / getLayerStepFt(unit));
}

export function getGridAltitudeFt(
  gridIndex: number,
  unit: AltitudeUnit,
): number {
  return roundToInteger(gridIndex * getLayerStepFt(unit));
}

/** The lowest whole foot of the layer. A boundary belongs to the layer above it. */
export function getGridFloorFt(gridIndex: number, unit: AltitudeUnit): number {
  return Math.ceil((gridIndex - 0.5) * getLayerStepFt(unit));
}

/** The grid altitude of the layer that contains `altitudeFt`, in whole feet. */
export function getLayerAltitudeFt(
  altitudeFt: number,
  unit: AltitudeUnit,
): number {
  return getGridAltitudeFt(getGridIndex(altitudeFt, unit), unit);
}
