import {
  type AltitudeBin,
  type AltitudeUnit,
  convertToVector,
  convertToVelocity,
  getAgeMs,
  getLayerAltitudeFt,
  getLayerStepFt,
  type Layer,
  type Vector,
} from '@windlayer/domain';
import { groups, least, min, sum } from 'd3-array';

interface Reading extends Vector {
  capturedAt: number;
}

function computeRecencyWeights(
  entries: readonly { capturedAt: number }[],
  time: number,
): number[] {
  const agesMs = entries.map((entry) => getAgeMs(entry.capturedAt, time));
  const minAgeMs = min(agesMs)!;
  return agesMs.map((ageMs) => 1 / (20_000 + ageMs - minAgeMs));
}

function computeMean(values: number[], weights: number[]): number {
  return sum(values, (value, index) => value * weights[index]!) / sum(weights);
}

function computeMeanVector(vectors: Vector[], weights: number[]): Vector {
  return {
    east: computeMean(
      vectors.map(({ east }) => east),
      weights,
    ),
    north: computeMean(
      vectors.map(({ north }) => north),
      weights,
    ),
  };
}

function computeReading(bins: AltitudeBin[], time: number): Reading {
  return {
    ...computeMeanVector(
      bins.map(convertToVector),
      computeRecencyWeights(bins, time),
    ),
    capturedAt: least(bins, (bin) => getAgeMs(bin.capturedAt, time))!
      .capturedAt,
  };
}

/**
 * The layer formula of docs/steering.md with no cache, written independently of
 * the app's calculator: the oracle of its property tests and its speed baseline.
 * `bins` must be ascending by altitude.
 */
export function computeLayersFromAllBins(
  bins: readonly AltitudeBin[],
  unit: AltitudeUnit,
  latestSampleTime: number,
): Layer[] {
  const stepFt = getLayerStepFt(unit);
  const readings = groups(bins, (bin) =>
    getLayerAltitudeFt(bin.altitudeFt, unit),
  ).map(([altitudeFt, layerBins]) => ({
    altitudeFt,
    gridIndex: Math.round(altitudeFt / stepFt),
    ...computeReading(layerBins, latestSampleTime),
  }));

  return readings.map(({ altitudeFt, gridIndex, capturedAt, ...ownVector }) => {
    const nearby = readings.filter(
      (reading) => Math.abs(reading.gridIndex - gridIndex) <= 2,
    );
    const offsets = nearby.map((reading) => reading.gridIndex - gridIndex);
    const weights = computeRecencyWeights(nearby, latestSampleTime).map(
      (weight, index) => weight * Math.exp(-0.5 * (offsets[index]! / 1.5) ** 2),
    );
    // The value of a ridge regression line at offset 0, expressed as a weighted mean.
    const meanOffset = computeMean(offsets, weights);
    const variance = computeMean(
      offsets.map((offset) => (offset - meanOffset) ** 2),
      weights,
    );
    const lineWeights = weights.map(
      (weight, index) =>
        weight *
        (1 - (meanOffset * (offsets[index]! - meanOffset)) / (variance + 1)),
    );
    const fit = convertToVelocity(computeMeanVector(nearby, lineWeights));
    const wind = fit.speedMps < 0.5 ? convertToVelocity(ownVector) : fit;
    return { altitudeFt, capturedAt, ...wind };
  });
}
