import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, zero until its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A pager may collapse a hidden page. Its content keeps the last size.
    if (width === 0 || height === 0) return;
    if (width !== size.width || height !== size.height)
      setSize({ width, height });
  }

  return [size, handleLayout];
}
