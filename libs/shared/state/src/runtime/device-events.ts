import { type Fix, isValidFix } from '@windlayer/domain';
import type { AppLifecycleState, DeviceServices } from '@windlayer/platform';
import {
  selectIsForeground,
  selectIsRunning,
} from '../selectors/basic-selectors';
import { deviceChanged } from '../store/device-slice';
import { timeAdvanced } from '../store/live-slice';
import { type AppStore, subscribeToValue } from '../store/store';
import type { AccessController } from './access-controller';
import type { CaptureController } from './capture-controller';
import type { FlightWriter } from './flight-writer';
import { WatchController } from './watch-controller';

const SIGNAL_CHECK_INTERVAL_MS = 1000;
const MAINTENANCE_INTERVAL_MS = 5000;

interface Controllers {
  access: AccessController;
  capture: CaptureController;
  writer: FlightWriter;
}

/** Connects the GPS, the app's lifecycle, the timers and the wake lock to the controllers. */
export function connectDeviceEvents(
  store: AppStore,
  services: DeviceServices,
  { access, capture, writer }: Controllers,
): void {
  const { appLifecycle, clock, screenWakeLock } = services;
  const watch = new WatchController(store, services, {
    onFix: handleFix,
    onAccessChange: () => access.refreshAccess(),
  });

  function handleFix(fix: Fix): void {
    capture.handleFix(fix);
    // In the background only a fix reveals that access is back. An outdated
    // status would stop the watch at the next return to the foreground.
    if (store.getState().device.status !== 'granted' && isValidFix(fix))
      access.refreshAccess();
  }

  function handleLifecycleChange(lifecycleState: AppLifecycleState): void {
    const isForeground = lifecycleState !== 'background';
    const wasForeground = selectIsForeground(store.getState());
    if (isForeground && !wasForeground) {
      capture.handleForeground();
      watch.handleForeground();
      watch.evaluateSignal();
      store.dispatch(timeAdvanced(clock.now()));
    } else if (wasForeground && !isForeground) {
      capture.handleBackground();
      watch.handleBackground();
      writer.retryWrites();
    }
    store.dispatch(deviceChanged({ isForeground }));
    if (lifecycleState === 'active') access.refreshAccess();
  }

  function runMaintenance(): void {
    capture.evaluateSuspension();
    writer.retryWrites();
    const { device, live } = store.getState();
    // While samples arrive, they advance the reference time and prove that access is granted.
    if (!device.isForeground || live.sample) return;
    store.dispatch(timeAdvanced(clock.now()));
    // Quick settings switch location on and off without a lifecycle event.
    if (device.status !== 'granted' || live.signal !== 'good')
      access.refreshAccess();
  }

  subscribeToValue(
    store,
    (state) => selectIsRunning(state) && selectIsForeground(state),
    (isCapturingOnScreen) =>
      isCapturingOnScreen ? screenWakeLock.acquire() : screenWakeLock.release(),
  );
  store.subscribe(() => watch.synchronizeWatch());
  appLifecycle.subscribe(handleLifecycleChange);
  clock.startInterval(() => watch.evaluateSignal(), SIGNAL_CHECK_INTERVAL_MS);
  clock.startInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);
  handleLifecycleChange(appLifecycle.getState());
}
