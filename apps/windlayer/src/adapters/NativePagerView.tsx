import type { PagerViewProps } from '@windlayer/platform';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

export function NativePagerView({
  pageIndex,
  onPageChange,
  onScroll,
  children,
}: PagerViewProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // A swipe has already moved the native pager to `pageIndex`.
    if (nativePageIndexRef.current === pageIndex) {
      return;
    }
    nativePageIndexRef.current = pageIndex;
    if (isMotionReduced) {
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    } else {
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex, isMotionReduced]);

  function handlePageSelected(selectedPageIndex: number): void {
    // The native pager also reports its initial page and each `setPage`.
    if (nativePageIndexRef.current !== selectedPageIndex) {
      nativePageIndexRef.current = selectedPageIndex;
      onPageChange(selectedPageIndex);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      // Android detaches a page beyond this limit, and a detached map is rebuilt.
      offscreenPageLimit={children.length - 1}
      onPageSelected={({ nativeEvent }) =>
        handlePageSelected(nativeEvent.position)
      }
      onPageScroll={({ nativeEvent }) =>
        onScroll(nativeEvent.position + nativeEvent.offset)
      }
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
