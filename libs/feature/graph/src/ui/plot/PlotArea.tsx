import { useAppTheme } from '@windlayer/theme';
import { useUnits, type Size } from '@windlayer/ui';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PlotQuantity } from '../../feature/plot/projection';
import { getAltitudeTicks, getValueTicks } from '../../feature/plot/ticks';
import type { BinSelection } from '../../feature/plot/useBinSelection';
import { usePlotGesture } from '../../feature/plot/usePlotGesture';
import { useProjection } from '../../feature/plot/useProjection';
import { AltitudeAxis, ValueAxis } from './PlotAxes';
import { PlotGrid } from './PlotGrid';
import { PlotMarkers } from './PlotMarkers';
import { PlotPoints } from './PlotPoints';
import { useStyles } from './WindPlot.styles';

/** The least distance between two ticks, in font sizes. */
const TICK_SPACING_EM = 3;

const PLOT_LABELS: Record<PlotQuantity, string> = {
  heading: 'Graph of heading against altitude',
  speed: 'Graph of speed against altitude',
};

interface PlotAreaProps {
  quantity: PlotQuantity;
  /** Of the drawing, without the axes. */
  size: Size;
  selection: BinSelection;
}

export function PlotArea({
  quantity,
  size,
  selection,
}: PlotAreaProps): ReactElement {
  const styles = useStyles();
  const { altUnit, speedUnit } = useUnits();
  const tickSpacing = useAppTheme().typography.unit.fontSize * TICK_SPACING_EM;
  const projection = useProjection(quantity, size);
  const gesture = usePlotGesture(projection, selection.selectBin);
  const altitudeTicks = useMemo(
    () => getAltitudeTicks(projection, altUnit, tickSpacing),
    [projection, altUnit, tickSpacing],
  );
  const valueTicks = useMemo(
    () => getValueTicks(projection, speedUnit, tickSpacing),
    [projection, speedUnit, tickSpacing],
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={PLOT_LABELS[quantity]}
          accessibilityHint="Layers lists the same winds as a table"
          collapsable={false}
          style={styles.drawing}
        >
          <PlotGrid
            projection={projection}
            altitudeTicks={altitudeTicks}
            valueTicks={valueTicks}
          />
          <PlotPoints projection={projection} />
          <PlotMarkers
            projection={projection}
            selectedBin={selection.selectedBin}
          />
        </View>
      </GestureDetector>
      <AltitudeAxis ticks={altitudeTicks} />
      <ValueAxis quantity={quantity} ticks={valueTicks} />
    </>
  );
}
