import type { DeviceServices } from '@windlayer/platform';
import { launchRuntime, type Runtime } from '@windlayer/state';

const launches = new WeakMap<DeviceServices, Promise<Runtime>>();

/**
 * One runtime per `services`, however often App mounts: Android can recreate
 * the activity while capture goes on. A failed launch is not kept.
 */
export function getRuntime(services: DeviceServices): Promise<Runtime> {
  let launch = launches.get(services);
  if (!launch) {
    launch = launchRuntime(services);
    launches.set(services, launch);
    launch.catch(() => launches.delete(services));
  }
  return launch;
}
