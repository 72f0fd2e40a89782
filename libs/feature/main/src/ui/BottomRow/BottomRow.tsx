import { AppButton } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackgroundSwitch } from './BackgroundSwitch';
import { useStyles } from './BottomRow.styles';

export interface BottomRowProps {
  onOpenGraph(): void;
  onOpenMap(): void;
  onOpenSettings(): void;
}

export function BottomRow({
  onOpenGraph,
  onOpenMap,
  onOpenSettings,
}: BottomRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <BackgroundSwitch />
      <AppButton
        aria-label="Graph"
        icon="chart-scatter-plot"
        onPress={onOpenGraph}
        style={styles.link}
      />
      <AppButton
        aria-label="Map"
        icon="map-outline"
        onPress={onOpenMap}
        style={styles.link}
      />
      <AppButton
        aria-label="Settings"
        icon="cog-outline"
        onPress={onOpenSettings}
        style={styles.link}
      />
    </View>
  );
}
