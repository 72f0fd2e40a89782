import {
  type ColorName,
  type TextVariant,
  useAppTheme,
} from '@windlayer/theme';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Tone, useToneColor } from '../../context/surface-context';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Labels, captions and units default to `secondary`. */
  tone?: Tone;
  /** Overrides `tone`. */
  color?: ColorName;
}

const SECONDARY_VARIANTS: TextVariant[] = [
  'label',
  'caption',
  'unit',
  'wheelNeighbor',
];

export function AppText({
  variant = 'body',
  tone,
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, typography } = useAppTheme();
  const toneColor = useToneColor(
    tone ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'primary'),
  );
  return (
    <Text
      // The theme's typography already includes the system's text size.
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: palette[color ?? toneColor] },
        style,
      ]}
      {...textProps}
    />
  );
}
