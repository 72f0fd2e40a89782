import { SPEED_UNIT_LABELS } from '@windlayer/domain';
import { AppText, UnitToggle, useUnits } from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PlotQuantity } from '../../feature/plot/projection';
import type { Tick } from '../../feature/plot/ticks';
import { useStyles } from './WindPlot.styles';

export const AltitudeAxis = memo(function AltitudeAxis({
  ticks,
}: {
  ticks: Tick[];
}): ReactElement {
  const styles = useStyles();
  const { altUnit } = useUnits();
  return (
    <UnitToggle
      quantity="altitude"
      label={`Altitude axis in ${altUnit}`}
      variant="unit"
      style={styles.altitudeAxis}
    >
      <AppText variant="unit" style={styles.altitudeUnit}>
        {altUnit}
      </AppText>
      {ticks.map(({ offset, label }, index) => (
        <AppText
          key={index}
          variant="unit"
          tone="primary"
          style={[styles.altitudeLabel, { top: offset }]}
        >
          {label}
        </AppText>
      ))}
    </UnitToggle>
  );
});

interface ValueAxisProps {
  quantity: PlotQuantity;
  ticks: Tick[];
}

export const ValueAxis = memo(function ValueAxis({
  quantity,
  ticks,
}: ValueAxisProps): ReactElement {
  const styles = useStyles();
  const speedUnitLabel = SPEED_UNIT_LABELS[useUnits().speedUnit];
  const labels = (
    <View style={styles.valueLabels}>
      {ticks.map(({ offset, label }, index) => (
        <AppText
          key={index}
          variant="unit"
          tone="primary"
          style={[styles.valueLabel, { left: offset }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
  return (
    <>
      <AppText variant="unit" style={styles.title}>
        {quantity === 'speed'
          ? `Speed in ${speedUnitLabel}`
          : 'Heading in degrees true'}
      </AppText>
      {quantity === 'speed' ? (
        <UnitToggle
          quantity="speed"
          label={`Speed axis in ${speedUnitLabel}`}
          variant="unit"
          style={styles.valueAxis}
        >
          {labels}
        </UnitToggle>
      ) : (
        <View aria-hidden style={styles.valueAxis}>
          {labels}
        </View>
      )}
    </>
  );
});
