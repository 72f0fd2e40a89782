import { DeviceEventEmitter, NativeModules } from 'react-native';

const NOW = Date.parse('2026-08-08T06:00:00Z');
const DAY_MS = 86_400_000;

const nativeModule = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;

let unsubscribe;

function startWatch({ allowsBackground = false } = {}) {
  const { watchPosition } = jest.requireActual('./watch-position');
  const watch = {
    allowsBackground,
    onFix: jest.fn(),
    onAccessChange: jest.fn(),
  };
  unsubscribe = watchPosition(watch, (coords) => coords.altitude);
  return watch;
}

function emitPosition(timestamp) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: 51.44,
      longitude: -2.64,
      altitude: 300,
      accuracy: 4,
      altitudeAccuracy: 6,
      heading: 90,
      speed: 5,
    },
    timestamp,
    mocked: false,
  });
}

function getFixTimes(watch) {
  return watch.onFix.mock.calls.map(([fix]) => fix.time);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});
afterEach(() => unsubscribe());

it('asks for every GPS fix', () => {
  startWatch();
  expect(nativeModule.startObserving).toHaveBeenCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

it.each([true, false])(
  'passes allowsBackground=%s to the native module, with prompts off',
  (allowsBackground) => {
    startWatch({ allowsBackground });
    expect(nativeModule.setConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      locationProvider: 'android',
      enableBackgroundLocationUpdates: allowsBackground,
    });
  },
);

it('releases the GPS and delivers nothing after unsubscribing', () => {
  const watch = startWatch();
  unsubscribe();
  emitPosition(NOW);
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  expect(watch.onFix).not.toHaveBeenCalled();
});

it('keeps a first fix that is 10 s old', () => {
  const watch = startWatch();
  emitPosition(NOW - 10_000);
  expect(getFixTimes(watch)).toEqual([NOW - 10_000]);
});

it('drops only the first fix when it is more than 10 s old', () => {
  const watch = startWatch();
  emitPosition(NOW - 60_000);
  emitPosition(NOW - 59_000);
  expect(getFixTimes(watch)).toEqual([NOW - 59_000]);
});

it('drops a cached first fix again after a restart', () => {
  startWatch();
  emitPosition(NOW);
  unsubscribe();
  const watch = startWatch();
  emitPosition(NOW - 10_001);
  expect(watch.onFix).not.toHaveBeenCalled();
});

it.each([
  ['1,024 weeks early', -1024 * 7 * DAY_MS],
  ['more than a day late', DAY_MS + 1],
])("replaces a timestamp that is %s with the phone's clock", (_, offsetMs) => {
  const watch = startWatch();
  emitPosition(NOW - 1000);
  emitPosition(NOW + offsetMs);
  expect(getFixTimes(watch)).toEqual([NOW - 1000, NOW]);
});

it("keeps a timestamp that is a day from the phone's clock", () => {
  const watch = startWatch();
  emitPosition(NOW + DAY_MS);
  expect(getFixTimes(watch)).toEqual([NOW + DAY_MS]);
});

it('reports a native error as a possible change of access', () => {
  const watch = startWatch();
  DeviceEventEmitter.emit('geolocationError', {
    code: 1,
    message: 'User denied access to location services.',
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  });
  expect(watch.onAccessChange).toHaveBeenCalledTimes(1);
});
