import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

const NOW = Date.parse('2026-08-08T06:00:00Z');
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

/** What Core Location holds. Permissions have the values of RNPermissions.mm. */
let phone;

const nativePermissions = {
  check: async (permission) => phone[permission],
  request: jest.fn(),
  checkLocationAccuracy: async () => {
    if (phone[WHEN_IN_USE] !== 'granted') {
      throw new Error('cannot_check_location_accuracy');
    }
    return phone.accuracy;
  },
  requestLocationAccuracy: jest.fn(async () => (phone.accuracy = 'full')),
  openSettings: jest.fn(),
};
NativeModules.RNPermissions = nativePermissions;
NativeModules.RNCGeolocation = {
  isLocationEnabled: async () => phone.isLocationEnabled,
  setConfiguration() {},
  startObserving() {},
  stopObserving() {},
  addListener() {},
  removeListeners() {},
};

const source = jest
  .requireActual('./location-source')
  .createIosLocationSource();

/** Emits the payload of RNCGeolocation.mm, and returns the resulting fix. */
function receiveFix(coords = {}) {
  const onFix = jest.fn();
  const unsubscribe = source.startWatch({
    allowsBackground: false,
    onFix,
    onAccessChange() {},
  });
  DeviceEventEmitter.emit('geolocationDidChange', {
    mocked: false,
    coords: {
      latitude: 51.44,
      longitude: -2.64,
      altitude: 312.4,
      accuracy: 4.7,
      altitudeAccuracy: 3.3,
      heading: 271.5,
      speed: 4.2,
      ...coords,
    },
    timestamp: NOW - 40.217,
  });
  unsubscribe();
  return onFix.mock.calls[0][0];
}

function getRequestedPermissions() {
  return nativePermissions.request.mock.calls.map(([permission]) => permission);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  AppState.currentState = 'active';
  phone = {
    isLocationEnabled: true,
    accuracy: 'full',
    [WHEN_IN_USE]: 'granted',
    [ALWAYS]: 'denied',
  };
  nativePermissions.request.mockImplementation(async (permission) => {
    if (phone[permission] === 'denied') {
      phone[permission] = 'granted';
    }
    return phone[permission];
  });
});

describe('fixes', () => {
  it('keeps the altitude and rounds the timestamp', () => {
    expect(receiveFix()).toEqual({
      time: NOW - 40,
      lat: 51.44,
      lon: -2.64,
      altitudeM: 312.4,
      horizontalAccuracyM: 4.7,
      verticalAccuracyM: 3.3,
      speedMps: 4.2,
      courseDeg: 271.5,
    });
  });

  it('reads a speed and course of -1 as missing', () => {
    expect(receiveFix({ speed: -1, heading: -1 })).toMatchObject({
      speedMps: null,
      courseDeg: null,
    });
  });

  it.each([-1, 0])(
    'reads the altitude as missing when its accuracy is %d',
    (altitudeAccuracy) => {
      expect(
        receiveFix({ altitude: 0, altitudeAccuracy }).altitudeM,
      ).toBeNull();
    },
  );
});

describe('getAccess', () => {
  it.each([
    ['granted', {}],
    ['approximate', { accuracy: 'reduced' }],
    ['denied', { [WHEN_IN_USE]: 'denied' }],
    ['blocked', { [WHEN_IN_USE]: 'blocked' }],
    ['blocked', { [WHEN_IN_USE]: 'unavailable' }],
    ['servicesOff', { isLocationEnabled: false, [WHEN_IN_USE]: 'blocked' }],
  ])('reports %s for %j without a prompt', async (status, overrides) => {
    Object.assign(phone, overrides);
    expect(await source.getAccess()).toEqual({
      status,
      hasBackgroundPermission: false,
    });
    expect(nativePermissions.request).not.toHaveBeenCalled();
  });

  it('reports the "always" permission', async () => {
    phone[ALWAYS] = 'granted';
    expect((await source.getAccess()).hasBackgroundPermission).toBe(true);
  });
});

describe('requestForegroundPermission', () => {
  it('asks for when-in-use permission only', async () => {
    phone[WHEN_IN_USE] = 'denied';
    expect((await source.requestForegroundPermission()).status).toBe('granted');
    expect(getRequestedPermissions()).toEqual([WHEN_IN_USE]);
  });

  it('asks for full accuracy when location is approximate', async () => {
    phone.accuracy = 'reduced';
    expect((await source.requestForegroundPermission()).status).toBe('granted');
  });
});

describe('requestBackgroundPermission', () => {
  it('asks for when-in-use permission before "always"', async () => {
    phone[WHEN_IN_USE] = 'denied';
    expect(
      (await source.requestBackgroundPermission()).hasBackgroundPermission,
    ).toBe(true);
    expect(getRequestedPermissions()).toEqual([WHEN_IN_USE, ALWAYS]);
  });

  it('does not ask for "always" when location is blocked', async () => {
    phone[WHEN_IN_USE] = 'blocked';
    await source.requestBackgroundPermission();
    expect(getRequestedPermissions()).toEqual([WHEN_IN_USE]);
  });

  it('reports a refusal', async () => {
    nativePermissions.request
      .mockResolvedValueOnce('granted')
      .mockResolvedValueOnce('blocked');
    const access = source.requestBackgroundPermission();
    await jest.advanceTimersByTimeAsync(1000);
    expect((await access).hasBackgroundPermission).toBe(false);
  });

  it('waits for a prompt that appears after the library has reported "blocked"', async () => {
    nativePermissions.request
      .mockResolvedValueOnce('granted')
      .mockResolvedValueOnce('blocked');
    const access = source.requestBackgroundPermission();
    await jest.advanceTimersByTimeAsync(400);
    AppState.currentState = 'inactive';
    await jest.advanceTimersByTimeAsync(5000);

    phone[ALWAYS] = 'granted';
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');

    expect((await access).hasBackgroundPermission).toBe(true);
  });
});
