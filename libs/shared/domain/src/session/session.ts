import type { Position } from '../geometry/position';

export type SessionState = 'idle' | 'running' | 'stopped' | 'suspended';

export interface Session {
  id: string;
  startedAt: number;
  /** When capture was stopped or suspended. */
  stoppedAt: number | null;
  state: SessionState;
  target: Position | null;
}

export const IDLE_SESSION: Session = {
  id: '',
  startedAt: 0,
  stoppedAt: null,
  state: 'idle',
  target: null,
};

/** How long a flight can be continued after a Stop or after the process died. */
const CONTINUATION_WINDOW_MS = 30 * 60_000;

export function createSession(startedAt: number): Session {
  return {
    ...IDLE_SESSION,
    id: `flight-${startedAt}`,
    startedAt,
    state: 'running',
  };
}

/** Never negative, even after the clock was set back. */
export function getElapsedMs(session: Session, now: number): number {
  if (session.state === 'idle') return 0;
  return Math.max(0, (session.stoppedAt ?? now) - session.startedAt);
}

export function canContinueSession(
  { state, stoppedAt }: Session,
  now: number,
): boolean {
  return (
    state === 'stopped' &&
    stoppedAt !== null &&
    now - stoppedAt <= CONTINUATION_WINDOW_MS
  );
}

/** The session at launch. A `running` one means that the process died during capture. */
export function recoverSession(
  session: Session,
  lastPointTime: number | null,
  now: number,
): Session {
  const lastActivityAt = Math.max(lastPointTime ?? 0, session.startedAt);
  if (
    session.state !== 'running' ||
    now - lastActivityAt < CONTINUATION_WINDOW_MS
  ) {
    return session;
  }
  return { ...session, state: 'suspended', stoppedAt: lastActivityAt };
}
