import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlotQuantity } from '../../feature/plot/projection';
import type { BinSelection } from '../../feature/plot/useBinSelection';
import { useMeasuredSize } from '../../feature/useMeasuredSize';
import { PlotArea } from './PlotArea';
import { PlotLegend } from './PlotLegend';
import { useStyles } from './WindPlot.styles';

interface WindPlotProps {
  quantity: PlotQuantity;
  selection: BinSelection;
}

export function WindPlot({ quantity, selection }: WindPlotProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <>
      <View style={styles.frame}>
        <View
          testID="plot-frame"
          onLayout={handleLayout}
          style={styles.drawing}
        />
        {size && (
          <PlotArea quantity={quantity} size={size} selection={selection} />
        )}
      </View>
      <PlotLegend />
    </>
  );
}
