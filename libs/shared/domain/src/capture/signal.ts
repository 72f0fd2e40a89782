const SIGNAL_TIMEOUT_MS = 15_000;

/** `weak`: fixes arrive, but none is valid. `none`: no fix arrives. */
export type SignalStatus = 'good' | 'weak' | 'none';

/** What to show in place of a position. With a good signal, the first fix is still awaited. */
export const SIGNAL_LABELS: Record<SignalStatus, string> = {
  good: 'Waiting for GPS',
  weak: 'Weak GPS',
  none: 'No GPS',
};

/** Arrival times on the phone's clock. Both start when the watch starts. */
export interface SignalHistory {
  lastFixAt: number;
  lastValidFixAt: number;
}

export function getSignalStatus(
  history: SignalHistory,
  now: number,
): SignalStatus {
  // The absolute difference keeps a clock that was set back from hiding an outage.
  if (Math.abs(now - history.lastFixAt) >= SIGNAL_TIMEOUT_MS) return 'none';
  if (Math.abs(now - history.lastValidFixAt) >= SIGNAL_TIMEOUT_MS)
    return 'weak';
  return 'good';
}
