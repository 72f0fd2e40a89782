import type { PlatformServices } from '@windlayer/platform';
import type { Runtime } from '@windlayer/state';
import { useEffect, useState } from 'react';
import { getRuntime } from './get-runtime';

type Launch =
  | { status: 'pending' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; runtime: Runtime };

/** The splash screen stays up until the first launch attempt has an outcome. */
export function useLaunch(services: PlatformServices): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });

  useEffect(() => {
    function attemptLaunch(): void {
      getRuntime(services).then(
        (runtime) => setLaunch({ status: 'ready', runtime }),
        () => setLaunch({ status: 'failed', retry: attemptLaunch }),
      );
    }
    attemptLaunch();
  }, [services]);

  const isPending = launch.status === 'pending';
  useEffect(() => {
    if (!isPending) services.hideSplashScreen();
  }, [isPending, services]);

  return launch;
}
