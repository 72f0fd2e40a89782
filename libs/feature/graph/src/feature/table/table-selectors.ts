import {
  findLayer,
  formatAge,
  formatSpeed,
  getAgeMs,
  getTurnDeg,
  isStale,
  isWithinBounds,
  type Layer,
  layerBisector,
  MIN_MOVING_SPEED_MPS,
  NO_VALUE,
} from '@windlayer/domain';
import {
  type AppState,
  createAppSelector,
  selectAltitudeUnit,
  selectBounds,
  selectLayers,
  selectReferenceTime,
  selectSpeedUnit,
  selectTargetGuidance,
  selectVelocity,
} from '@windlayer/state';
import { max } from 'd3-array';
import { selectBalloonLayerFt } from '../balloon-selectors';
import { listTableRows } from './table-rows';

// The list depends only on which layers exist, and each row selects its own
// rounded values. A fix therefore renders only the rows whose text changes.

function selectLayerAt(state: AppState, altitudeFt: number): Layer | null {
  return findLayer(selectLayers(state), altitudeFt);
}

/** A calm balloon records nothing, so its own layer can lack a reading. */
function selectUnmeasuredBalloonLayerFt(state: AppState): number | null {
  const altitudeFt = selectBalloonLayerFt(state);
  return altitudeFt === null || selectLayerAt(state, altitudeFt)
    ? null
    : altitudeFt;
}

function areListsEqual(a: number[], b: number[]): boolean {
  return a.length === b.length && a.every((value, index) => value === b[index]);
}

const selectLayerAltitudesFt = createAppSelector(
  [selectLayers, selectUnmeasuredBalloonLayerFt],
  (layers, balloonLayerFt) => {
    const altitudesFt = layers.map((layer) => layer.altitudeFt);
    if (balloonLayerFt !== null)
      altitudesFt.splice(
        layerBisector.left(layers, balloonLayerFt),
        0,
        balloonLayerFt,
      );
    return altitudesFt;
  },
  { memoizeOptions: { resultEqualityCheck: areListsEqual } },
);

export const selectTableRows = createAppSelector(
  [selectLayerAltitudesFt, selectBounds, selectAltitudeUnit],
  listTableRows,
);

/** −1 without a current position. */
export const selectBalloonRowIndex = createAppSelector(
  [selectTableRows, selectBalloonLayerFt],
  (rows, balloonLayerFt) =>
    rows.findIndex(
      (row) => row.kind === 'layer' && row.altitudeFt === balloonLayerFt,
    ),
);

/** The speed of a full bar: the fastest layer's, rounded up so that the bars rarely rescale. */
const selectFullBarSpeedMps = createAppSelector([selectLayers], (layers) =>
  Math.ceil(Math.max(1, max(layers, (layer) => layer.speedMps) ?? 0)),
);

export interface LayerStatus {
  isBalloonLayer: boolean;
  isBestLayer: boolean;
  isOutOfBounds: boolean;
  isStale: boolean;
  ageText: string;
}

export function selectLayerStatus(
  state: AppState,
  altitudeFt: number,
): LayerStatus {
  const layer = selectLayerAt(state, altitudeFt);
  const ageMs = layer && getAgeMs(layer.capturedAt, selectReferenceTime(state));
  return {
    isBalloonLayer: selectBalloonLayerFt(state) === altitudeFt,
    isBestLayer:
      selectTargetGuidance(state)?.bestLayer?.altitudeFt === altitudeFt,
    isOutOfBounds: !isWithinBounds(altitudeFt, selectBounds(state)),
    isStale: ageMs !== null && isStale(ageMs),
    ageText: ageMs === null ? NO_VALUE : formatAge(ageMs),
  };
}

/** In whole degrees. `null` if the layer has no reading, or is too slow to have a heading. */
export function selectLayerHeadingDeg(
  state: AppState,
  altitudeFt: number,
): number | null {
  const layer = selectLayerAt(state, altitudeFt);
  return layer && layer.speedMps >= MIN_MOVING_SPEED_MPS
    ? Math.round(layer.headingDeg)
    : null;
}

/** From the balloon's heading to the layer's, as both are displayed. Positive is right. */
export function selectLayerTurnDeg(
  state: AppState,
  altitudeFt: number,
): number | null {
  const velocity = selectVelocity(state);
  const headingDeg = selectLayerHeadingDeg(state, altitudeFt);
  return velocity && headingDeg !== null
    ? getTurnDeg(Math.round(velocity.headingDeg), headingDeg)
    : null;
}

export interface LayerSpeed {
  text: string;
  barPercent: number;
}

export function selectLayerSpeed(
  state: AppState,
  altitudeFt: number,
): LayerSpeed {
  const layer = selectLayerAt(state, altitudeFt);
  if (!layer) return { text: NO_VALUE, barPercent: 0 };
  return {
    text: formatSpeed(layer.speedMps, selectSpeedUnit(state)),
    barPercent: Math.round(
      (100 * layer.speedMps) / selectFullBarSpeedMps(state),
    ),
  };
}
