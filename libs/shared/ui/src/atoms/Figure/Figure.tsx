import type { TextVariant } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../AppText/AppText';

export interface FigureStyleProps extends Pick<
  AppTextProps,
  'variant' | 'tone' | 'color'
> {
  unitVariant?: TextVariant;
}

interface FigureProps extends FigureStyleProps {
  value: string;
  unit?: string;
}

/** A number with its smaller unit on the same baseline. */
export function Figure({
  value,
  unit,
  variant = 'figure',
  unitVariant = 'unit',
  ...colorProps
}: FigureProps): ReactElement {
  return (
    <AppText variant={variant} numberOfLines={1} {...colorProps}>
      {value}
      {unit && (
        // A nested line height would replace the figure's own on Android.
        <AppText
          variant={unitVariant}
          tone="secondary"
          style={{ lineHeight: undefined }}
        >{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}
