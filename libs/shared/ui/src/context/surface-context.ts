import { createContext, useContext } from 'react';
import type { ColorName } from '@windlayer/theme';

/** `light` is a white, yellow or orange fill in either theme. */
export type Surface = 'panel' | 'sheet' | 'light';
export type Tone = 'primary' | 'secondary';

const TEXT_COLORS: Record<Surface, Record<Tone, ColorName>> = {
  panel: { primary: 'panelText', secondary: 'panelTextSecondary' },
  sheet: { primary: 'sheetText', secondary: 'sheetTextSecondary' },
  light: { primary: 'ink', secondary: 'inkSecondary' },
};

/** What text and icons are drawn on. */
export const SurfaceContext = createContext<Surface>('panel');

export function useToneColor(tone: Tone): ColorName {
  return TEXT_COLORS[useContext(SurfaceContext)][tone];
}
