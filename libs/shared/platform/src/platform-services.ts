import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { FileExporter } from './file-exporter';
import type { LocationSource } from './location-source';
import type { PagerView } from './pager-view';
import type { ScreenWakeLock } from './screen-wake-lock';
import type { SettingsStorage } from './settings-storage';
import type { SqlDriver } from './sql-driver';
import type { SystemAppearance } from './system-appearance';
import type { TrackMapView } from './track-map-view';

/** What capture, storage and export need. None of it renders. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  fileExporter: FileExporter;
  locationSource: LocationSource;
  screenWakeLock: ScreenWakeLock;
  settingsStorage: SettingsStorage;
  sqlDriver: SqlDriver;
}

export interface PlatformServices extends DeviceServices {
  appVersion: string;
  hideSplashScreen(): void;
  PagerView: PagerView;
  /** Keeps the status bar readable on the app's theme. */
  setSystemAppearance(appearance: SystemAppearance): void;
  /** The view with a basemap, or `null` in a build without a Google Maps API key. */
  TrackMapView: TrackMapView | null;
}
