import { formatAltitude } from '@windlayer/domain';
import { selectAltitudeUnit, useAppSelector } from '@windlayer/state';
import { AppText, Icon, UnitToggle } from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  type LayerStatus,
  selectLayerStatus,
} from '../../feature/table/table-selectors';
import { HeadingCell, SpeedCell, TurnCell } from './LayerCells';
import { useStyles } from './LayerTable.styles';

/** What the row's marks mean, for a screen reader. */
function listStatusNotes(status: LayerStatus): string[] {
  return [
    status.isBalloonLayer && 'your layer',
    status.isBestLayer && 'best wind for the target',
    status.isOutOfBounds && 'outside the bounds',
    status.isStale && 'old reading',
  ].filter((note) => note !== false);
}

export const LayerRow = memo(function LayerRow({
  altitudeFt,
}: {
  altitudeFt: number;
}): ReactElement {
  const styles = useStyles();
  const altUnit = useAppSelector(selectAltitudeUnit);
  const status = useAppSelector(
    (state) => selectLayerStatus(state, altitudeFt),
    shallowEqual,
  );
  const { isBalloonLayer, isBestLayer, isOutOfBounds, isStale } = status;
  const altitude = formatAltitude(altitudeFt, altUnit);
  // Muted figures would lack contrast on the balloon's row.
  const isMuted = isStale && !isBalloonLayer;
  const color = isMuted ? 'staleText' : 'panelText';
  return (
    <View
      testID={`layer ${altitude}`}
      style={[
        styles.row,
        isOutOfBounds && styles.excludedRow,
        isBalloonLayer && styles.balloonRow,
      ]}
    >
      <View style={styles.divider} />
      {!isOutOfBounds && <View style={styles.boundsRail} />}
      {isBestLayer && <View style={styles.bestOutline} />}
      <UnitToggle
        quantity="altitude"
        label={[`${altitude} ${altUnit}`, ...listStatusNotes(status)].join(
          ', ',
        )}
        variant="cell"
        style={styles.altitudeCell}
      >
        <AppText variant={isOutOfBounds ? 'cellLight' : 'cell'} color={color}>
          {altitude}
        </AppText>
        {isBestLayer && (
          <AppText variant="cellLabel" color="target">
            Best
          </AppText>
        )}
      </UnitToggle>
      <HeadingCell
        altitudeFt={altitudeFt}
        isMuted={isMuted}
        isBestLayer={isBestLayer}
      />
      <View style={styles.turnCell}>
        {isBalloonLayer ? (
          <AppText variant="cell">You</AppText>
        ) : (
          <TurnCell altitudeFt={altitudeFt} isMuted={isMuted} />
        )}
      </View>
      <SpeedCell altitudeFt={altitudeFt} isMuted={isMuted} />
      <View style={styles.ageCell}>
        {isStale && <Icon name="history" size={14} color={color} />}
        <AppText variant="unit" color={color} numberOfLines={1}>
          {status.ageText}
        </AppText>
      </View>
    </View>
  );
});
