import {
  type Fix,
  getSignalStatus,
  isValidFix,
  type SignalHistory,
} from '@windlayer/domain';
import type {
  DeviceServices,
  LocationWatch,
  Unsubscribe,
} from '@windlayer/platform';
import { selectIsRunning } from '../selectors/basic-selectors';
import { signalChanged, watchReleased } from '../store/live-slice';
import { noticeRaised } from '../store/notices-slice';
import type { AppState, AppStore } from '../store/store';

/** A shorter absence loses at most a sample or two and is not worth a toast. */
const MIN_REPORTED_PAUSE_MS = 5000;

type WatchMode = 'off' | 'foreground' | 'background';

function getRequiredMode(state: AppState, currentMode: WatchMode): WatchMode {
  const { device, settings } = state;
  if (!selectIsRunning(state)) return 'off';
  if (device.isForeground) {
    if (device.status !== 'granted') return 'off';
    return settings.backgroundOn ? 'background' : 'foreground';
  }
  // Neither platform lets a watch start in the background: it can only continue.
  const continuesInBackground =
    currentMode === 'background' && settings.backgroundOn;
  return continuesInBackground || device.openPromptCount > 0
    ? currentMode
    : 'off';
}

/** Keeps the one location watch in step with the store, and reports its signal. */
export class WatchController {
  private mode: WatchMode = 'off';
  private stopWatch: Unsubscribe | null = null;
  private signalHistory: SignalHistory = { lastFixAt: 0, lastValidFixAt: 0 };
  private backgroundedAt = 0;

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<DeviceServices, 'clock' | 'locationSource'>,
    private readonly listener: Omit<LocationWatch, 'allowsBackground'>,
  ) {}

  synchronizeWatch(): void {
    const mode = getRequiredMode(this.store.getState(), this.mode);
    if (mode === this.mode) return;
    const wasOff = this.mode === 'off';
    this.mode = mode;
    this.stopWatch?.();
    this.stopWatch = null;

    if (mode === 'off') {
      this.store.dispatch(watchReleased());
      return;
    }
    if (wasOff) {
      const now = this.services.clock.now();
      this.signalHistory = { lastFixAt: now, lastValidFixAt: now };
    }
    this.stopWatch = this.services.locationSource.startWatch({
      allowsBackground: mode === 'background',
      onFix: (fix) => this.handleFix(fix),
      onAccessChange: this.listener.onAccessChange,
    });
  }

  evaluateSignal(): void {
    if (this.mode === 'off') return;
    const signal = getSignalStatus(
      this.signalHistory,
      this.services.clock.now(),
    );
    if (signal !== this.store.getState().live.signal)
      this.store.dispatch(signalChanged(signal));
  }

  handleBackground(): void {
    this.backgroundedAt = this.services.clock.now();
  }

  /** Call before the store learns of the return, while the mode is still that of the absence. */
  handleForeground(): void {
    if (!selectIsRunning(this.store.getState()) || this.mode === 'background')
      return;
    const pausedAt = Math.max(
      this.backgroundedAt,
      this.signalHistory.lastFixAt,
    );
    const durationMs = this.services.clock.now() - pausedAt;
    if (durationMs >= MIN_REPORTED_PAUSE_MS) {
      this.store.dispatch(noticeRaised({ kind: 'capturePaused', durationMs }));
    }
  }

  private handleFix(fix: Fix): void {
    const now = this.services.clock.now();
    this.signalHistory.lastFixAt = now;
    if (isValidFix(fix)) this.signalHistory.lastValidFixAt = now;
    this.listener.onFix(fix);
    this.evaluateSignal();
  }
}
