import { least } from 'd3-array';
import { getAgeMs } from '../bins/age';
import { type BinGroups, getBinsInRange } from '../bins/bin-groups';
import { convertToVector, convertToVelocity } from '../geometry/velocity';
import type { AltitudeUnit } from '../units/units';
import type { Layer } from './layer';
import { getLayerAltitudeFt } from './layer-grid';

/** A bin affects only the layers within this distance. */
export const WIND_RADIUS_FT = 150;
const ALTITUDE_SIGMA_FT = 100;
const AGE_TIME_CONSTANT_MS = 300_000;

/** The layer at the grid altitude `altitudeFt`, or `null` if it was not flown. */
export function computeLayer(
  groups: BinGroups,
  altitudeFt: number,
  unit: AltitudeUnit,
  latestSampleTime: number,
): Layer | null {
  const bins = getBinsInRange(
    groups,
    altitudeFt - WIND_RADIUS_FT,
    altitudeFt + WIND_RADIUS_FT,
  );
  const newestBin = least(
    bins.filter(
      (bin) => getLayerAltitudeFt(bin.altitudeFt, unit) === altitudeFt,
    ),
    (bin) => getAgeMs(bin.capturedAt, latestSampleTime),
  );
  if (!newestBin) return null;

  const ages = bins.map((bin) => getAgeMs(bin.capturedAt, latestSampleTime));
  const minAgeMs = Math.min(...ages);
  let east = 0;
  let north = 0;
  let totalWeight = 0;
  bins.forEach((bin, index) => {
    const weight = Math.exp(
      (minAgeMs - ages[index]!) / AGE_TIME_CONSTANT_MS -
        ((bin.altitudeFt - altitudeFt) / ALTITUDE_SIGMA_FT) ** 2 / 2,
    );
    const vector = convertToVector(bin);
    east += weight * vector.east;
    north += weight * vector.north;
    totalWeight += weight;
  });
  return {
    altitudeFt,
    capturedAt: newestBin.capturedAt,
    ...convertToVelocity({
      east: east / totalWeight,
      north: north / totalWeight,
    }),
  };
}
