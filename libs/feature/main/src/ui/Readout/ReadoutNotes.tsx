import {
  type BandAverage,
  formatAgeAgo,
  formatCompassPoint,
  formatHeading,
} from '@windlayer/domain';
import { useAppSelector } from '@windlayer/state';
import { AppText, Icon } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  selectBandAgeMs,
  selectIsBandStale,
  selectShiftedHeadingDeg,
} from '../../feature/readout-selectors';
import { selectTargetBearingDeg } from '../../feature/target-selectors';
import { useStyles } from './Readout.styles';

/** Old data is highlighted, and its arrow on the dial is hollow. */
export function AgeNote({ average }: { average: BandAverage }): ReactElement {
  const styles = useStyles();
  const age = useAppSelector((state) =>
    formatAgeAgo(selectBandAgeMs(state) ?? 0),
  );
  const isOld = useAppSelector(selectIsBandStale);
  const direction = average.isVariable
    ? 'Variable'
    : `Toward ${formatCompassPoint(average.headingDeg)}`;
  if (!isOld)
    return (
      <AppText variant="caption">
        {direction} · {age}
      </AppText>
    );
  return (
    <View style={styles.noteLine}>
      {average.isVariable && <AppText variant="caption">{direction}</AppText>}
      <View style={styles.oldBadge}>
        <Icon name="clock-alert-outline" size={14} color="ink" />
        <AppText variant="caption" color="ink">
          {age}
        </AppText>
      </View>
    </View>
  );
}

/** The line keeps its height while it is empty, so that no figure moves. */
export function SteeringNotes(): ReactElement {
  const styles = useStyles();
  const shiftedHeadingDeg = useAppSelector(selectShiftedHeadingDeg);
  const bearingDeg = useAppSelector(selectTargetBearingDeg);
  return (
    <View style={styles.noteLine}>
      {shiftedHeadingDeg !== null && (
        <AppText variant="caption" tone="primary" style={styles.emphasis}>
          Latest {formatHeading(shiftedHeadingDeg)}
        </AppText>
      )}
      {bearingDeg !== null && (
        <View
          accessible
          aria-label={`Target bearing ${formatHeading(bearingDeg)}`}
          style={styles.bearing}
        >
          {shiftedHeadingDeg === null && (
            <Icon name="record-circle-outline" size={15} color="target" />
          )}
          <AppText variant="caption" tone="primary" style={styles.emphasis}>
            Target {formatHeading(bearingDeg)}
          </AppText>
        </View>
      )}
    </View>
  );
}
