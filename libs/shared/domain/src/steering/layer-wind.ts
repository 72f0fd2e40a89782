import { getAgeMs } from '../bins/age';
import { MIN_MOVING_SPEED_MPS } from '../capture/sample';
import { convertToVelocity, type Velocity } from '../geometry/velocity';
import { getRecencyWeight, type LayerReading } from './layer-reading';

/** A reading affects the layers up to this many steps away. */
export const WIND_RADIUS_STEPS = 2;
const ALTITUDE_SIGMA_STEPS = 1.5;
/**
 * Ridge penalty on the slope, in steps². At WIND_RADIUS_STEPS² / 4 or more no
 * reading gets a negative weight, so the fit never extrapolates beyond them.
 */
const SLOPE_PENALTY = 1;

interface Neighbour {
  reading: LayerReading;
  offsetSteps: number;
  ageMs: number;
}

function getNeighbours(
  readings: ReadonlyMap<number, LayerReading>,
  gridIndex: number,
  latestSampleTime: number,
): Neighbour[] {
  const neighbours: Neighbour[] = [];
  for (
    let offsetSteps = -WIND_RADIUS_STEPS;
    offsetSteps <= WIND_RADIUS_STEPS;
    offsetSteps++
  ) {
    const reading = readings.get(gridIndex + offsetSteps);
    if (!reading) continue;
    const ageMs = getAgeMs(reading.capturedAt, latestSampleTime);
    neighbours.push({ reading, offsetSteps, ageMs });
  }
  return neighbours;
}

/**
 * Fits wind against altitude with a weighted straight line through the nearby
 * readings, and evaluates it at `gridIndex`, which must have a reading.
 * Unlike a mean, a line is not pulled toward the side with the newer readings.
 */
export function estimateLayerWind(
  readings: ReadonlyMap<number, LayerReading>,
  gridIndex: number,
  latestSampleTime: number,
): Velocity {
  const neighbours = getNeighbours(readings, gridIndex, latestSampleTime);
  const minAgeMs = Math.min(...neighbours.map(({ ageMs }) => ageMs));
  const weights = neighbours.map(
    ({ offsetSteps, ageMs }) =>
      getRecencyWeight(ageMs - minAgeMs) *
      Math.exp(-0.5 * (offsetSteps / ALTITUDE_SIGMA_STEPS) ** 2),
  );

  function getWeightedMean(getValue: (neighbour: Neighbour) => number): number {
    let total = 0;
    let totalWeight = 0;
    for (let index = 0; index < neighbours.length; index++) {
      total += weights[index]! * getValue(neighbours[index]!);
      totalWeight += weights[index]!;
    }
    return total / totalWeight;
  }

  const meanOffset = getWeightedMean(({ offsetSteps }) => offsetSteps);
  const offsetVariance = getWeightedMean(
    ({ offsetSteps }) => (offsetSteps - meanOffset) ** 2,
  );

  function fitComponent(component: 'east' | 'north'): number {
    const covariance = getWeightedMean(
      ({ reading, offsetSteps }) =>
        reading[component] * (offsetSteps - meanOffset),
    );
    const slope = covariance / (offsetVariance + SLOPE_PENALTY);
    return (
      getWeightedMean(({ reading }) => reading[component]) - slope * meanOffset
    );
  }

  const fit = convertToVelocity({
    east: fitComponent('east'),
    north: fitComponent('north'),
  });
  // Opposite winds above and below cancel in the fit, and would hide one that was measured here.
  return fit.speedMps < MIN_MOVING_SPEED_MPS
    ? convertToVelocity(readings.get(gridIndex)!)
    : fit;
}
