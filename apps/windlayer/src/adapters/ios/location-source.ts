import type {
  LocationAccess,
  LocationSource,
  LocationStatus,
} from '@windlayer/platform';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import { isLocationEnabled } from '../location/is-location-enabled';
import { type Coordinates, watchPosition } from '../location/watch-position';
import { waitForPromptDismissal } from './wait-for-prompt-dismissal';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'WindCapture';

async function getStatus(): Promise<LocationStatus> {
  // With Location Services off, every permission reads as `blocked`.
  if (!(await isLocationEnabled())) {
    return 'servicesOff';
  }
  const permission = await check(LOCATION_WHEN_IN_USE);
  if (permission !== 'granted') {
    return permission === 'denied' ? 'denied' : 'blocked';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function getAccess(): Promise<LocationAccess> {
  return {
    status: await getStatus(),
    hasBackgroundPermission: (await check(LOCATION_ALWAYS)) === 'granted',
  };
}

async function requestForegroundPermission(): Promise<LocationAccess> {
  if ((await getStatus()) === 'approximate') {
    // Rejects if iOS declines to show the prompt; the status then stays `approximate`.
    await requestLocationAccuracy({
      purposeKey: FULL_ACCURACY_PURPOSE_KEY,
    }).catch(console.warn);
  } else {
    await request(LOCATION_WHEN_IN_USE);
  }
  return getAccess();
}

async function requestBackgroundPermission(): Promise<LocationAccess> {
  // Without when-in-use permission first, iOS grants "always" only provisionally.
  const canPrompt =
    (await request(LOCATION_WHEN_IN_USE)) === 'granted' &&
    (await check(LOCATION_ALWAYS)) === 'denied';
  if (canPrompt && (await request(LOCATION_ALWAYS)) !== 'granted') {
    // `request` reports `blocked` if the prompt takes over 0.25 s to appear.
    await waitForPromptDismissal();
  }
  return getAccess();
}

/** Core Location's altitude is above mean sea level, and valid only with a positive accuracy. */
function getAltitudeM({
  altitude,
  altitudeAccuracy,
}: Coordinates): number | null {
  return altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null;
}

export function createIosLocationSource(): LocationSource {
  return {
    getAccess,
    requestForegroundPermission,
    requestBackgroundPermission,
    // iOS has no public link to the Location Services switch.
    openSystemSettings: () => openSettings('application'),
    startWatch: (watch) => watchPosition(watch, getAltitudeM),
  };
}
