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
  UnitToggle,
  useAnnouncement,
  useUnits,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './Queries.styles';
import { QUERY_LABELS } from './query-labels';

function SteeringLimitNote({
  kind,
  steeringLimit,
}: QuerySnapshot): ReactElement | null {
  const { altUnit } = useUnits();
  if (!steeringLimit) return null;
  if (steeringLimit === 'all')
    return (
      <AppText variant="caption" color="caution">
        All directions
      </AppText>
    );
  const side = kind === 'hdgMin' ? 'Left' : 'Right';
  const text = `${side} limit ${formatHeading(steeringLimit.headingDeg)} at ${formatAltitudeWithUnit(steeringLimit.altitudeFt, altUnit)}`;
  return (
    <UnitToggle quantity="altitude" variant="caption" label={text}>
      <AppText variant="caption" color="caution">
        {text}
      </AppText>
    </UnitToggle>
  );
}

function describeResult(
  { kind, bin }: QuerySnapshot,
  { altUnit, speedUnit }: Units,
): string {
  const { result } = QUERY_LABELS[kind];
  if (!bin) return `${result}: no data in range`;
  const altitude = formatAltitudeWithUnit(bin.altitudeFt, altUnit);
  const speed = `${formatSpeed(bin.speedMps, speedUnit)} ${SPEED_UNIT_LABELS[speedUnit]}`;
  return `${result}: ${altitude}, ${formatHeading(bin.headingDeg)}, ${speed}`;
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
            <AppText variant="label">{QUERY_LABELS[query.kind].result}</AppText>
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
