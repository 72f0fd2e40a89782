import { AppText, InfoCard } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './NoTargetCard.styles';

/** How to set a target, and the key to what the map draws without one. */
export function NoTargetCard(): ReactElement {
  const styles = useStyles();
  return (
    <InfoCard style={styles.card}>
      <AppText variant="buttonSmall">
        Long-press the map to set a target
      </AppText>
      <View style={styles.legend}>
        <View style={styles.entry}>
          <View style={styles.sectorSwatch} />
          <AppText variant="unit">Steering range</AppText>
        </View>
        <View style={styles.entry}>
          <View style={[styles.sectorSwatch, styles.faint]} />
          <AppText variant="unit">Older</AppText>
        </View>
        <View style={styles.entry}>
          <View style={styles.courseSwatch} />
          <AppText variant="unit">Next 5 min</AppText>
        </View>
      </View>
    </InfoCard>
  );
}
