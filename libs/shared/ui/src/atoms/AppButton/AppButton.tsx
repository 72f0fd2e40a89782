import {
  type ColorName,
  type TextVariant,
  useAppTheme,
} from '@windlayer/theme';
import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { useStyles } from './AppButton.styles';

/** Fill -> the colour of text on it. */
const CONTENT_COLORS = {
  control: 'sheetText',
  selected: 'ink',
  card: 'panelText',
  panelText: 'panel',
  running: 'white',
  rangeDefault: 'white',
  danger: 'white',
  caution: 'ink',
  balloon: 'ink',
} satisfies Partial<Record<ColorName, ColorName>>;

export interface AppButtonProps extends AccessibilityProps {
  /** A button with no label needs an `aria-label`. */
  label?: string;
  icon?: IconName;
  /** Drawn before the label, instead of an icon. */
  leading?: ReactNode;
  /** `none` is a text button in the colour of its surface. */
  fill?: keyof typeof CONTENT_COLORS | 'none';
  isRound?: boolean;
  textVariant?: TextVariant;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function AppButton({
  label,
  icon,
  leading,
  fill = 'control',
  isRound = false,
  textVariant = 'button',
  disabled = false,
  style,
  onPress,
  ...accessibilityProps
}: AppButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const styles = useStyles();
  const color = fill === 'none' ? undefined : CONTENT_COLORS[fill];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      {...accessibilityProps}
      borderless
      disabled={disabled}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill !== 'none' && { backgroundColor: palette[fill] },
        isRound && styles.round,
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {leading}
        {icon && <Icon name={icon} size={label ? 20 : 24} color={color} />}
        {label && (
          <AppText variant={textVariant} color={color} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </TouchableRipple>
  );
}
