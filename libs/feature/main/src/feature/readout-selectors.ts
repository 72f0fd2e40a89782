import {
  averageBins,
  findLayer,
  getBandBins,
  getLayerAltitudeFt,
  getNewestAgeMs,
  getTurnDeg,
  isStale,
  MIN_MOVING_SPEED_MPS,
} from '@windlayer/domain';
import {
  type AppState,
  createAppSelector,
  selectAltitudeUnit,
  selectBinGroups,
  selectLayers,
  selectReferenceTime,
} from '@windlayer/state';
import { shallowEqual } from 'react-redux';

/** From this difference on, the band's average no longer describes the latest wind. */
const MIN_REPORTED_SHIFT_DEG = 10;

export const selectCentreFt = (state: AppState): number =>
  state.settings.centreFt;

const selectBandBins = createAppSelector(
  [
    selectBinGroups,
    selectCentreFt,
    (state) => state.settings.bandSize,
    selectAltitudeUnit,
  ],
  getBandBins,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectBandAverage = createAppSelector(
  [selectBandBins],
  averageBins,
);

export const selectBandAgeMs = createAppSelector(
  [selectBandBins, selectReferenceTime],
  getNewestAgeMs,
);

export const selectIsBandStale = (state: AppState): boolean =>
  isStale(selectBandAgeMs(state) ?? 0);

/** The heading of the layer at the centre altitude, if it has shifted from the band's average. */
export const selectShiftedHeadingDeg = createAppSelector(
  [selectBandAverage, selectLayers, selectCentreFt, selectAltitudeUnit],
  (average, layers, centreFt, unit) => {
    const layer = findLayer(layers, getLayerAltitudeFt(centreFt, unit));
    if (!average || !layer || layer.speedMps < MIN_MOVING_SPEED_MPS)
      return null;
    const shiftDeg = Math.abs(getTurnDeg(average.headingDeg, layer.headingDeg));
    return shiftDeg >= MIN_REPORTED_SHIFT_DEG
      ? Math.round(layer.headingDeg)
      : null;
  },
);
