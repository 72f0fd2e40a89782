import { SPEED_UNIT_LABELS } from '@windlayer/domain';
import { AppText, UnitToggle, useUnits } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './LayerTable.styles';

function ColumnLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="cellLabel" tone="secondary">
      {children}
    </AppText>
  );
}

export function TableHeader(): ReactElement {
  const styles = useStyles();
  const { altUnit, speedUnit } = useUnits();
  const speedUnitLabel = SPEED_UNIT_LABELS[speedUnit];
  return (
    <View style={styles.header}>
      <UnitToggle
        quantity="altitude"
        label={`Altitude in ${altUnit}`}
        variant="cellLabel"
        style={styles.altitudeCell}
      >
        <ColumnLabel>{altUnit}</ColumnLabel>
      </UnitToggle>
      <View style={styles.headingCell}>
        <ColumnLabel>Toward</ColumnLabel>
      </View>
      <View style={styles.turnCell}>
        <ColumnLabel>Turn</ColumnLabel>
      </View>
      <UnitToggle
        quantity="speed"
        label={`Speed in ${speedUnitLabel}`}
        variant="cellLabel"
        style={styles.speedCell}
      >
        <ColumnLabel>{speedUnitLabel}</ColumnLabel>
      </UnitToggle>
      <View style={styles.ageCell}>
        <ColumnLabel>Age</ColumnLabel>
      </View>
    </View>
  );
}
