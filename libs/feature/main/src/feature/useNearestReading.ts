import {
  convertToFeet,
  findNearestBin,
  snapToPickerGrid,
} from '@windlayer/domain';
import {
  selectAltitudeUnit,
  selectBinGroups,
  selectSample,
  settingsChanged,
  useAppSelector,
  useAppStore,
} from '@windlayer/state';
import { selectCentreFt } from './readout-selectors';

interface NearestReadingController {
  hasPosition: boolean;
  /** Moves the centre to the bin nearest the balloon or, without a position, nearest the centre. */
  moveCentre(): void;
}

export function useNearestReading(): NearestReadingController {
  const store = useAppStore();
  const hasPosition = useAppSelector((state) => selectSample(state) !== null);

  function moveCentre(): void {
    const state = store.getState();
    const sample = selectSample(state);
    const altitudeFt = sample
      ? convertToFeet(sample.altitudeM, 'm')
      : selectCentreFt(state);
    const bin = findNearestBin(selectBinGroups(state), altitudeFt);
    if (!bin) return;
    store.dispatch(
      settingsChanged({
        centreFt: snapToPickerGrid(bin.altitudeFt, selectAltitudeUnit(state)),
      }),
    );
  }

  return { hasPosition, moveCentre };
}
