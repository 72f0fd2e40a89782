import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OnboardingScreen } from '@windlayer/feature-onboarding';
import { SettingsScreen } from '@windlayer/feature-settings';
import type { PlatformServices } from '@windlayer/platform';
import { useAppSelector } from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import { type ReactElement, useMemo } from 'react';
import { UnitsProvider } from '../providers/UnitsProvider';
import { FlightPager } from './FlightPager';

const Stack = createNativeStackNavigator<{
  Onboarding: undefined;
  Flight: undefined;
  Settings: undefined;
}>();

export function RootNavigator({
  services,
}: {
  services: PlatformServices;
}): ReactElement {
  const { palette } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: palette.panel },
    }),
    [palette],
  );
  // A stored flight means that this is no first launch, even if the settings were lost.
  const isFirstLaunch = useAppSelector(
    ({ settings, flight }) =>
      !settings.hasCompletedOnboarding && flight.session.state === 'idle',
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: 'Windlayer' }}
      >
        {isFirstLaunch ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <Stack.Screen name="Flight">
              {({ navigation }) => (
                <FlightPager
                  services={services}
                  onOpenSettings={() => navigation.navigate('Settings')}
                />
              )}
            </Stack.Screen>
            <Stack.Screen name="Settings">
              {({ navigation }) => (
                <UnitsProvider>
                  <SettingsScreen
                    appVersion={services.appVersion}
                    onBack={navigation.goBack}
                  />
                </UnitsProvider>
              )}
            </Stack.Screen>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
