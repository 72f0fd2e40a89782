import { getPlatformServices } from './platform-services';

// These libraries look up their native module on import.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({}),
}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

it('returns the same services when the root view is recreated', () => {
  const services = getPlatformServices({ hasGoogleMapsApiKey: false });
  expect(getPlatformServices({ hasGoogleMapsApiKey: false })).toBe(services);
});

it('has no Google map view in a build without a key', () => {
  expect(
    getPlatformServices({ hasGoogleMapsApiKey: false }).TrackMapView,
  ).toBeNull();
});
