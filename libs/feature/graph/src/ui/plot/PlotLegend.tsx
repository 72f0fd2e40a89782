import { selectSample, useAppSelector } from '@windlayer/state';
import { AppText } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useStyles } from './PlotLegend.styles';

export function PlotLegend(): ReactElement {
  const styles = useStyles();
  const hasPosition = useAppSelector((state) => selectSample(state) !== null);
  const renderEntry = (label: string, swatch: ViewStyle): ReactElement => (
    <View style={styles.entry}>
      <View style={swatch} />
      <AppText variant="unit">{label}</AppText>
    </View>
  );
  return (
    <View aria-hidden style={styles.legend}>
      {hasPosition && renderEntry('Now', styles.balloon)}
      {renderEntry('< 5 min', styles.fresh)}
      {renderEntry('5–15 min', styles.recent)}
      {renderEntry('Older', styles.stale)}
      {renderEntry('Bounds', styles.bounds)}
    </View>
  );
}
