import type { Clock, Unsubscribe } from '@windlayer/platform';

interface Timer {
  callback(): void;
  intervalMs: number;
  dueAt: number;
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  /** While `true` time passes but no timer fires, as in the background on some phones. */
  areTimersFrozen = false;
  private readonly timers = new Set<Timer>();

  constructor(private time: number) {}

  now(): number {
    return this.time;
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const timer = { callback, intervalMs, dueAt: this.time + intervalMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires every timer that falls due on the way, in order. */
  advanceBy(durationMs: number): void {
    const endTime = this.time + durationMs;
    for (
      let timer = this.findDueTimer(endTime);
      timer;
      timer = this.findDueTimer(endTime)
    ) {
      this.time = Math.max(this.time, timer.dueAt);
      timer.dueAt = this.time + timer.intervalMs;
      timer.callback();
    }
    this.time = endTime;
  }

  /** Changes the time of day, as the phone's owner could. Timers keep their remaining delay. */
  setTime(time: number): void {
    for (const timer of this.timers) timer.dueAt += time - this.time;
    this.time = time;
  }

  private findDueTimer(endTime: number): Timer | null {
    if (this.areTimersFrozen) return null;
    let earliest: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueAt <= endTime && (!earliest || timer.dueAt < earliest.dueAt))
        earliest = timer;
    }
    return earliest;
  }
}
