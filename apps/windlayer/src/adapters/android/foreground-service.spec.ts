import { AppRegistry, NativeModules, Platform } from 'react-native';

/** The calls that reached BackgroundActionsModule.java, in order. */
let nativeCalls;

const nativeModule = {
  start: jest.fn(async () => nativeCalls.push('start')),
  stop: async () => nativeCalls.push('stop'),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNBackgroundActions = nativeModule;
Platform.OS = 'android';

const { createForegroundService } = jest.requireActual('./foreground-service');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

let service;

async function setEnabled(...values) {
  values.forEach((isEnabled) => service.setEnabled(isEnabled));
  await jest.advanceTimersByTimeAsync(0);
}

/** Does what HeadlessJsTaskService does once Android has started the service. */
async function beginTask() {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  getTask()();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeCalls = [];
  service = createForegroundService();
});

it('starts a service of type location', async () => {
  await setEnabled(true);
  expect(nativeModule.start.mock.lastCall[0].foregroundServiceType).toEqual([
    'location',
  ]);
});

it('runs until it is disabled', async () => {
  await setEnabled(true);
  await beginTask();
  await jest.advanceTimersByTimeAsync(10 * 3_600_000);
  expect(nativeCalls).toEqual(['start']);
  await setEnabled(false);
  expect(nativeCalls).toEqual(['start', 'stop']);
});

it('does not stop the service before its task has begun', async () => {
  await setEnabled(true);
  await setEnabled(false);
  expect(nativeCalls).toEqual(['start']);
  await beginTask();
  expect(nativeCalls).toEqual(['start', 'stop']);
});

it('keeps the service when it is disabled and enabled in one tick', async () => {
  await setEnabled(true);
  await beginTask();
  await setEnabled(false, true);
  expect(nativeCalls).toEqual(['start']);
});

it('starts nothing when it is enabled and disabled in one tick', async () => {
  await setEnabled(true, false);
  expect(nativeCalls).toEqual([]);
});

it('can be stopped when its task never begins', async () => {
  await setEnabled(true);
  await setEnabled(false);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(nativeCalls).toEqual(['start', 'stop']);
});

it('starts again after Android has rejected a start', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  nativeModule.start.mockRejectedValueOnce(
    new Error('startForegroundService() not allowed'),
  );
  await setEnabled(true);
  await setEnabled(true);
  expect(nativeCalls).toEqual(['start']);
});
