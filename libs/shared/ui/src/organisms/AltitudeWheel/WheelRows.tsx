import { formatAltitude, NO_VALUE } from '@windlayer/domain';
import { type TextVariant, useAppTheme } from '@windlayer/theme';
import { range } from 'd3-array';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Figure } from '../../atoms/Figure/Figure';
import { SurfaceContext } from '../../context/surface-context';
import { useUnits } from '../../context/units-context';
import { useStyles } from './AltitudeWheel.styles';

/** Rows mounted on each side of the middle one, whatever the length of the list. */
const RESTING_OVERSCAN = 2;
const MOVING_OVERSCAN = 4;

interface WheelRowProps {
  row: number;
  value: string;
  unit?: string;
  variant: TextVariant;
}

const WheelRow = memo(function WheelRow({
  row,
  ...figureProps
}: WheelRowProps): ReactElement {
  const styles = useStyles();
  const top = -row * useAppTheme().metrics.controlHeight;
  return (
    <View testID="wheel-row" style={[styles.row, { top }]}>
      <Figure {...figureProps} />
    </View>
  );
});

interface WheelRowsProps {
  position: SharedValue<number>;
  altitudesFt: readonly number[];
  /** The row of altitudesFt[0]. Higher rows are drawn higher. */
  firstRow: number;
  isMoving: boolean;
  isPrimary: boolean;
}

/** Two copies of the rows move together: a muted one, and a bold one seen through the window. */
export function WheelRows({
  position,
  altitudesFt,
  firstRow,
  isMoving,
  isPrimary,
}: WheelRowsProps): ReactElement {
  const styles = useStyles();
  const rowHeight = useAppTheme().metrics.controlHeight;
  const { altUnit } = useUnits();
  const [middleRow, setMiddleRow] = useState(0);
  useAnimatedReaction(
    () => Math.round(position.get()),
    (row, previousRow) => {
      if (previousRow !== null && row !== previousRow)
        scheduleOnRN(setMiddleRow, row);
    },
  );
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * rowHeight }],
  }));

  const overscan = isMoving ? MOVING_OVERSCAN : RESTING_OVERSCAN;
  const rows = range(
    Math.max(middleRow - overscan, firstRow),
    Math.min(middleRow + overscan + 1, firstRow + altitudesFt.length),
  ).map((row) => ({
    row,
    value: formatAltitude(altitudesFt[row - firstRow]!, altUnit),
  }));
  const variant = isPrimary ? 'figureStrong' : 'wheel';

  return (
    <>
      <Animated.View style={[styles.middle, translation]}>
        {rows.map((rowProps) => (
          <WheelRow key={rowProps.row} {...rowProps} variant="wheelNeighbor" />
        ))}
      </Animated.View>
      <SurfaceContext value={isPrimary ? 'light' : 'sheet'}>
        <View
          style={[
            styles.middle,
            styles.window,
            isPrimary && styles.primaryWindow,
          ]}
        >
          {altitudesFt.length === 0 && (
            <WheelRow row={0} value={NO_VALUE} variant={variant} />
          )}
          <Animated.View style={translation}>
            {rows.map((rowProps) => (
              <WheelRow
                key={rowProps.row}
                {...rowProps}
                unit={altUnit}
                variant={variant}
              />
            ))}
          </Animated.View>
        </View>
      </SurfaceContext>
    </>
  );
}
