import type { PlatformServices } from '@windlayer/platform';

export type OsServices = Pick<
  PlatformServices,
  'appLifecycle' | 'locationSource' | 'setSystemAppearance'
>;

/** Metro resolves this module to os-services.android.ts or os-services.ios.ts. */
export function createOsServices(): OsServices;
