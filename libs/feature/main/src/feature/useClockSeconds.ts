import { useIsVisible, useRuntime } from '@windlayer/state';
import { useCallback, useSyncExternalStore } from 'react';

/** Often enough that no second is skipped. Only a new second causes a render. */
const POLL_INTERVAL_MS = 250;

/** `getMs(now)`, rounded down to whole seconds and kept current while the page is visible. */
export function useClockSeconds(getMs: (now: number) => number): number {
  const { clock } = useRuntime();
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (onTick: () => void) =>
      isVisible
        ? clock.startInterval(onTick, POLL_INTERVAL_MS)
        : () => undefined,
    [clock, isVisible],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.floor(getMs(clock.now()) / 1000),
  );
}
