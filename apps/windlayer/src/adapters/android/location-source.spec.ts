import {
  AppRegistry,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import * as permissions from 'react-native-permissions';

// Jest resolves a library's iOS files, so its own mock stands in for the Android ones.
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const NOW = Date.parse('2026-08-08T06:00:00Z');
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

/** What Android holds. Permissions have the values of RNPermissionsModuleImpl.kt. */
let phone;
let source;

const nativeService = {
  start: jest.fn(),
  stop: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNBackgroundActions = nativeService;
NativeModules.RNCGeolocation = {
  isLocationEnabled: async () => phone.isLocationEnabled,
  setConfiguration() {},
  startObserving() {},
  stopObserving() {},
  addListener() {},
  removeListeners() {},
};
Platform.OS = 'android';

const { createAndroidLocationSource } = jest.requireActual('./location-source');

function startWatch({ allowsBackground = false, onFix = () => {} }) {
  return source.startWatch({ allowsBackground, onFix, onAccessChange() {} });
}

/** Emits the payload of the patched BaseLocationManager.java, and returns the resulting fix. */
function receiveFix(coords = {}) {
  const onFix = jest.fn();
  const unsubscribe = startWatch({ onFix });
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: 51.44,
      longitude: -2.64,
      altitude: 350,
      accuracy: 3.5,
      heading: 271.5,
      speed: 4.25,
      altitudeAccuracy: 8,
      ...coords,
    },
    timestamp: NOW,
    extras: { satellites: 14, maxCn0: 44, meanCn0: 31 },
    mocked: false,
  });
  unsubscribe();
  return onFix.mock.calls[0][0];
}

function answerForegroundPrompt(result) {
  permissions.requestMultiple.mockImplementation(async () => {
    if (result === 'granted') {
      phone[FINE] = phone[COARSE] = 'granted';
    }
    return { [FINE]: result, [COARSE]: result };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  phone = {
    isLocationEnabled: true,
    [FINE]: 'denied',
    [COARSE]: 'denied',
    [BACKGROUND]: 'denied',
  };
  permissions.check.mockImplementation(async (permission) => phone[permission]);
  permissions.request.mockImplementation(
    async (permission) => (phone[permission] = 'granted'),
  );
  source = createAndroidLocationSource();
});

describe('fixes', () => {
  it('keeps the reported velocity and accuracies', () => {
    expect(receiveFix()).toMatchObject({
      time: NOW,
      lat: 51.44,
      lon: -2.64,
      horizontalAccuracyM: 3.5,
      verticalAccuracyM: 8,
      speedMps: 4.25,
      courseDeg: 271.5,
    });
  });

  it.each([
    ['Bristol', 51.44, -2.64, 300],
    ['Albuquerque', 35.2, -106.6, 372],
  ])(
    'converts an ellipsoid height of 350 m over %s to sea level',
    (_, latitude, longitude, expectedAltitudeM) => {
      const { altitudeM } = receiveFix({ latitude, longitude });
      expect(Math.abs(altitudeM - expectedAltitudeM)).toBeLessThan(1.5);
    },
  );

  it('keeps a course of due north', () => {
    expect(receiveFix({ heading: 0 }).courseDeg).toBe(0);
  });

  it('leaves unreported values missing', () => {
    expect(
      receiveFix({
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      }),
    ).toMatchObject({
      altitudeM: null,
      verticalAccuracyM: null,
      courseDeg: null,
      speedMps: null,
    });
  });
});

describe('foreground service', () => {
  it('runs for as long as a background watch', async () => {
    const registerHeadlessTask = jest.spyOn(
      AppRegistry,
      'registerHeadlessTask',
    );
    const unsubscribe = startWatch({ allowsBackground: true });
    await jest.advanceTimersByTimeAsync(0);
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    getTask()();
    expect(nativeService.start).toHaveBeenCalledTimes(1);

    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);
    expect(nativeService.stop).toHaveBeenCalledTimes(1);
  });

  it('does not run for a foreground watch', async () => {
    const unsubscribe = startWatch({ allowsBackground: false });
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();
    expect(nativeService.start).not.toHaveBeenCalled();
  });
});

describe('getAccess', () => {
  it.each([
    ['denied', {}],
    ['approximate', { [COARSE]: 'granted' }],
    ['granted', { [COARSE]: 'granted', [FINE]: 'granted' }],
    [
      'servicesOff',
      { [COARSE]: 'granted', [FINE]: 'granted', isLocationEnabled: false },
    ],
  ])('reports %s for %j without a prompt', async (status, overrides) => {
    Object.assign(phone, overrides);
    expect(await source.getAccess()).toEqual({
      status,
      hasBackgroundPermission: false,
    });
    expect(permissions.requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])(
    'follows foreground permission (%s) for the background below API 29',
    async (permission, expected) => {
      Object.assign(phone, {
        [FINE]: permission,
        [COARSE]: permission,
        [BACKGROUND]: 'unavailable',
      });
      expect((await source.getAccess()).hasBackgroundPermission).toBe(expected);
    },
  );
});

describe('requestForegroundPermission', () => {
  it('asks for fine and coarse location together', async () => {
    answerForegroundPrompt('granted');
    expect((await source.requestForegroundPermission()).status).toBe('granted');
    expect(permissions.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('keeps reporting blocked after Android has stopped prompting', async () => {
    answerForegroundPrompt('blocked');
    await source.requestForegroundPermission();
    expect((await source.getAccess()).status).toBe('blocked');
  });
});

describe('requestBackgroundPermission', () => {
  it('asks for background location and then for notifications', async () => {
    answerForegroundPrompt('granted');
    expect(
      (await source.requestBackgroundPermission()).hasBackgroundPermission,
    ).toBe(true);
    expect(permissions.requestNotifications).toHaveBeenCalledTimes(1);
  });

  it('asks for nothing more when foreground permission is refused', async () => {
    answerForegroundPrompt('denied');
    expect(
      (await source.requestBackgroundPermission()).hasBackgroundPermission,
    ).toBe(false);
    expect(permissions.request).not.toHaveBeenCalled();
    expect(permissions.requestNotifications).not.toHaveBeenCalled();
  });
});

describe('openSystemSettings', () => {
  it('opens the location switch when location is off', async () => {
    await source.openSystemSettings('servicesOff');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  it("opens the app's page when permission is missing", async () => {
    await source.openSystemSettings('blocked');
    expect(permissions.openSettings).toHaveBeenCalledWith('application');
  });
});
