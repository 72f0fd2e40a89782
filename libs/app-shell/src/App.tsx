import type { PlatformServices } from '@windlayer/platform';
import { RuntimeContext } from '@windlayer/state';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppContent } from './AppContent';
import { ThemeProvider } from './providers/ThemeProvider';
import { LaunchFailureScreen } from './recovery/RecoveryScreens';
import { useLaunch } from './useLaunch';

export function App({
  services,
}: {
  services: PlatformServices;
}): ReactElement {
  const launch = useLaunch(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {launch.status === 'failed' && (
          <ThemeProvider preference="system" services={services}>
            <LaunchFailureScreen onRetry={launch.retry} />
          </ThemeProvider>
        )}
        {launch.status === 'ready' && (
          <RuntimeContext value={launch.runtime}>
            <Provider store={launch.runtime.store}>
              <AppContent services={services} />
            </Provider>
          </RuntimeContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
