import { useAppTheme } from '@windlayer/theme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** From the bottom of the screen to the bottom of the sheet's content. */
export function useMessageBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, useAppTheme().metrics.gap);
}
