import { type AppState, selectTargetGuidance } from '@windlayer/state';

/** Whole degrees, so that a fix rarely changes it. */
export function selectTargetBearingDeg(state: AppState): number | null {
  const guidance = selectTargetGuidance(state);
  return guidance && Math.round(guidance.bearingDeg);
}
