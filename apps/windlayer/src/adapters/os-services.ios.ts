import { createIosAppLifecycle } from './ios/app-lifecycle';
import { createIosLocationSource } from './ios/location-source';
import { setIosSystemAppearance } from './ios/system-appearance';
import type { OsServices } from './os-services';

export function createOsServices(): OsServices {
  return {
    appLifecycle: createIosAppLifecycle(),
    locationSource: createIosLocationSource(),
    setSystemAppearance: setIosSystemAppearance,
  };
}
