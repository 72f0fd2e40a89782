import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { Fix } from '@windlayer/domain';
import type { LocationWatch, Unsubscribe } from '@windlayer/platform';

export type Coordinates = GeolocationResponse['coords'];

/** Returns the altitude above mean sea level, or `null` if `coords` has none. */
type AltitudeReader = (coords: Coordinates) => number | null;

const MAX_FIRST_FIX_AGE_MS = 10_000;
/** A larger offset from the phone's clock is a wrong GPS date (week rollover). */
const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60 * 1000;

function getFixTime(timestamp: number): number {
  const now = Date.now();
  // iOS timestamps have a fractional part.
  return Math.abs(timestamp - now) > MAX_CLOCK_OFFSET_MS
    ? now
    : Math.round(timestamp);
}

/** A missing speed or course is `null` on Android and negative on iOS. */
function convertToReportedValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertToFix(
  { coords, timestamp }: GeolocationResponse,
  getAltitudeM: AltitudeReader,
): Fix {
  return {
    time: getFixTime(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: getAltitudeM(coords),
    horizontalAccuracyM: coords.accuracy,
    verticalAccuracyM: coords.altitudeAccuracy,
    speedMps: convertToReportedValue(coords.speed),
    courseDeg: convertToReportedValue(coords.heading),
  };
}

export function watchPosition(
  watch: LocationWatch,
  getAltitudeM: AltitudeReader,
): Unsubscribe {
  let isFirstPosition = true;

  function handlePosition(position: GeolocationResponse): void {
    const isCached =
      isFirstPosition && Date.now() - position.timestamp > MAX_FIRST_FIX_AGE_MS;
    isFirstPosition = false;
    if (!isCached) {
      watch.onFix(convertToFix(position, getAltitudeM));
    }
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: watch.allowsBackground,
  });
  const watchId = Geolocation.watchPosition(
    handlePosition,
    // The error codes do not identify the cause; `getAccess` does.
    () => watch.onAccessChange(),
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
}
