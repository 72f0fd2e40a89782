import type { ScreenWakeLock } from '@windlayer/platform';

export class RecordingWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquire(): void {
    this.isHeld = true;
  }

  release(): void {
    this.isHeld = false;
  }
}
