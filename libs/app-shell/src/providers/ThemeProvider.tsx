import type { ThemePreference } from '@windlayer/domain';
import type { PlatformServices } from '@windlayer/platform';
import { createTheme, getDensity } from '@windlayer/theme';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ThemeProviderProps {
  preference: ThemePreference;
  services: Pick<PlatformServices, 'setSystemAppearance'>;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  services,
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
  useEffect(() => {
    services.setSystemAppearance({ preference, isNight });
  }, [services, preference, isNight]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
