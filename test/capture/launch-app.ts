import {
  createRelaunchedServices,
  createStandInServices,
} from '@windlayer/stand-ins';
import { BetterSqliteDriver } from '@windlayer/stand-ins/better-sqlite';
import { launchRuntime } from '@windlayer/state';
import { createLegPlayer, createPhone, START_TIME } from '../support/phone';

export const LEG = { altitudeFt: 1000, headingDeg: 90, speedMps: 5 };

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A promise with its `resolve` function. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

/** Stand-ins whose databases are real files in `directory`. */
export function createPhoneOnDisk(directory) {
  return createStandInServices(new BetterSqliteDriver(directory), START_TIME);
}

/** Launches the runtime on `phone`, with nothing rendered. */
export async function launchApp(phone) {
  const runtime = await launchRuntime(phone);
  await flushPromises();
  const { getState } = runtime.store;
  return {
    ...runtime,
    phone,
    getState,
    getSession: () => getState().flight.session,
    getPointCount: () => getState().flight.summary?.pointCount ?? 0,
    getNoticeKinds: () => getState().notices.map(({ kind }) => kind),
    getWatches: () => [...phone.locationSource.watches],
    playLegs: createLegPlayer(phone),
    advanceClock(durationMs) {
      phone.clock.advanceBy(durationMs);
      return flushPromises();
    },
    setAppState(state) {
      phone.appLifecycle.setState(state);
      return flushPromises();
    },
    setAccess(changes) {
      phone.locationSource.setAccess(changes);
      return flushPromises();
    },
  };
}

/** Launches again on the storage of `app`, `delayMs` after its process died. */
export async function relaunchApp({ phone }, delayMs = 0) {
  const relaunchedPhone = await createRelaunchedServices(phone);
  relaunchedPhone.clock.advanceBy(delayMs);
  return launchApp(relaunchedPhone);
}

/** A fresh install on which Start was pressed. */
export async function launchCapture({ backgroundOn = false } = {}) {
  const app = await launchApp(await createPhone());
  await app.access.setBackgroundMode(backgroundOn);
  app.capture.startCapture();
  return app;
}
