import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The method that patches/@react-native-community+geolocation+*.patch adds. */
interface PatchedGeolocationModule extends TurboModule {
  isLocationEnabled(): Promise<boolean>;
}

/** Reads the phone-wide location switch. Needs no permission and shows no prompt. */
export function isLocationEnabled(): Promise<boolean> {
  return TurboModuleRegistry.getEnforcing<PatchedGeolocationModule>(
    'RNCGeolocation',
  ).isLocationEnabled();
}
