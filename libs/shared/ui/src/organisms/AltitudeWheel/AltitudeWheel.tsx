import { formatAltitudeWithUnit } from '@windlayer/domain';
import { useAppTheme } from '@windlayer/theme';
import { bisectLeft } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useUnits } from '../../context/units-context';
import { useStyles } from './AltitudeWheel.styles';
import { useWheelMotion } from './useWheelMotion';
import { WheelRows } from './WheelRows';

export interface AltitudeWheelProps {
  /** The accessible name. It also prefixes the test IDs. */
  label: string;
  selectedFt: number;
  /** Ascending, and including `selectedFt` unless it is empty. */
  altitudesFt: readonly number[];
  /** For a long list that keeps changing: `altitudesFt` then needs only the nearby rows. */
  listAllAltitudesFt?(): readonly number[];
  isPrimary?: boolean;
  /** Returning `false` refuses the value, and the wheel snaps back. */
  onSelect(altitudeFt: number): boolean;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'activate' },
];

/**
 * Rows are numbered relative to the selection, not by their index in the list,
 * so that a row inserted elsewhere moves nothing on screen.
 */
export function AltitudeWheel({
  label,
  selectedFt,
  altitudesFt,
  listAllAltitudesFt,
  isPrimary = false,
  onSelect,
}: AltitudeWheelProps): ReactElement {
  const styles = useStyles();
  const { altUnit, toggleAltitudeUnit } = useUnits();
  const [selectedRow, setSelectedRow] = useState(0);
  // The list is fixed from the start of a drag until the wheel rests.
  const [dragAltitudesFt, setDragAltitudesFt] = useState<
    readonly number[] | null
  >(null);
  const rowAltitudesFt = dragAltitudesFt ?? altitudesFt;
  const firstRow = selectedRow - bisectLeft(rowAltitudesFt, selectedFt);

  function trySelectRow(row: number): boolean {
    const altitudeFt = rowAltitudesFt[row - firstRow];
    const isAccepted = altitudeFt !== undefined && onSelect(altitudeFt);
    if (isAccepted) setSelectedRow(row);
    return isAccepted;
  }

  const { position, gesture, animateToRow } = useWheelMotion({
    testID: `${label} drag`,
    rowHeight: useAppTheme().metrics.controlHeight,
    firstRow,
    lastRow: firstRow + Math.max(0, rowAltitudesFt.length - 1),
    selectedRow,
    onDragStart: () =>
      setDragAltitudesFt(
        (current) => current ?? listAllAltitudesFt?.() ?? altitudesFt,
      ),
    onRelease: (row) => {
      if (!trySelectRow(row)) animateToRow(selectedRow);
    },
    onRest: () => setDragAltitudesFt(null),
  });

  function stepSelection(rowOffset: number): void {
    if (trySelectRow(selectedRow + rowOffset))
      animateToRow(selectedRow + rowOffset);
  }

  const actions: Record<string, () => void> = {
    increment: () => stepSelection(1),
    activate: toggleAltitudeUnit,
    decrement: () => stepSelection(-1),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={
          altitudesFt.length > 0
            ? formatAltitudeWithUnit(selectedFt, altUnit)
            : 'No altitudes captured'
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          actions[nativeEvent.actionName]?.()
        }
        collapsable={false}
        style={styles.wheel}
      >
        <View aria-hidden style={styles.wheel}>
          <WheelRows
            position={position}
            altitudesFt={rowAltitudesFt}
            firstRow={firstRow}
            isMoving={dragAltitudesFt !== null}
            isPrimary={isPrimary}
          />
          {Object.entries(actions).map(([name, runAction]) => (
            <Pressable
              key={name}
              testID={`${label} ${name}`}
              tabIndex={-1}
              disabled={dragAltitudesFt !== null}
              onPress={runAction}
              style={({ pressed }) => [
                styles.tapArea,
                pressed && styles.pressedTapArea,
              ]}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
