import type { AltitudeBin } from '@windlayer/domain';
import { selectBinGroups, useAppStore } from '@windlayer/state';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { findBinAtPoint } from './find-bin-at-point';
import type { Point, Projection } from './projection';

/** A gloved finger rests longer than the default allows. */
const MAX_TAP_DURATION_MS = 3000;
const TOUCH_SLOP = 8;

/** A tap or a vertical drag selects the nearest bin. A horizontal drag fails both and is left to the pager. */
export function usePlotGesture(
  projection: Projection,
  selectBin: (bin: AltitudeBin | null) => void,
): ComposedGesture {
  const store = useAppStore();
  return useMemo(() => {
    function selectBinAt(point: Point): void {
      selectBin(
        findBinAtPoint(selectBinGroups(store.getState()), projection, point),
      );
    }
    return Gesture.Race(
      Gesture.Tap()
        .withTestId('plot tap')
        .runOnJS(true)
        .maxDuration(MAX_TAP_DURATION_MS)
        .maxDistance(TOUCH_SLOP)
        .onStart((event) => selectBinAt(event)),
      Gesture.Pan()
        .withTestId('plot drag')
        .runOnJS(true)
        .activeOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
        .failOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
        .onUpdate((event) => selectBinAt(event)),
    );
  }, [store, projection, selectBin]);
}
