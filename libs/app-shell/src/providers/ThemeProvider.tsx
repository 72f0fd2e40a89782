import type { ThemePreference } from '@windlayer/domain';
import { createTheme, getDensity } from '@windlayer/theme';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isNight =
    preference === 'system' ? systemScheme === 'dark' : preference === 'night';
  const density = getDensity(width, height - insets.top - insets.bottom);
  const theme = useMemo(
    () => createTheme(isNight, density, fontScale),
    [isNight, density, fontScale],
  );
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
