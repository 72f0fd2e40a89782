import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './MarkerIcon.styles';

interface MarkerIconProps {
  kind: 'launch' | 'target' | 'lastKnownPosition' | 'balloon';
}

export function MarkerIcon({ kind }: MarkerIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={`${kind}-marker`} collapsable={false} style={styles[kind]}>
      {kind === 'target' && <View style={styles.targetDot} />}
    </View>
  );
}
