import { getAgeMs } from '../bins/age';
import { getTurnDeg } from '../geometry/angles';
import type { Layer } from './layer';

const AGE_COST_DEG_PER_MINUTE = 0.5;
const MAX_AGE_COST_DEG = 30;
/** Another layer must be this much better to replace the previous suggestion. */
const HYSTERESIS_DEG = 3;

export interface BestLayerInput {
  steerableLayers: readonly Layer[];
  /** From the balloon to the target. */
  bearingDeg: number;
  /** The balloon's altitude. */
  altitudeFt: number;
  referenceTime: number;
  /** `altitudeFt` of the previously suggested layer. */
  previousAltitudeFt: number | null;
}

function getCostDeg(
  layer: Layer,
  bearingDeg: number,
  referenceTime: number,
): number {
  const ageCostDeg =
    (getAgeMs(layer.capturedAt, referenceTime) / 60_000) *
    AGE_COST_DEG_PER_MINUTE;
  return (
    Math.abs(getTurnDeg(layer.headingDeg, bearingDeg)) +
    Math.min(ageCostDeg, MAX_AGE_COST_DEG)
  );
}

/** The layer with the lowest cost. The layer nearest the balloon wins a tie. */
export function chooseBestLayer({
  steerableLayers,
  bearingDeg,
  altitudeFt,
  referenceTime,
  previousAltitudeFt,
}: BestLayerInput): Layer | null {
  let bestLayer: Layer | null = null;
  let bestCostDeg = Infinity;
  let previousLayer: Layer | null = null;
  let previousCostDeg = Infinity;
  for (const layer of steerableLayers) {
    const costDeg = getCostDeg(layer, bearingDeg, referenceTime);
    const winsTie =
      costDeg === bestCostDeg &&
      Math.abs(layer.altitudeFt - altitudeFt) <
        Math.abs(bestLayer!.altitudeFt - altitudeFt);
    if (costDeg < bestCostDeg || winsTie) {
      bestLayer = layer;
      bestCostDeg = costDeg;
    }
    if (layer.altitudeFt === previousAltitudeFt) {
      previousLayer = layer;
      previousCostDeg = costDeg;
    }
  }
  return previousCostDeg - bestCostDeg < HYSTERESIS_DEG
    ? previousLayer
    : bestLayer;
}
