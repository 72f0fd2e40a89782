import { useAppSelector, useIsVisible } from '@windlayer/state';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { TableRow } from './table-rows';
import { selectBalloonRowIndex, selectTableRows } from './table-selectors';

interface LayerList {
  rows: TableRow[];
  listRef: RefObject<FlatList<TableRow> | null>;
  initialTopIndex: number;
  /** Leaves the scroll position to the pilot until the table is opened again. */
  stopFollowing(): void;
}

/** Keeps the balloon's row in the middle of a list that shows `visibleRowCount` rows. */
export function useLayerList(visibleRowCount: number): LayerList {
  const rows = useAppSelector(selectTableRows);
  const balloonIndex = useAppSelector(selectBalloonRowIndex);
  const isVisible = useIsVisible();
  const listRef = useRef<FlatList<TableRow>>(null);
  const isFollowingRef = useRef(true);

  const hasBalloon = balloonIndex !== -1;
  const topIndex = Math.max(
    0,
    Math.min(
      balloonIndex - Math.floor(visibleRowCount / 2),
      rows.length - visibleRowCount,
    ),
  );
  const [initialTopIndex] = useState(topIndex);

  useEffect(() => {
    if (!isVisible) isFollowingRef.current = true;
    else if (hasBalloon && isFollowingRef.current)
      listRef.current?.scrollToIndex({ index: topIndex, animated: false });
  }, [isVisible, hasBalloon, topIndex]);

  return {
    rows,
    listRef,
    initialTopIndex,
    stopFollowing: () => {
      isFollowingRef.current = false;
    },
  };
}
