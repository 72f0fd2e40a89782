import {
  type AltitudeUnit,
  formatAltitude,
  formatAltitudeWithUnit,
} from '@windlayer/domain';
import {
  AppText,
  Icon,
  type IconName,
  UnitToggle,
  useUnits,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TableRow } from '../../feature/table/table-rows';
import { useStyles } from './LayerTable.styles';

type Note = Exclude<TableRow, { kind: 'layer' }>;

const ICONS: Record<Note['kind'], IconName> = {
  gap: 'dots-vertical',
  upperBound: 'arrow-collapse-up',
  lowerBound: 'arrow-collapse-down',
};

function formatNote(row: Note, unit: AltitudeUnit): string {
  const altitude = formatAltitudeWithUnit(row.altitudeFt, unit);
  if (row.kind !== 'gap')
    return `${row.kind === 'upperBound' ? 'Upper' : 'Lower'} bound ${altitude}`;
  return row.lowestFt === row.altitudeFt
    ? `No readings at ${altitude}`
    : `No readings ${formatAltitude(row.lowestFt, unit)} to ${altitude}`;
}

/** A gap between layers, or a bound. */
export function NoteRow({ row }: { row: Note }): ReactElement {
  const styles = useStyles();
  const text = formatNote(row, useUnits().altUnit);
  return (
    <UnitToggle
      quantity="altitude"
      label={text}
      variant="caption"
      style={[styles.note, row.kind === 'gap' && styles.gapRow]}
    >
      <View style={styles.divider} />
      <Icon
        name={ICONS[row.kind]}
        size={20}
        color={row.kind === 'gap' ? 'staleText' : 'accent'}
      />
      <AppText variant="caption" color="staleText" numberOfLines={1}>
        {text}
      </AppText>
    </UnitToggle>
  );
}
