import {
  MIN_TOUCH_SIZE,
  type TextVariant,
  useAppTheme,
} from '@windlayer/theme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useUnits } from '../../context/units-context';
import { useStyles } from './UnitToggle.styles';

interface UnitToggleProps {
  quantity: 'altitude' | 'speed';
  /** The value as a screen reader should say it. */
  label: string;
  /** The variant of the text inside. The touch area overhangs it and takes no extra height. */
  variant: TextVariant;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a value switch its unit on a tap. */
export function UnitToggle({
  quantity,
  label,
  variant,
  style,
  children,
}: UnitToggleProps): ReactElement {
  const { toggleAltitudeUnit, toggleSpeedUnit } = useUnits();
  const styles = useStyles();
  const { lineHeight } = useAppTheme().typography[variant];
  const overhang = Math.max(0, MIN_TOUCH_SIZE - lineHeight) / 2;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={`Switches the ${quantity} unit`}
      onPress={quantity === 'altitude' ? toggleAltitudeUnit : toggleSpeedUnit}
      style={({ pressed }) => [
        styles.toggle,
        { paddingVertical: overhang, marginVertical: -overhang },
        pressed && styles.pressed,
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}
