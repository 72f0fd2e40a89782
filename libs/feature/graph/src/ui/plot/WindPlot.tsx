import { useMeasuredSize } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlotQuantity } from '../../feature/plot/projection';
import type { BinSelection } from '../../feature/plot/useBinSelection';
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
        {size.height > 0 && (
          <PlotArea quantity={quantity} size={size} selection={selection} />
        )}
      </View>
      <PlotLegend />
    </>
  );
}
