import { getPositionAtOffset } from '@windlayer/domain';
import type { TrackMapViewProps } from '@windlayer/platform';
import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from './useStableCallback';
import {
  getTransformChange,
  IDENTITY_TRANSFORM,
  transformCamera,
  type ViewTransform,
} from './view-transform';

/** Under the pager's touch slop on both platforms, so that the map takes the drag. */
const PAN_MIN_DISTANCE = 8;
/** A gesture in progress redraws the map after this many points, or this change of scale. */
const REDRAW_DISTANCE = 80;
const REDRAW_SCALE = 1.25;

export type MapGestureProps = Pick<
  TrackMapViewProps,
  'camera' | 'onGestureStart' | 'onCameraChange' | 'onLongPress'
>;

interface MapGestures {
  gesture: ComposedGesture;
  /** The sum of all gestures. It changes with every frame, on the UI thread. */
  liveTransform: SharedValue<ViewTransform>;
  /** The part of `liveTransform` that `camera` already includes. */
  drawnTransform: ViewTransform;
}

/** `centreX` and `centreY` locate the camera's centre in the view that takes the touches. */
export function useMapGestures(
  { camera, onGestureStart, onCameraChange, onLongPress }: MapGestureProps,
  centreX: number,
  centreY: number,
): MapGestures {
  const liveTransform = useSharedValue(IDENTITY_TRANSFORM);
  const travelSinceRedraw = useSharedValue(0);
  const [drawnTransform, setDrawnTransform] = useState(IDENTITY_TRANSFORM);

  const redrawMap = useStableCallback((transform: ViewTransform) => {
    const change = getTransformChange(drawnTransform, transform);
    setDrawnTransform(transform);
    onCameraChange(transformCamera(camera, change));
  });
  const handleLongPress = useStableCallback((x: number, y: number) =>
    onLongPress(getPositionAtOffset(camera, { x, y })),
  );

  const gesture = useMemo(() => {
    const handleStart = (): void => {
      'worklet';
      scheduleOnRN(onGestureStart);
    };
    const requestRedraw = (): void => {
      'worklet';
      travelSinceRedraw.set(0);
      scheduleOnRN(redrawMap, liveTransform.get());
    };
    /** `travel` is the step's size as a fraction of the redraw threshold. */
    const applyStep = (transform: ViewTransform, travel: number): void => {
      'worklet';
      liveTransform.set(transform);
      travelSinceRedraw.set(travelSinceRedraw.get() + travel);
      if (travelSinceRedraw.get() >= 1) requestRedraw();
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .minDistance(PAN_MIN_DISTANCE)
      .averageTouches(true)
      .onStart(handleStart)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = liveTransform.get();
        applyStep(
          { x: x + changeX, y: y + changeY, scale },
          Math.hypot(changeX, changeY) / REDRAW_DISTANCE,
        );
      })
      .onEnd(requestRedraw);
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(handleStart)
      .onChange(({ focalX, focalY, scaleChange }) => {
        const { x, y, scale } = liveTransform.get();
        const pivotX = focalX - centreX;
        const pivotY = focalY - centreY;
        applyStep(
          {
            x: pivotX + (x - pivotX) * scaleChange,
            y: pivotY + (y - pivotY) * scaleChange,
            scale: scale * scaleChange,
          },
          Math.abs(Math.log(scaleChange) / Math.log(REDRAW_SCALE)),
        );
      })
      .onEnd(requestRedraw);
    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .onStart(({ x, y }) => {
        scheduleOnRN(handleLongPress, x - centreX, y - centreY);
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress);
  }, [
    centreX,
    centreY,
    handleLongPress,
    liveTransform,
    onGestureStart,
    redrawMap,
    travelSinceRedraw,
  ]);

  return { gesture, liveTransform, drawnTransform };
}
