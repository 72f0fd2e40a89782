import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_S = 0.3;
/** A slower release stays on the nearest row. */
const MIN_FLING_VELOCITY = 300;
/** Above this velocity the distance grows with its square, for the ends of a long list. */
const FAST_FLING_VELOCITY = 1600;
const STEP_DURATION_MS = 140;
const FLING_DURATION_MS = 450;

interface WheelMotionOptions {
  testID: string;
  rowHeight: number;
  firstRow: number;
  lastRow: number;
  selectedRow: number;
  onDragStart(): void;
  /** The finger lifted, and the wheel is animating to `row`. */
  onRelease(row: number): void;
  onRest(): void;
}

interface WheelMotion {
  /** The row in the middle of the wheel, fractional while it moves. */
  position: SharedValue<number>;
  gesture: PanGesture;
  animateToRow(row: number): void;
}

function getFlingDistance(velocity: number): number {
  'worklet';
  const speed = Math.abs(velocity);
  if (speed < MIN_FLING_VELOCITY) return 0;
  return (
    velocity * FLING_PROJECTION_S * Math.max(1, speed / FAST_FLING_VELOCITY)
  );
}

/** Dragging and animation run on the UI thread. Reanimated honours the reduced-motion setting. */
export function useWheelMotion({
  testID,
  rowHeight,
  firstRow,
  lastRow,
  selectedRow,
  onDragStart,
  onRelease,
  onRest,
}: WheelMotionOptions): WheelMotion {
  const position = useSharedValue(0);

  const animateToRow = (row: number): void => {
    'worklet';
    const duration =
      Math.abs(row - position.get()) > 1 ? FLING_DURATION_MS : STEP_DURATION_MS;
    position.set(
      withTiming(
        row,
        { duration, easing: Easing.out(Easing.cubic) },
        (isFinished) => {
          if (isFinished) scheduleOnRN(onRest);
        },
      ),
    );
  };

  // A horizontal drag fails this gesture and is left to the pager.
  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetY([-6, 6])
    .failOffsetX([-8, 8])
    .onStart(() => {
      scheduleOnRN(onDragStart);
    })
    .onChange(({ changeY }) => {
      position.set(
        clamp(position.get() + changeY / rowHeight, firstRow, lastRow),
      );
    })
    .onEnd(({ velocityY }, isCompleted) => {
      const flingRows = getFlingDistance(velocityY) / rowHeight;
      const row = isCompleted
        ? clamp(Math.round(position.get() + flingRows), firstRow, lastRow)
        : selectedRow;
      animateToRow(row);
      scheduleOnRN(onRelease, row);
    });

  return { position, gesture, animateToRow };
}
