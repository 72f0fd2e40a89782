import type { Unsubscribe } from './unsubscribe';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The timer may never fire while the app is in the background. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
