import { formatHeading, type Layer } from '@windlayer/domain';
import { useReadingAge } from '@windlayer/state';
import { AltitudeFigure, AppText, Figure, Icon, InfoCard } from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './sheet-cards.styles';

interface LimitCardProps {
  label: string;
  layer: Layer;
}

export const LimitCard = memo(function LimitCard({
  label,
  layer,
}: LimitCardProps): ReactElement {
  const styles = useStyles();
  const age = useReadingAge(layer.capturedAt);
  const tone = age.isStale ? 'secondary' : 'primary';
  return (
    <InfoCard testID={label} style={styles.card}>
      <AppText variant="cellLabel" tone="secondary">
        {label}
      </AppText>
      <View style={styles.figures}>
        <Figure value={formatHeading(layer.headingDeg)} tone={tone} />
        <AltitudeFigure
          variant="cell"
          tone={tone}
          altitudeFt={layer.altitudeFt}
        />
      </View>
      <View style={styles.age}>
        {age.isStale && <Icon name="history" size={14} tone="secondary" />}
        <AppText variant="unit">{age.text}</AppText>
      </View>
    </InfoCard>
  );
});
