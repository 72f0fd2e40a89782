import type { DeviceServices, LocationAccess } from '@windlayer/platform';
import { deviceChanged } from '../store/device-slice';
import { noticeRaised } from '../store/notices-slice';
import { settingsChanged } from '../store/settings-slice';
import type { AppStore } from '../store/store';
import { runSystemPrompt } from './system-prompt';

/** Owns the location permissions and the BG switch. No method rejects. */
export class AccessController {
  /** Checks are numbered, so that a late answer never replaces a newer one. */
  private checkCount = 0;
  private appliedCheckNumber = 0;
  private hasCheckOutage = false;

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<
      DeviceServices,
      'appLifecycle' | 'locationSource'
    >,
  ) {}

  /** A timer repeats this call, so consecutive failures raise one notice. */
  async refreshAccess(): Promise<void> {
    const checkNumber = ++this.checkCount;
    try {
      const access = await this.services.locationSource.getAccess();
      this.hasCheckOutage = false;
      this.applyAccess(access, checkNumber);
    } catch {
      if (!this.hasCheckOutage)
        this.store.dispatch(noticeRaised({ kind: 'locationRequestFailed' }));
      this.hasCheckOutage = true;
    }
  }

  requestForegroundPermission(): Promise<void> {
    return this.requestPermission(() =>
      this.services.locationSource.requestForegroundPermission(),
    );
  }

  /** Raises a notice and resolves to `false` if the pilot refuses. */
  async requestBackgroundPermission(): Promise<boolean> {
    await this.requestPermission(() =>
      this.services.locationSource.requestBackgroundPermission(),
    );
    const { hasBackgroundPermission } = this.store.getState().device;
    if (!hasBackgroundPermission)
      this.store.dispatch(noticeRaised({ kind: 'backgroundRefused' }));
    return hasBackgroundPermission;
  }

  async setBackgroundMode(isOn: boolean): Promise<void> {
    if (this.store.getState().device.isBackgroundRequestPending) return;
    this.store.dispatch(deviceChanged({ isBackgroundRequestPending: isOn }));
    const backgroundOn = isOn && (await this.requestBackgroundPermission());
    this.store.dispatch(settingsChanged({ backgroundOn }));
    this.store.dispatch(deviceChanged({ isBackgroundRequestPending: false }));
  }

  openSystemSettings(): Promise<void> {
    const { status } = this.store.getState().device;
    return this.reportFailure(() =>
      this.services.locationSource.openSystemSettings(status),
    );
  }

  /** iOS answers an "always" request while its prompt is still open, so access is read afterwards. */
  private requestPermission(
    request: () => Promise<LocationAccess>,
  ): Promise<void> {
    return this.reportFailure(() =>
      runSystemPrompt(this.store, async () => {
        const access = await request();
        if (this.services.appLifecycle.getState() === 'active') {
          this.applyAccess(access, ++this.checkCount);
        } else {
          await this.waitUntilActive();
          await this.refreshAccess();
        }
      }),
    );
  }

  private waitUntilActive(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.services.appLifecycle.subscribe((state) => {
        if (state !== 'active') return;
        unsubscribe();
        resolve();
      });
    });
  }

  private applyAccess(access: LocationAccess, checkNumber: number): void {
    if (checkNumber < this.appliedCheckNumber) return;
    this.appliedCheckNumber = checkNumber;
    this.store.dispatch(deviceChanged(access));
    // iOS reports no permission while location is off, although it is still granted.
    const isRevoked =
      !access.hasBackgroundPermission && access.status !== 'servicesOff';
    if (isRevoked && this.store.getState().settings.backgroundOn) {
      this.store.dispatch(settingsChanged({ backgroundOn: false }));
      this.store.dispatch(noticeRaised({ kind: 'backgroundRevoked' }));
    }
  }

  private async reportFailure(operation: () => Promise<void>): Promise<void> {
    try {
      await operation();
    } catch {
      this.store.dispatch(noticeRaised({ kind: 'locationRequestFailed' }));
    }
  }
}
