import type { PlatformServices } from '@windlayer/platform';
import {
  selectIsForeground,
  useAppSelector,
  VisibilityGate,
} from '@windlayer/state';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';
import { RootNavigator } from './navigation/RootNavigator';
import { LandingPrompt } from './notices/LandingPrompt';
import { NoticePresenter } from './notices/NoticePresenter';
import { ThemeProvider } from './providers/ThemeProvider';
import { RenderFailureScreen } from './recovery/RecoveryScreens';

function ForegroundGate({ children }: { children: ReactNode }): ReactElement {
  return (
    <VisibilityGate isVisible={useAppSelector(selectIsForeground)}>
      {children}
    </VisibilityGate>
  );
}

export function AppContent({
  services,
}: {
  services: PlatformServices;
}): ReactElement {
  const themePreference = useAppSelector((state) => state.settings.theme);
  return (
    <ForegroundGate>
      <ThemeProvider preference={themePreference} services={services}>
        {/* The screens' dialogs get their own host, so that a toast lies above them. */}
        <Portal.Host>
          <ErrorBoundary FallbackComponent={RenderFailureScreen}>
            <RootNavigator services={services} />
          </ErrorBoundary>
          <LandingPrompt />
        </Portal.Host>
        <NoticePresenter />
      </ThemeProvider>
    </ForegroundGate>
  );
}
