import {
  createAppSelector,
  selectBinGroups,
  useAppSelector,
} from '@windlayer/state';
import type { Size } from '@windlayer/ui';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectBalloonAltitudeFt } from '../balloon-selectors';
import {
  getAltitudeRange,
  getHeadingRange,
  getSpeedRange,
} from './axis-ranges';
import {
  createProjection,
  type PlotQuantity,
  type Projection,
} from './projection';

const selectAltitudeRange = createAppSelector(
  [selectBinGroups, selectBalloonAltitudeFt],
  getAltitudeRange,
);

const VALUE_RANGE_SELECTORS = {
  heading: createAppSelector([selectBinGroups], getHeadingRange),
  speed: createAppSelector([selectBinGroups], getSpeedRange),
};

/** Keeps its identity until an axis or the size changes. The flight must have a bin. */
export function useProjection(quantity: PlotQuantity, size: Size): Projection {
  const altitudeRange = useAppSelector(selectAltitudeRange, shallowEqual);
  const valueRange = useAppSelector(
    VALUE_RANGE_SELECTORS[quantity],
    shallowEqual,
  );
  return useMemo(
    () => createProjection(quantity, valueRange, altitudeRange, size),
    [quantity, valueRange, altitudeRange, size],
  );
}
