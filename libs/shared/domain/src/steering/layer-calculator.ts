import {
  BIN_GROUP_HEIGHT_FT,
  type BinGroups,
  getBinsInRange,
} from '../bins/bin-groups';
import type { AltitudeUnit } from '../units/units';
import { getChangedGroups } from './changed-groups';
import { findLayer, type Layer, layerBisector } from './layer';
import { getGridAltitudeFt, getGridFloorFt, getGridIndex } from './layer-grid';
import { computeLayerReading, type LayerReading } from './layer-reading';
import { estimateLayerWind, WIND_RADIUS_STEPS } from './layer-wind';

/** Returns the layers of `groups`, ascending by altitude. */
export type LayerCalculator = (
  groups: BinGroups,
  unit: AltitudeUnit,
  latestSampleTime: number,
) => readonly Layer[];

/** The arguments of the last call and the results derived from them. */
interface LayerCache {
  groups: BinGroups;
  unit: AltitudeUnit;
  latestSampleTime: number;
  /** True if a bin may be stamped after `latestSampleTime`. */
  hasFutureBins: boolean;
  /** By grid index. */
  readings: Map<number, LayerReading>;
  layers: readonly Layer[];
}

function createCache(unit: AltitudeUnit): LayerCache {
  return {
    groups: [],
    unit,
    latestSampleTime: -Infinity,
    hasFutureBins: false,
    readings: new Map(),
    layers: [],
  };
}

function areLayersEqual(a: Layer, b: Layer): boolean {
  return (
    a.altitudeFt === b.altitudeFt &&
    a.capturedAt === b.capturedAt &&
    a.headingDeg === b.headingDeg &&
    a.speedMps === b.speedMps
  );
}

function updateReadings(
  cache: LayerCache,
  firstIndex: number,
  lastIndex: number,
): void {
  const { groups, unit, latestSampleTime, readings } = cache;
  for (let gridIndex = firstIndex; gridIndex <= lastIndex; gridIndex++) {
    const bins = getBinsInRange(
      groups,
      getGridFloorFt(gridIndex, unit),
      getGridFloorFt(gridIndex + 1, unit) - 1,
    );
    const reading = computeLayerReading(bins, latestSampleTime);
    if (reading) readings.set(gridIndex, reading);
    else readings.delete(gridIndex);
  }
}

/** Keeps the identity of each unchanged layer, and of the list if all are unchanged. */
function updateLayers(
  cache: LayerCache,
  firstIndex: number,
  lastIndex: number,
): void {
  const { unit, latestSampleTime, readings, layers } = cache;
  const startIndex = layerBisector.left(
    layers,
    getGridAltitudeFt(firstIndex, unit),
  );
  const endIndex = layerBisector.right(
    layers,
    getGridAltitudeFt(lastIndex, unit),
  );
  const previousLayers = layers.slice(startIndex, endIndex);

  const nextLayers: Layer[] = [];
  for (let gridIndex = firstIndex; gridIndex <= lastIndex; gridIndex++) {
    const reading = readings.get(gridIndex);
    if (!reading) continue;
    const altitudeFt = getGridAltitudeFt(gridIndex, unit);
    const { headingDeg, speedMps } = estimateLayerWind(
      readings,
      gridIndex,
      latestSampleTime,
    );
    const layer = {
      altitudeFt,
      headingDeg,
      speedMps,
      capturedAt: reading.capturedAt,
    };
    const previous = findLayer(previousLayers, altitudeFt);
    nextLayers.push(
      previous && areLayersEqual(previous, layer) ? previous : layer,
    );
  }

  const isUnchanged =
    nextLayers.length === previousLayers.length &&
    nextLayers.every((layer, index) => layer === previousLayers[index]);
  if (isUnchanged) return;
  cache.layers = layers
    .slice(0, startIndex)
    .concat(nextLayers, layers.slice(endIndex));
}

/**
 * The result depends only on the arguments. A call recomputes only the layers
 * near the groups that differ from those of the previous call with the same unit.
 */
export function createLayerCalculator(): LayerCalculator {
  const caches = { ft: createCache('ft'), m: createCache('m') };

  return (groups, unit, latestSampleTime) => {
    const cache = caches[unit];

    // Weights use relative ages, which are constant unless the clock was set back.
    const haveAgesChanged =
      latestSampleTime < cache.latestSampleTime ||
      (latestSampleTime > cache.latestSampleTime && cache.hasFutureBins);
    const changedGroups = haveAgesChanged
      ? cache.groups.concat(groups)
      : getChangedGroups(cache.groups, groups);

    cache.groups = groups;
    cache.latestSampleTime = latestSampleTime;
    cache.hasFutureBins =
      (cache.hasFutureBins && !haveAgesChanged) ||
      changedGroups.some(({ bins }) =>
        bins.some((bin) => bin.capturedAt > latestSampleTime),
      );
    if (changedGroups.length === 0) return cache.layers;

    const baseAltitudesFt = changedGroups.map((group) => group.baseFt);
    const firstIndex = getGridIndex(Math.min(...baseAltitudesFt), unit);
    const lastIndex = getGridIndex(
      Math.max(...baseAltitudesFt) + BIN_GROUP_HEIGHT_FT - 1,
      unit,
    );
    updateReadings(cache, firstIndex, lastIndex);
    updateLayers(
      cache,
      firstIndex - WIND_RADIUS_STEPS,
      lastIndex + WIND_RADIUS_STEPS,
    );
    return cache.layers;
  };
}
