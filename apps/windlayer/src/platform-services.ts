import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PlatformServices } from '@windlayer/platform';
import BootSplash from 'react-native-bootsplash';
import { version } from '../package.json';
import { clock } from './adapters/clock';
import { fileExporter } from './adapters/file-exporter';
import { GoogleTrackMapView } from './adapters/GoogleTrackMapView';
import { NativePagerView } from './adapters/NativePagerView';
import { createOsServices } from './adapters/os-services';
import { screenWakeLock } from './adapters/screen-wake-lock';
import { sqlDriver } from './adapters/sql-driver';

export interface BuildSettings {
  hasGoogleMapsApiKey: boolean;
}

let services: PlatformServices | undefined;

/**
 * Returns the same object for the life of the process. `App` keeps one capture
 * runtime per object, and the system may recreate the root view during capture.
 */
export function getPlatformServices({
  hasGoogleMapsApiKey,
}: BuildSettings): PlatformServices {
  services ??= {
    ...createOsServices(),
    appVersion: version,
    clock,
    fileExporter,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    PagerView: NativePagerView,
    screenWakeLock,
    settingsStorage: createAsyncStorage('settings'),
    sqlDriver,
    TrackMapView: hasGoogleMapsApiKey ? GoogleTrackMapView : null,
  };
  return services;
}
