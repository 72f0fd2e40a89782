import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './plot/projection';

/** Returns a view's size, `null` until its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A pager may collapse a hidden page. Its content keeps the last size.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height)
      setSize({ width, height });
  }

  return [size, handleLayout];
}
