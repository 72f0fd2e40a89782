import {
  convertToFeet,
  formatDistance,
  formatElapsedTime,
  getFlightTimeline,
} from '@windlayer/domain';
import {
  selectSession,
  selectTrackSummary,
  useAppSelector,
} from '@windlayer/state';
import {
  AltitudeFigure,
  AppText,
  Figure,
  InfoCard,
  SpeedFigure,
  useUnits,
} from '@windlayer/ui';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { selectFinishedTrack } from '../../feature/map-selectors';
import { AltitudePlot } from './AltitudePlot';
import { useStyles } from './FlightSummaryCard.styles';

function Field({
  label,
  children,
  ...viewProps
}: ViewProps & { label: string }): ReactElement {
  return (
    <View style={useStyles().field} {...viewProps}>
      <AppText variant="unit">{label}</AppText>
      {children}
    </View>
  );
}

/** A screen reader says the label and the value together. `value` may end in a unit. */
function TextField({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const [digits, unit] = value.split(' ');
  return (
    <Field
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      label={label}
    >
      <Figure variant="figureSmall" value={digits!} unit={unit} />
    </Field>
  );
}

/** Renders nothing until a restored flight's track has been read. */
export function FlightSummaryCard(): ReactElement | null {
  const styles = useStyles();
  const { speedUnit } = useUnits();
  const session = useAppSelector(selectSession);
  const summary = useAppSelector(selectTrackSummary);
  const track = useAppSelector(selectFinishedTrack);
  const timeline = useMemo(
    () => (track.length > 0 ? getFlightTimeline(session, track) : null),
    [session, track],
  );
  if (!summary || !timeline) return null;

  const endTime = session.stoppedAt ?? summary.lastTime;
  return (
    <InfoCard style={styles.card}>
      <AppText role="heading" variant="label">
        {`Flight of ${format(session.startedAt, 'd MMM yyyy')}`}
      </AppText>
      <View style={styles.row}>
        <TextField label="Start" value={format(session.startedAt, 'HH:mm')} />
        <TextField label="End" value={format(endTime, 'HH:mm')} />
        <TextField
          label="Duration"
          value={formatElapsedTime(timeline.durationMs)}
        />
      </View>
      <View style={styles.row}>
        <TextField
          label="Distance"
          value={formatDistance(summary.distanceM, speedUnit)}
        />
        <Field label="Max altitude">
          <AltitudeFigure
            variant="figureSmall"
            altitudeFt={convertToFeet(summary.maxAltitudeM, 'm')}
          />
        </Field>
        <Field label="Max speed">
          <SpeedFigure variant="figureSmall" speedMps={summary.maxSpeedMps} />
        </Field>
      </View>
      <AltitudePlot track={track} offsetsMs={timeline.offsetsMs} />
    </InfoCard>
  );
}
