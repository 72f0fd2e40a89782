import {
  formatAltitudeWithUnit,
  formatHeading,
  formatSpeed,
  SPEED_UNIT_LABELS,
} from '@windlayer/domain';
import { type QuerySnapshot, useAppSelector } from '@windlayer/state';
import {
  AltitudeFigure,
  AppText,
  Figure,
  InfoCard,
  SpeedFigure,
  type Units,
  useAnnouncement,
  useUnits,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './Queries.styles';
import { QUERY_LABELS } from './query-labels';
import { SteeringLimitNote } from './SteeringLimitNote';

function describeResult(
  { kind, bin }: QuerySnapshot,
  { altUnit, speedUnit }: Units,
): string {
  const { extreme, quantity } = QUERY_LABELS[kind];
  const result = `${extreme} ${quantity}`;
  if (!bin) return `${result}: no data in range`;
  const altitude = formatAltitudeWithUnit(bin.altitudeFt, altUnit);
  const speed = `${formatSpeed(bin.speedMps, speedUnit)} ${SPEED_UNIT_LABELS[speedUnit]}`;
  return `${result}: ${altitude}, ${formatHeading(bin.headingDeg)}, ${speed}`;
}

function QueryTitle({ kind, steeringLimit }: QuerySnapshot): ReactElement {
  const { extreme, quantity } = QUERY_LABELS[kind];
  // The limit's note needs the width of the second word.
  return (
    <AppText variant="label">
      {steeringLimit ? extreme : `${extreme} ${quantity}`}
    </AppText>
  );
}

export function InfoField(): ReactElement {
  const styles = useStyles();
  const query = useAppSelector((state) => state.query);
  const units = useUnits();
  useAnnouncement(query && describeResult(query, units));
  return (
    <InfoCard testID="info-field" style={styles.field}>
      {query ? (
        <>
          <View style={styles.fieldHeader}>
            <QueryTitle {...query} />
            <SteeringLimitNote {...query} />
          </View>
          {query.bin ? (
            <View style={styles.figures}>
              <AltitudeFigure altitudeFt={query.bin.altitudeFt} />
              <Figure value={formatHeading(query.bin.headingDeg)} />
              <SpeedFigure speedMps={query.bin.speedMps} />
            </View>
          ) : (
            <AppText variant="figureSmall">No data in range</AppText>
          )}
        </>
      ) : (
        <AppText variant="caption" style={styles.hint}>
          Pick a heading or speed to find its altitude
        </AppText>
      )}
    </InfoCard>
  );
}
