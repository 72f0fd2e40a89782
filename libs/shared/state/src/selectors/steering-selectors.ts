import {
  convertToFeet,
  createLayerCalculator,
  getCurrentVelocity,
  getFreshLayers,
  getSector,
  getSteerableLayers,
  getSteeringLimits,
  getTargetGuidance,
  type Sector,
  type SteeringLimits,
  type TargetGuidance,
} from '@windlayer/domain';
import { shallowEqual } from 'react-redux';
import {
  selectAltitudeUnit,
  selectBinGroups,
  selectBounds,
  selectReferenceTime,
  selectSample,
  selectTarget,
} from './basic-selectors';
import { createAppSelector } from './create-app-selector';
import type { AppState } from '../store/store';

const KEEP_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** Every layer that was flown through, ascending, on the grid of the altitude unit. */
export const selectLayers = createAppSelector(
  [selectBinGroups, selectAltitudeUnit, (state) => state.live.latestSampleTime],
  createLayerCalculator(),
);

const selectSteerableLayers = createAppSelector(
  [selectLayers, selectBounds],
  getSteerableLayers,
);

export const selectSteeringLimits = createAppSelector(
  [selectSteerableLayers],
  getSteeringLimits,
  KEEP_EQUAL_RESULT,
);

const selectFreshSteeringLimits = createAppSelector(
  [selectSteerableLayers, selectReferenceTime],
  (layers, referenceTime) =>
    getSteeringLimits(getFreshLayers(layers, referenceTime)),
  KEEP_EQUAL_RESULT,
);

function getOptionalSector(limits: SteeringLimits | null): Sector | null {
  return limits && getSector(limits);
}

/** The directions that the layers inside the bounds reach. */
export const selectSector = createAppSelector(
  [selectSteeringLimits],
  getOptionalSector,
);

/** The part of the sector that rests on layers up to 15 minutes old. */
export const selectFreshSector = createAppSelector(
  [selectFreshSteeringLimits],
  getOptionalSector,
);

const selectGuidanceToTarget = createAppSelector(
  [
    selectTarget,
    selectSample,
    selectSteerableLayers,
    selectSteeringLimits,
    selectReferenceTime,
    (state) => state.suggestion,
    selectAltitudeUnit,
  ],
  (
    target,
    sample,
    steerableLayers,
    limits,
    referenceTime,
    previousAltitudeFt,
    unit,
  ) =>
    target &&
    sample &&
    getTargetGuidance({
      position: sample,
      altitudeFt: convertToFeet(sample.altitudeM, 'm'),
      velocity: getCurrentVelocity(sample),
      target,
      steerableLayers,
      limits,
      referenceTime,
      previousAltitudeFt,
      unit,
    }),
);

/** `null` without a target or a current position. No layer is computed in that case. */
export function selectTargetGuidance(state: AppState): TargetGuidance | null {
  return selectTarget(state) && selectGuidanceToTarget(state);
}
