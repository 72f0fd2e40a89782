import { convertToFeet, getLayerAltitudeFt } from '@windlayer/domain';
import {
  type AppState,
  selectAltitudeUnit,
  selectSample,
} from '@windlayer/state';

/** `null` without a current position. */
export function selectBalloonAltitudeFt(state: AppState): number | null {
  const sample = selectSample(state);
  return sample && Math.round(convertToFeet(sample.altitudeM, 'm'));
}

/** The grid altitude of the balloon's layer, or `null` without a current position. */
export function selectBalloonLayerFt(state: AppState): number | null {
  const altitudeFt = selectBalloonAltitudeFt(state);
  return altitudeFt === null
    ? null
    : getLayerAltitudeFt(altitudeFt, selectAltitudeUnit(state));
}
