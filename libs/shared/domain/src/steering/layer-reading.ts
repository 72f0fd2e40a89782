import { getAgeMs } from '../bins/age';
import type { AltitudeBin } from '../bins/altitude-bin';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import type { Vector } from '../geometry/velocity';

/** A value this much older than the newest one has half its weight. */
const HALF_WEIGHT_AGE_MS = 20_000;

/** The mean velocity of one layer's own bins. */
export interface LayerReading extends Vector {
  /** The time of the newest bin. */
  capturedAt: number;
}

/** `relativeAgeMs` is the age minus the age of the newest value in the same mean. */
export function getRecencyWeight(relativeAgeMs: number): number {
  return HALF_WEIGHT_AGE_MS / (HALF_WEIGHT_AGE_MS + relativeAgeMs);
}

/** The recency-weighted mean of the velocity vectors, or `null` without bins. */
export function computeLayerReading(
  bins: readonly AltitudeBin[],
  latestSampleTime: number,
): LayerReading | null {
  if (bins.length === 0) return null;
  const agesMs = bins.map((bin) => getAgeMs(bin.capturedAt, latestSampleTime));
  const minAgeMs = Math.min(...agesMs);

  let east = 0;
  let north = 0;
  let totalWeight = 0;
  // A launch runs this loop for every bin of the flight, so it allocates no vector.
  for (let index = 0; index < bins.length; index++) {
    const { headingDeg, speedMps } = bins[index]!;
    const headingRad = headingDeg * RADIANS_PER_DEGREE;
    const weight = getRecencyWeight(agesMs[index]! - minAgeMs);
    east += weight * speedMps * Math.sin(headingRad);
    north += weight * speedMps * Math.cos(headingRad);
    totalWeight += weight;
  }
  return {
    east: east / totalWeight,
    north: north / totalWeight,
    capturedAt: bins[agesMs.indexOf(minAgeMs)]!.capturedAt,
  };
}
