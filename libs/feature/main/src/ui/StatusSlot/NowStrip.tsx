import {
  convertToFeet,
  formatClimbRate,
  formatHeading,
  getCurrentVelocity,
  isCalmSample,
  NO_VALUE,
  type Sample,
  SIGNAL_LABELS,
} from '@windlayer/domain';
import {
  selectIsRunning,
  selectSample,
  useAppSelector,
} from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import {
  AltitudeFigure,
  AppText,
  Figure,
  Icon,
  SpeedFigure,
  useUnits,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './StatusSlot.styles';

/** A slower vertical speed is within the noise of GPS altitude. */
const MIN_SHOWN_CLIMB_RATE_MPS = 0.15;

function ClimbRate({
  climbRateMps,
}: Pick<Sample, 'climbRateMps'>): ReactElement {
  const styles = useStyles();
  const { altUnit } = useUnits();
  if (climbRateMps === null)
    return <AppText variant="unit">{NO_VALUE}</AppText>;
  const rate = formatClimbRate(climbRateMps, altUnit);
  if (Math.abs(climbRateMps) < MIN_SHOWN_CLIMB_RATE_MPS)
    return <AppText variant="unit">Level</AppText>;
  const isClimbing = climbRateMps > 0;
  return (
    <View
      accessible
      aria-label={`${isClimbing ? 'Climbing' : 'Descending'} at ${rate}`}
      style={styles.inline}
    >
      <Icon name={isClimbing ? 'arrow-up-bold' : 'arrow-down-bold'} size={13} />
      <AppText variant="unit" tone="primary" numberOfLines={1}>
        {rate}
      </AppText>
    </View>
  );
}

function NowLabel({ sample }: { sample: Sample | null }): ReactElement {
  const styles = useStyles();
  const isRunning = useAppSelector(selectIsRunning);
  const signal = useAppSelector((state) => state.live.signal);
  if (signal !== 'good') {
    return (
      <View accessible role="alert" style={styles.badge}>
        <Icon
          name={signal === 'none' ? 'crosshairs-off' : 'crosshairs-question'}
          size={18}
          color="ink"
        />
        <AppText variant="banner" color="ink">
          {SIGNAL_LABELS[signal]}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.label}>
      <View style={styles.inline}>
        <Icon
          name={sample ? 'circle' : 'circle-outline'}
          size={11}
          color={sample ? 'balloon' : 'panelTextSecondary'}
        />
        <AppText variant="label"> Now</AppText>
      </View>
      {sample ? (
        <ClimbRate climbRateMps={sample.climbRateMps} />
      ) : (
        <AppText variant="unit">
          {isRunning ? SIGNAL_LABELS.good : 'Not capturing'}
        </AppText>
      )}
    </View>
  );
}

/** The latest sample. Without one it shows dashes, never an old value. */
export function NowStrip(): ReactElement {
  const styles = useStyles();
  const { density, hasLargeText } = useAppTheme();
  const variant =
    density === 'compact' || hasLargeText ? 'stripSmall' : 'strip';
  const sample = useAppSelector(selectSample);
  const velocity = getCurrentVelocity(sample);
  const dash = <Figure variant={variant} tone="secondary" value={NO_VALUE} />;
  return (
    <View testID="now-strip" style={[styles.slot, styles.strip]}>
      <NowLabel sample={sample} />
      <View style={styles.cell}>
        {sample ? (
          <AltitudeFigure
            variant={variant}
            altitudeFt={convertToFeet(sample.altitudeM, 'm')}
          />
        ) : (
          dash
        )}
      </View>
      {sample && isCalmSample(sample) ? (
        <View style={styles.cell}>
          <Figure variant={variant} value="Calm" />
        </View>
      ) : (
        <>
          <View style={styles.cell}>
            {velocity ? (
              <Figure
                variant={variant}
                value={formatHeading(velocity.headingDeg)}
              />
            ) : (
              dash
            )}
          </View>
          <View style={styles.cell}>
            {velocity ? (
              <SpeedFigure variant={variant} speedMps={velocity.speedMps} />
            ) : (
              dash
            )}
          </View>
        </>
      )}
    </View>
  );
}
