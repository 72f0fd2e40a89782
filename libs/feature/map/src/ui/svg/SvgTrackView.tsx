import type { Position } from '@windlayer/domain';
import type { MapOverlay } from '@windlayer/platform';
import type { Size } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  type MapGestureProps,
  useMapGestures,
} from '../../feature/useMapGestures';
import {
  getTransformChange,
  IDENTITY_TRANSFORM,
} from '../../feature/view-transform';
import { OverlayDrawing } from './OverlayDrawing';
import { useStyles } from './SvgTrackView.styles';

interface SvgTrackViewProps extends MapGestureProps {
  overlay: MapOverlay;
  /** The uncovered part of the view, which starts `paddingTop` below its top. */
  viewport: Size;
  paddingTop: number;
  ringCentre: Position | null;
}

/**
 * A map with no basemap. A gesture moves the finished drawing on the UI thread.
 * The inner view undoes the part of that motion that the camera already includes,
 * in the same commit as the new drawing, so a redraw does not flicker.
 */
export function SvgTrackView({
  overlay,
  viewport,
  paddingTop,
  ringCentre,
  ...gestureProps
}: SvgTrackViewProps): ReactElement {
  const styles = useStyles();
  const { gesture, liveTransform, drawnTransform } = useMapGestures(
    gestureProps,
    viewport.width / 2,
    paddingTop + viewport.height / 2,
  );
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveTransform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const { x, y, scale } = getTransformChange(
    drawnTransform,
    IDENTITY_TRANSFORM,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Track with range rings"
        style={[styles.surface, { paddingTop }]}
      >
        <Animated.View style={[styles.drawing, liveStyle]}>
          <View
            style={[
              viewport,
              { transform: [{ translateX: x }, { translateY: y }, { scale }] },
            ]}
          >
            {viewport.width > 0 && (
              <OverlayDrawing
                overlay={overlay}
                camera={gestureProps.camera}
                viewport={viewport}
                ringCentre={ringCentre}
              />
            )}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
