import type { Fix } from '@windlayer/domain';
import type { Unsubscribe } from './unsubscribe';

/**
 * - `approximate`: permitted, but without precise location.
 * - `denied`: not permitted; a request may still show the system prompt.
 * - `blocked`: not permitted; only the system settings can change that.
 * - `servicesOff`: location is switched off for the whole phone.
 */
export type LocationStatus =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationAccess {
  status: LocationStatus;
  /** The "always" permission. */
  hasBackgroundPermission: boolean;
}

export interface LocationWatch {
  /** Keep delivering fixes while the app is in the background. */
  allowsBackground: boolean;
  /** Delivers altitude above mean sea level, and no cached or misdated fix. */
  onFix(fix: Fix): void;
  /** Access may have changed: the caller should read `getAccess()` again. */
  onAccessChange(): void;
}

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** Opens the system settings page that can remedy `status`. */
  openSystemSettings(status: LocationStatus): Promise<void>;
  /**
   * The caller keeps at most one watch, and starts it only in the foreground.
   * Unsubscribing releases the GPS and whatever kept the process awake.
   */
  startWatch(watch: LocationWatch): Unsubscribe;
}
