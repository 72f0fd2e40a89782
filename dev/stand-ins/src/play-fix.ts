import { type Fix, isValidTime } from '@windlayer/domain';
import type { StandInServices } from './stand-in-services';

/** A longer gap is skipped instead of firing every timer in it. */
const MAX_SIMULATED_GAP_MS = 3_600_000;

/** Moves the clock to the fix's time, if that is valid, then emits the fix. */
export function playFix(
  { clock, locationSource }: Pick<StandInServices, 'clock' | 'locationSource'>,
  fix: Fix,
): void {
  const gapMs = fix.time - clock.now();
  if (gapMs >= 0 && gapMs <= MAX_SIMULATED_GAP_MS) clock.advanceBy(gapMs);
  else if (isValidTime(fix.time)) clock.setTime(fix.time);
  locationSource.emitFix(fix);
}
