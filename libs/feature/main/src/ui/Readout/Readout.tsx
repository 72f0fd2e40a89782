import { formatAltitudeWithUnit, formatHeading } from '@windlayer/domain';
import { useAppSelector } from '@windlayer/state';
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
import { EmptyBand } from './EmptyBand';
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

/** The wind in the band around the centre altitude. */
export function Readout(): ReactElement {
  const styles = useStyles();
  const isCompact = useAppTheme().density === 'compact';
  const heroVariant = isCompact ? 'heroSmall' : 'hero';
  const average = useAppSelector(selectBandAverage);
  const tone = average?.isVariable ? 'secondary' : 'primary';
  return (
    <View testID="readout" style={styles.readout}>
      <CentreLabel />
      {average ? (
        <>
          <Figure
            variant={heroVariant}
            unitVariant="figureSmall"
            tone={tone}
            value={formatHeading(average.headingDeg)}
            unit="T"
          />
          <View style={styles.details}>
            <SpeedFigure
              speedMps={average.speedMps}
              variant={isCompact ? 'figure' : 'figureLarge'}
              unitVariant="button"
              tone={tone}
            />
            <AgeNote average={average} />
          </View>
        </>
      ) : (
        <EmptyBand heroVariant={heroVariant} />
      )}
      <SteeringNotes />
    </View>
  );
}
