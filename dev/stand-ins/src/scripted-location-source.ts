import type { Fix } from '@windlayer/domain';
import type {
  LocationAccess,
  LocationSource,
  LocationStatus,
  LocationWatch,
  Unsubscribe,
} from '@windlayer/platform';

/** Emits the fixes that it is given, and answers permission prompts as configured. */
export class ScriptedLocationSource implements LocationSource {
  /** What the pilot answers to the system prompts. */
  grantsForegroundPermission = true;
  grantsBackgroundPermission = true;
  readonly watches = new Set<LocationWatch>();
  readonly openedSettingsPages: LocationStatus[] = [];

  constructor(
    private access: LocationAccess = {
      status: 'granted',
      hasBackgroundPermission: false,
    },
  ) {}

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestForegroundPermission(): Promise<LocationAccess> {
    if (this.access.status === 'denied') {
      this.setAccess({
        status: this.grantsForegroundPermission ? 'granted' : 'blocked',
      });
    }
    return this.access;
  }

  async requestBackgroundPermission(): Promise<LocationAccess> {
    const { status } = await this.requestForegroundPermission();
    if (status === 'granted' && this.grantsBackgroundPermission) {
      this.setAccess({ hasBackgroundPermission: true });
    }
    return this.access;
  }

  async openSystemSettings(status: LocationStatus): Promise<void> {
    this.openedSettingsPages.push(status);
  }

  startWatch(watch: LocationWatch): Unsubscribe {
    this.watches.add(watch);
    return () => this.watches.delete(watch);
  }

  /** Changes access as the system settings would. */
  setAccess(changes: Partial<LocationAccess>): void {
    this.access = { ...this.access, ...changes };
    for (const watch of [...this.watches]) watch.onAccessChange();
  }

  emitFix(fix: Fix): void {
    if (this.access.status !== 'granted') return;
    for (const watch of [...this.watches]) watch.onFix(fix);
  }
}
