import { AppButton, type AppButtonProps } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './FloatingButton.styles';

/** A round button over the map. The button clips its ripple, so a wrapper casts the shadow. */
export function FloatingButton(props: AppButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <AppButton fill="card" isRound style={styles.button} {...props} />
    </View>
  );
}
