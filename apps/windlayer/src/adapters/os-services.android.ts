import { createAndroidAppLifecycle } from './android/app-lifecycle';
import { createAndroidLocationSource } from './android/location-source';
import type { OsServices } from './os-services';

export function createOsServices(): OsServices {
  return {
    appLifecycle: createAndroidAppLifecycle(),
    locationSource: createAndroidLocationSource(),
  };
}
