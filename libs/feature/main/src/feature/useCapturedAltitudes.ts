import {
  type AltitudeUnit,
  type BinGroups,
  getNearbyGroups,
  includeSelectedAltitude,
  listCapturedAltitudesFt,
} from '@windlayer/domain';
import {
  createAppSelector,
  selectAltitudeUnit,
  selectBinGroups,
  useAppSelector,
  useAppStore,
} from '@windlayer/state';
import { shallowEqual } from 'react-redux';
import { selectCentreFt } from './readout-selectors';

/** One visible row on each side, and one more that slides in during a step. */
const NEARBY_ROW_COUNT = 2;

interface CapturedAltitudes {
  /** The rows around the selection. A bin further away does not render the wheel. */
  altitudesFt: readonly number[];
  listAllAltitudesFt(): readonly number[];
}

function listRowsFt(
  groups: BinGroups,
  centreFt: number,
  unit: AltitudeUnit,
): number[] {
  if (groups.length === 0) return [];
  return includeSelectedAltitude(
    listCapturedAltitudesFt(groups, unit),
    centreFt,
    unit,
  );
}

const selectNearbyRowsFt = createAppSelector(
  [selectBinGroups, selectCentreFt, selectAltitudeUnit],
  (groups, centreFt, unit) => {
    const rowsFt = listRowsFt(
      getNearbyGroups(groups, centreFt, NEARBY_ROW_COUNT),
      centreFt,
      unit,
    );
    const index = rowsFt.indexOf(centreFt);
    return rowsFt.slice(
      Math.max(0, index - NEARBY_ROW_COUNT),
      index + NEARBY_ROW_COUNT + 1,
    );
  },
);

/** The centre wheel's rows with band 1. */
export function useCapturedAltitudes(): CapturedAltitudes {
  const store = useAppStore();
  return {
    altitudesFt: useAppSelector(selectNearbyRowsFt, shallowEqual),
    listAllAltitudesFt: () => {
      const state = store.getState();
      return listRowsFt(
        selectBinGroups(state),
        selectCentreFt(state),
        selectAltitudeUnit(state),
      );
    },
  };
}
