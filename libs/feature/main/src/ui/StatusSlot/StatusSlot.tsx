import type { LocationStatus } from '@windlayer/platform';
import {
  selectIsSuspended,
  selectLocationStatus,
  useAppSelector,
  useAppStore,
  useRuntime,
} from '@windlayer/state';
import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { NowStrip } from './NowStrip';

const LOCATION_NEEDED = 'Location needed to capture wind';

const ACCESS_MESSAGES: Record<Exclude<LocationStatus, 'granted'>, string> = {
  denied: LOCATION_NEEDED,
  blocked: LOCATION_NEEDED,
  approximate: 'Location is approximate. Turn on precise location.',
  servicesOff: 'Location is switched off. Turn it on to capture wind.',
};

function AccessBanner({ message }: { message: string }): ReactElement {
  const { access } = useRuntime();
  const store = useAppStore();

  // iOS lists an app's location setting only after its first request.
  async function requestAccessOrOpenSettings(): Promise<void> {
    if (selectLocationStatus(store.getState()) === 'denied')
      await access.requestForegroundPermission();
    if (selectLocationStatus(store.getState()) !== 'granted')
      await access.openSystemSettings();
  }

  return (
    <Banner
      icon="map-marker-off"
      message={message}
      actionLabel="Settings"
      onAction={requestAccessOrOpenSettings}
    />
  );
}

/** A banner replaces the Now strip, which has nothing to show at those times. */
export function StatusSlot(): ReactElement {
  const { capture } = useRuntime();
  const status = useAppSelector(selectLocationStatus);
  const isSuspended = useAppSelector(selectIsSuspended);
  if (status !== 'granted')
    return <AccessBanner message={ACCESS_MESSAGES[status]} />;
  if (!isSuspended) return <NowStrip />;
  return (
    <Banner
      icon="pause-circle"
      message="Capture is suspended"
      actionLabel="Resume capture"
      onAction={() => capture.resumeCapture()}
    />
  );
}
