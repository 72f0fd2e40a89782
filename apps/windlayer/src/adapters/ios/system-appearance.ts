import type { SystemAppearance } from '@windlayer/platform';
import { Appearance } from 'react-native';

const COLOR_SCHEMES = {
  system: 'unspecified',
  day: 'light',
  night: 'dark',
} as const;

/**
 * Sets the window's interface style, which the status bar and the share sheet follow.
 * React Native's `StatusBar` uses a `UIApplication` API that has no effect on iOS 27.
 */
export function setIosSystemAppearance({ preference }: SystemAppearance): void {
  Appearance.setColorScheme(COLOR_SCHEMES[preference]);
}
