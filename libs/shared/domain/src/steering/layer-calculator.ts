import { bisector } from 'd3-array';
import { BIN_GROUP_HEIGHT_FT, type BinGroups } from '../bins/bin-groups';
import type { AltitudeUnit } from '../units/units';
import type { Layer } from './layer';
import { getLayerAltitudeFt, getLayerStepFt } from './layer-grid';
import { computeLayer, WIND_RADIUS_FT } from './layer-wind';

/** Returns the layers of `groups`, ascending by altitude. */
export type LayerCalculator = (
  groups: BinGroups,
  unit: AltitudeUnit,
  latestSampleTime: number,
) => readonly Layer[];

const layerBisector = bisector((layer: Layer) => layer.altitudeFt);

/** The groups of either list that lie between their common prefix and suffix. */
function getChangedGroups(previous: BinGroups, next: BinGroups): BinGroups {
  const sharedLength = Math.min(previous.length, next.length);
  let startIndex = 0;
  while (
    startIndex < sharedLength &&
    previous[startIndex] === next[startIndex]
  ) {
    startIndex++;
  }
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    previousEnd > startIndex &&
    nextEnd > startIndex &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  return previous
    .slice(startIndex, previousEnd)
    .concat(next.slice(startIndex, nextEnd));
}

export function createLayerCalculator(): LayerCalculator {
  let previousGroups: BinGroups = [];
  let previousUnit: AltitudeUnit = 'ft';
  let previousTime = -Infinity;
  let layers: readonly Layer[] = [];

  return (groups, unit, latestSampleTime) => {
    if (unit !== previousUnit || latestSampleTime < previousTime) {
      previousGroups = [];
      layers = [];
    }
    const baseAltitudes = getChangedGroups(previousGroups, groups).map(
      (group) => group.baseFt,
    );
    previousGroups = groups;
    previousUnit = unit;
    previousTime = latestSampleTime;
    if (baseAltitudes.length === 0) return layers;

    const lowerFt = getLayerAltitudeFt(
      Math.min(...baseAltitudes) - WIND_RADIUS_FT,
      unit,
    );
    const upperFt =
      Math.max(...baseAltitudes) + BIN_GROUP_HEIGHT_FT + WIND_RADIUS_FT;
    const nextLayers = layers.slice(0, layerBisector.left(layers, lowerFt));
    for (
      let altitudeFt = lowerFt;
      altitudeFt < upperFt;
      altitudeFt = getLayerAltitudeFt(altitudeFt + getLayerStepFt(unit), unit)
    ) {
      const layer = computeLayer(groups, altitudeFt, unit, latestSampleTime);
      if (layer) nextLayers.push(layer);
    }
    layers = nextLayers.concat(
      layers.slice(layerBisector.left(layers, upperFt)),
    );
    return layers;
  };
}
