import {
  formatAltitudeWithUnit,
  type Layer,
  type TargetGuidance,
} from '@windlayer/domain';
import { useReadingAge } from '@windlayer/state';
import {
  AltitudeFigure,
  AppText,
  Icon,
  UnitToggle,
  useUnits,
} from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeBestLayer } from '../../feature/target-text';
import { useStyles } from './BestLayerLines.styles';

const Headline = memo(function Headline({
  altitudeFt,
}: {
  altitudeFt: number;
}): ReactElement {
  return (
    <View style={useStyles().phrase}>
      <AppText variant="strip">Best wind at</AppText>
      <AltitudeFigure variant="figureStrong" altitudeFt={altitudeFt} />
    </View>
  );
});

/** `differenceFt` is `null` in the best layer, and positive if that is above the balloon. */
function AltitudeDifference({
  differenceFt,
}: {
  differenceFt: number | null;
}): ReactElement {
  const styles = useStyles();
  const { altUnit } = useUnits();
  if (differenceFt === null) {
    return (
      <View style={styles.difference}>
        <Icon name="check" size={18} />
        <AppText variant="button">Your layer</AppText>
      </View>
    );
  }
  const isAbove = differenceFt > 0;
  const amount = formatAltitudeWithUnit(Math.abs(differenceFt), altUnit);
  return (
    <UnitToggle
      quantity="altitude"
      label={`${amount} ${isAbove ? 'above' : 'below'}`}
      variant="button"
    >
      <View style={styles.difference}>
        <Icon name={isAbove ? 'arrow-up' : 'arrow-down'} size={18} />
        <AppText variant="button">{amount}</AppText>
      </View>
    </UnitToggle>
  );
}

interface BestLayerLinesProps {
  guidance: TargetGuidance;
  bestLayer: Layer;
}

export function BestLayerLines({
  guidance,
  bestLayer,
}: BestLayerLinesProps): ReactElement {
  const styles = useStyles();
  const { speedUnit } = useUnits();
  const { text, isStale } = useReadingAge(bestLayer.capturedAt);
  // The phrase moves to the next line as a whole.
  const age = `measured ${text}`.replaceAll(' ', '\u00A0');
  return (
    <>
      <View style={styles.row}>
        <Headline altitudeFt={bestLayer.altitudeFt} />
        <AltitudeDifference
          differenceFt={
            guidance.isInBestLayer ? null : guidance.altitudeDifferenceFt
          }
        />
      </View>
      <AppText variant="caption">
        {`${describeBestLayer(guidance, bestLayer, speedUnit)} · `}
        <AppText variant="caption" color={isStale ? 'caution' : undefined}>
          {age}
        </AppText>
      </AppText>
    </>
  );
}
