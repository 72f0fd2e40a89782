import {
  type AltitudeBin,
  formatClockTime,
  formatHeading,
} from '@windlayer/domain';
import {
  AltitudeFigure,
  AppButton,
  AppText,
  Figure,
  SpeedFigure,
  SurfaceContext,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReadingAge } from '../../feature/useReadingAge';
import { useStyles } from './WindPlot.styles';

interface BinReadoutProps {
  bin: AltitudeBin;
  /** The edge of the plot at which the readout floats. */
  edge: 'top' | 'bottom';
  onClose(): void;
}

export function BinReadout({
  bin,
  edge,
  onClose,
}: BinReadoutProps): ReactElement {
  const styles = useStyles();
  const age = useReadingAge(bin.capturedAt);
  return (
    <SurfaceContext value="sheet">
      <View
        testID="bin-readout"
        style={[
          styles.readout,
          edge === 'top' ? styles.readoutAtTop : styles.readoutAtBottom,
        ]}
      >
        <View style={styles.readoutText}>
          <View style={styles.readoutFigures}>
            <AltitudeFigure variant="figureSmall" altitudeFt={bin.altitudeFt} />
            <Figure
              variant="figureSmall"
              value={formatHeading(bin.headingDeg)}
            />
            <SpeedFigure variant="figureSmall" speedMps={bin.speedMps} />
          </View>
          <AppText variant="unit">
            Captured {formatClockTime(bin.capturedAt)} · {age.text}
          </AppText>
        </View>
        <AppButton
          aria-label="Close reading"
          icon="close"
          fill="none"
          onPress={onClose}
        />
      </View>
    </SurfaceContext>
  );
}
