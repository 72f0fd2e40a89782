import { createAndroidAppLifecycle } from './android/app-lifecycle';
import { createAndroidLocationSource } from './android/location-source';
import { setAndroidSystemAppearance } from './android/system-appearance';
import type { OsServices } from './os-services';

export function createOsServices(): OsServices {
  return {
    appLifecycle: createAndroidAppLifecycle(),
    locationSource: createAndroidLocationSource(),
    setSystemAppearance: setAndroidSystemAppearance,
  };
}
