import type { ThemePreference } from '@windlayer/domain';

export interface SystemAppearance {
  preference: ThemePreference;
  /** The theme on screen, also when `preference` is `system`. */
  isNight: boolean;
}
