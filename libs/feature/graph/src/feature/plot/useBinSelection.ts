import { type AltitudeBin, findNearestBin } from '@windlayer/domain';
import { selectBinGroups, useAppSelector, useAppStore } from '@windlayer/state';
import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { findBinAtPoint } from './find-bin-at-point';
import type { Point, Projection } from './projection';

/** A gloved finger rests longer than the default allows. */
const MAX_TAP_DURATION_MS = 3000;
const TOUCH_SLOP = 8;

interface BinSelection {
  /** The latest reading at the touched altitude. */
  selectedBin: AltitudeBin | null;
  gesture: ComposedGesture;
  clearSelection(): void;
}

/** A tap or a vertical drag selects the nearest bin. A horizontal drag fails both and is left to the pager. */
export function useBinSelection(projection: Projection): BinSelection {
  const store = useAppStore();
  const [selectedFt, setSelectedFt] = useState<number | null>(null);
  const selectedBin = useAppSelector((state) =>
    selectedFt === null
      ? null
      : findNearestBin(selectBinGroups(state), selectedFt),
  );

  const gesture = useMemo(() => {
    function selectBinAt(point: Point): void {
      const groups = selectBinGroups(store.getState());
      setSelectedFt(
        findBinAtPoint(groups, projection, point)?.altitudeFt ?? null,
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
  }, [store, projection]);

  return { selectedBin, gesture, clearSelection: () => setSelectedFt(null) };
}
