import {
  canContinueSession,
  createSession,
  getElapsedMs,
  IDLE_SESSION,
} from './session';

const MINUTE_MS = 60_000;

describe('getElapsedMs', () => {
  it('is 0 while idle', () => {
    expect(getElapsedMs(IDLE_SESSION, 5000)).toBe(0);
  });

  it('counts from the start while running', () => {
    expect(getElapsedMs(createSession(1000), 5000)).toBe(4000);
  });
});

describe('canContinueSession', () => {
  const session = { ...createSession(0), state: 'stopped', stoppedAt: 1000 };

  it('holds for 30 minutes after a Stop', () => {
    expect(canContinueSession(session, 1000 + 30 * MINUTE_MS)).toBe(true);
    expect(canContinueSession(session, 1001 + 30 * MINUTE_MS)).toBe(false);
  });

  it('does not hold for a suspended session', () => {
    expect(canContinueSession({ ...session, state: 'suspended' }, 1000)).toBe(
      false,
    );
  });
});
