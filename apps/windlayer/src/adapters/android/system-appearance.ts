import type { SystemAppearance } from '@windlayer/platform';
import { StatusBar } from 'react-native';

export function setAndroidSystemAppearance({
  isNight,
}: SystemAppearance): void {
  StatusBar.setBarStyle(isNight ? 'light-content' : 'dark-content');
}
