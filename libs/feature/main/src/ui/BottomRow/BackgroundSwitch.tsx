import { useAppSelector, useRuntime } from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import { AppButton } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { KNOB_TRAVEL, useStyles } from './BottomRow.styles';

export function BackgroundSwitch(): ReactElement {
  const styles = useStyles();
  const { access } = useRuntime();
  const isOn = useAppSelector(
    ({ settings, device }) =>
      settings.backgroundOn || device.isBackgroundRequestPending,
  );
  const { scale } = useAppTheme().metrics;
  const knobOffset = isOn ? KNOB_TRAVEL * scale : 0;
  const knobPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(knobOffset, { duration: 140 }) }],
  }));
  return (
    <AppButton
      role="switch"
      aria-checked={isOn}
      accessibilityHint="Keeps capturing with the screen off"
      label={isOn ? 'BG-ON' : 'BG-OFF'}
      leading={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.knob, isOn && styles.knobOn, knobPosition]}
          />
        </View>
      }
      fill={isOn ? 'balloon' : 'control'}
      onPress={() => access.setBackgroundMode(!isOn)}
      style={styles.switch}
    />
  );
}
