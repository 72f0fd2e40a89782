import { formatAltitude, NO_VALUE } from '@windlayer/domain';
import { useAppTheme } from '@windlayer/theme';
import { range } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../atoms/AppText/AppText';
import { Figure } from '../../atoms/Figure/Figure';
import { SurfaceContext } from '../../context/surface-context';
import { useUnits } from '../../context/units-context';
import { useStyles } from './AltitudeWheel.styles';

/** Rows mounted on each side of the middle one, whatever the length of the list. */
const OVERSCAN_ROW_COUNT = 4;

interface WheelRowsProps {
  position: SharedValue<number>;
  altitudesFt: readonly number[];
  /** The row of altitudesFt[0]. Higher rows are drawn higher. */
  firstRow: number;
  isPrimary: boolean;
}

/** Two copies of the rows move together: a muted one, and a bold one seen through the window. */
export function WheelRows({
  position,
  altitudesFt,
  firstRow,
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

  const rows = range(
    middleRow - OVERSCAN_ROW_COUNT,
    middleRow + OVERSCAN_ROW_COUNT + 1,
  );
  const renderRows = (
    renderValue: (value: string) => ReactElement,
  ): ReactElement => (
    <Animated.View style={translation}>
      {rows.map((row) => {
        const altitudeFt = altitudesFt[row - firstRow];
        if (altitudeFt === undefined) return null;
        return (
          <View
            key={row}
            testID="wheel-row"
            style={[styles.row, { top: -row * rowHeight }]}
          >
            {renderValue(formatAltitude(altitudeFt, altUnit))}
          </View>
        );
      })}
    </Animated.View>
  );

  const variant = isPrimary ? 'wheelPrimary' : 'wheel';
  return (
    <>
      <View style={styles.middle}>
        {renderRows((value) => (
          <AppText variant="wheelNeighbor">{value}</AppText>
        ))}
      </View>
      <SurfaceContext value={isPrimary ? 'light' : 'sheet'}>
        <View
          style={[
            styles.middle,
            styles.window,
            isPrimary && styles.primaryWindow,
          ]}
        >
          {altitudesFt.length === 0 ? (
            <View style={styles.row}>
              <Figure variant={variant} value={NO_VALUE} />
            </View>
          ) : (
            renderRows((value) => (
              <Figure variant={variant} value={value} unit={altUnit} />
            ))
          )}
        </View>
      </SurfaceContext>
    </>
  );
}
