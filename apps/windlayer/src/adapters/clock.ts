import type { Clock } from '@windlayer/platform';

export const clock: Clock = {
  now: () => Date.now(),
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
};
