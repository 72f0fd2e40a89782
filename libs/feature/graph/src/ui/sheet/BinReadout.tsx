import {
  type AltitudeBin,
  formatClockTime,
  formatHeading,
} from '@windlayer/domain';
import { useReadingAge } from '@windlayer/state';
import {
  AltitudeFigure,
  AppButton,
  AppText,
  Figure,
  InfoCard,
  SpeedFigure,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './sheet-cards.styles';

interface BinReadoutProps {
  bin: AltitudeBin;
  onClose(): void;
}

/** Replaces the steering limits, so that it covers nothing in the plot. */
export function BinReadout({ bin, onClose }: BinReadoutProps): ReactElement {
  const styles = useStyles();
  const age = useReadingAge(bin.capturedAt);
  return (
    <View testID="bin-readout" style={styles.row}>
      <InfoCard style={styles.card}>
        <AppText variant="cellLabel" tone="secondary">
          Selected point
        </AppText>
        <View style={styles.figures}>
          <AltitudeFigure variant="figureSmall" altitudeFt={bin.altitudeFt} />
          <Figure variant="figureSmall" value={formatHeading(bin.headingDeg)} />
          <SpeedFigure variant="figureSmall" speedMps={bin.speedMps} />
        </View>
        <AppText variant="unit">
          Captured {formatClockTime(bin.capturedAt)} · {age.text}
        </AppText>
      </InfoCard>
      <AppButton aria-label="Close reading" icon="close" onPress={onClose} />
    </View>
  );
}
