import type {
  LocationAccess,
  LocationSource,
  LocationStatus,
} from '@windlayer/platform';
import { Linking } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { isLocationEnabled } from '../location/is-location-enabled';
import { watchPosition } from '../location/watch-position';
import { createForegroundService } from './foreground-service';
import { getSeaLevelAltitudeM } from './sea-level-altitude';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;

async function hasBackgroundPermission(): Promise<boolean> {
  const permission = await check(ACCESS_BACKGROUND_LOCATION);
  // Below API 29 the permission is `unavailable`, and foreground permission includes it.
  return permission === 'unavailable'
    ? (await check(ACCESS_COARSE_LOCATION)) === 'granted'
    : permission === 'granted';
}

function openSystemSettings(status: LocationStatus): Promise<void> {
  return status === 'servicesOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings('application');
}

export function createAndroidLocationSource(): LocationSource {
  const foregroundService = createForegroundService();
  /** Only a request reveals that Android shows no more prompts; `check` says `denied`. */
  let isBlocked = false;

  async function getStatus(): Promise<LocationStatus> {
    if (!(await isLocationEnabled())) {
      return 'servicesOff';
    }
    if ((await check(ACCESS_FINE_LOCATION)) === 'granted') {
      return 'granted';
    }
    if ((await check(ACCESS_COARSE_LOCATION)) === 'granted') {
      return 'approximate';
    }
    return isBlocked ? 'blocked' : 'denied';
  }

  async function getAccess(): Promise<LocationAccess> {
    return {
      status: await getStatus(),
      hasBackgroundPermission: await hasBackgroundPermission(),
    };
  }

  /** Returns whether precise location is granted. */
  async function requestPreciseLocation(): Promise<boolean> {
    // Android 12 ignores a request for fine location without coarse location.
    const permissions = await requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    isBlocked = permissions[ACCESS_FINE_LOCATION] === 'blocked';
    return permissions[ACCESS_FINE_LOCATION] === 'granted';
  }

  return {
    getAccess,
    async requestForegroundPermission() {
      await requestPreciseLocation();
      return getAccess();
    },
    async requestBackgroundPermission() {
      // Android 11 ignores a request that combines foreground and background location.
      if (await requestPreciseLocation()) {
        await request(ACCESS_BACKGROUND_LOCATION);
      }
      if (await hasBackgroundPermission()) {
        // A refusal only hides the notification; the service still runs.
        await requestNotifications();
      }
      return getAccess();
    },
    openSystemSettings,
    startWatch(watch) {
      const clearWatch = watchPosition(watch, getSeaLevelAltitudeM);
      foregroundService.setEnabled(watch.allowsBackground);
      return () => {
        clearWatch();
        foregroundService.setEnabled(false);
      };
    },
  };
}
