import type { PagerViewProps } from '@windlayer/platform';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A horizontal drag of this length turns the page. */
const PAGE_TURN_DISTANCE = 60;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});

/** A pager in plain JavaScript, for the browser and for Jest. */
export function GesturePager({
  pageIndex,
  onPageChange,
  onScroll,
  children,
}: PagerViewProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState(0);
  const clampPosition = (position: number): number =>
    Math.min(Math.max(position, 0), children.length - 1);
  const position = clampPosition(pageIndex - dragX / width);
  useEffect(() => onScroll(position), [onScroll, position]);

  const gesture = Gesture.Pan()
    .withTestId('pager')
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => setDragX(translationX))
    .onEnd(({ translationX }) => {
      setDragX(0);
      if (Math.abs(translationX) < PAGE_TURN_DISTANCE) return;
      onPageChange(clampPosition(pageIndex - Math.sign(translationX)));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
      >
        {children.map((page, index) => (
          <View
            key={page.key}
            style={[
              StyleSheet.absoluteFill,
              { transform: [{ translateX: (index - position) * width }] },
              Math.abs(index - position) >= 1 && styles.hidden,
            ]}
          >
            {page}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
