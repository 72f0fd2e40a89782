import {
  formatAltitudeWithUnit,
  formatHeading,
  NO_VALUE,
} from '@windlayer/domain';
import {
  selectBinCount,
  selectIsRunning,
  useAppSelector,
} from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import {
  AppText,
  Figure,
  SpeedFigure,
  UnitToggle,
  useUnits,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  selectBandAverage,
  selectCentreFt,
} from '../../feature/readout-selectors';
import { useStyles } from './Readout.styles';
import { AgeNote, SteeringNotes } from './ReadoutNotes';

function CentreLabel(): ReactElement {
  const { hasLargeText } = useAppTheme();
  const altitude = formatAltitudeWithUnit(
    useAppSelector(selectCentreFt),
    useUnits().altUnit,
  );
  return (
    <UnitToggle
      quantity="altitude"
      variant="label"
      label={`Heading at ${altitude}`}
    >
      <AppText
        variant="label"
        numberOfLines={1}
        style={hasLargeText && { letterSpacing: 0 }}
      >
        Heading at {altitude}
      </AppText>
    </UnitToggle>
  );
}

function EmptyBandHint(): ReactElement {
  const hint = useAppSelector((state) => {
    if (selectBinCount(state) > 0)
      return 'Not flown through. Pick another altitude or a wider band.';
    return selectIsRunning(state)
      ? 'Each layer is recorded as you fly through it.'
      : 'Tap Start at launch to record each layer you fly through.';
  });
  return <AppText variant="caption">{hint}</AppText>;
}

/** The wind in the band around the centre altitude. */
export function Readout(): ReactElement {
  const styles = useStyles();
  const isCompact = useAppTheme().density === 'compact';
  const average = useAppSelector(selectBandAverage);
  const tone = !average || average.isVariable ? 'secondary' : 'primary';
  return (
    <View testID="readout" style={styles.readout}>
      <CentreLabel />
      <Figure
        variant={isCompact ? 'heroSmall' : 'hero'}
        unitVariant="figureSmall"
        tone={tone}
        value={average ? formatHeading(average.headingDeg) : NO_VALUE}
        unit={average ? 'T' : undefined}
      />
      <View style={styles.details}>
        {average ? (
          <>
            <SpeedFigure
              speedMps={average.speedMps}
              variant={isCompact ? 'figure' : 'figureLarge'}
              unitVariant="button"
              tone={tone}
            />
            <AgeNote average={average} />
          </>
        ) : (
          <EmptyBandHint />
        )}
      </View>
      <SteeringNotes />
    </View>
  );
}
