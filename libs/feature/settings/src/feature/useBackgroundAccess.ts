import type { LocationStatus } from '@windlayer/platform';
import {
  selectLocationStatus,
  useAppSelector,
  useRuntime,
} from '@windlayer/state';

export type BackgroundAccessStatus = LocationStatus | 'always';

interface BackgroundAccess {
  status: BackgroundAccessStatus;
  /** `false` if the permission is held, or if only the system settings can help. */
  canRequest: boolean;
  requestPermission(): void;
  openSystemSettings(): void;
}

export function useBackgroundAccess(): BackgroundAccess {
  const { access } = useRuntime();
  const locationStatus = useAppSelector(selectLocationStatus);
  const hasPermission = useAppSelector(
    (state) => state.device.hasBackgroundPermission,
  );
  const status =
    locationStatus === 'granted' && hasPermission ? 'always' : locationStatus;
  return {
    status,
    canRequest: status === 'granted' || status === 'denied',
    requestPermission: () => access.requestBackgroundPermission(),
    openSystemSettings: () => access.openSystemSettings(),
  };
}
