import type { Fix } from '@windlayer/domain';
import { playFix, type StandInServices } from '@windlayer/stand-ins';
import type { AppStore } from '@windlayer/state';

/** Drives the clock, and plays a flight that begins whenever a capture starts. */
export class FlightPlayer {
  private hasSignal = true;
  private sessionId = '';
  private nextIndex = 0;

  constructor(
    private readonly fixes: readonly Fix[],
    private readonly services: Pick<
      StandInServices,
      'clock' | 'locationSource'
    >,
    private readonly store: AppStore,
  ) {}

  /** Without a signal the flight goes on, but no fix reaches the app. */
  setSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
  }

  advanceBy(durationMs: number): void {
    const { clock } = this.services;
    let remainingMs = durationMs;
    for (let fix = this.getNextFix(); fix; fix = this.getNextFix()) {
      const delayMs = Math.max(0, fix.time - clock.now()) || 0;
      if (delayMs > remainingMs) break;
      remainingMs -= delayMs;
      this.nextIndex++;
      if (this.hasSignal) playFix(this.services, fix);
      else clock.advanceBy(delayMs);
    }
    clock.advanceBy(remainingMs);
  }

  private getNextFix(): Fix | null {
    const { id, startedAt, state } = this.store.getState().flight.session;
    const firstFix = this.fixes[0];
    if (state === 'idle' || !firstFix) return null;
    const offsetMs = startedAt - firstFix.time;
    if (id !== this.sessionId) {
      this.sessionId = id;
      const index = this.fixes.findIndex(
        ({ time }) => time + offsetMs >= this.services.clock.now(),
      );
      this.nextIndex = index === -1 ? this.fixes.length : index;
    }
    const fix = this.fixes[this.nextIndex];
    return fix ? { ...fix, time: fix.time + offsetMs } : null;
  }
}
