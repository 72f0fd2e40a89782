import {
  type AltitudeUnit,
  type Bounds,
  getLayerAltitudeFt,
  getLayerStepFt,
} from '@windlayer/domain';

export type TableRow =
  | { kind: 'layer'; altitudeFt: number }
  /** Consecutive grid altitudes with no reading. `altitudeFt` is the highest. */
  | { kind: 'gap'; altitudeFt: number; lowestFt: number }
  | { kind: 'upperBound' | 'lowerBound'; altitudeFt: number };

/** Orders rows at the same altitude: a layer on a bound is inside the bounds. */
const KIND_ORDER: Record<TableRow['kind'], number> = {
  upperBound: 0,
  layer: 1,
  gap: 1,
  lowerBound: 2,
};

function listGapRows(
  layerAltitudesFt: readonly number[],
  unit: AltitudeUnit,
): TableRow[] {
  const stepFt = getLayerStepFt(unit);
  return layerAltitudesFt.slice(1).flatMap((aboveFt, index) => {
    const altitudeFt = getLayerAltitudeFt(aboveFt - stepFt, unit);
    const lowestFt = getLayerAltitudeFt(
      layerAltitudesFt[index]! + stepFt,
      unit,
    );
    return lowestFt <= altitudeFt
      ? [{ kind: 'gap', altitudeFt, lowestFt }]
      : [];
  });
}

/** Highest first. A bound has a row only if a layer lies beyond it. `layerAltitudesFt` is ascending. */
export function listTableRows(
  layerAltitudesFt: readonly number[],
  { lowerFt, upperFt }: Bounds,
  unit: AltitudeUnit,
): TableRow[] {
  const rows = listGapRows(layerAltitudesFt, unit);
  for (const altitudeFt of layerAltitudesFt)
    rows.push({ kind: 'layer', altitudeFt });
  if (layerAltitudesFt.some((altitudeFt) => altitudeFt > upperFt))
    rows.push({ kind: 'upperBound', altitudeFt: upperFt });
  if (layerAltitudesFt.some((altitudeFt) => altitudeFt < lowerFt))
    rows.push({ kind: 'lowerBound', altitudeFt: lowerFt });
  return rows.sort(
    (a, b) =>
      b.altitudeFt - a.altitudeFt || KIND_ORDER[a.kind] - KIND_ORDER[b.kind],
  );
}
