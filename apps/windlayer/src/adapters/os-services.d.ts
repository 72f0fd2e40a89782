import type { DeviceServices } from '@windlayer/platform';

export type OsServices = Pick<
  DeviceServices,
  'appLifecycle' | 'locationSource'
>;

/** Metro resolves this module to os-services.android.ts or os-services.ios.ts. */
export function createOsServices(): OsServices;
