import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { type ColorName, useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { type Tone, useToneColor } from '../../context/surface-context';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 24,
  tone = 'primary',
  color,
}: IconProps): ReactElement {
  const { metrics, palette } = useAppTheme();
  const toneColor = useToneColor(tone);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size * metrics.scale}
      color={palette[color ?? toneColor]}
    />
  );
}
