import { getDistanceM, type Position } from '../geometry/position';

const SUSPENSION_TIMEOUT_MS = 30 * 60_000;
const MIN_MOVEMENT_M = 20;

/** The last activity while the app is in the background, on the phone's clock. */
export interface BackgroundActivity {
  lastActivityAt: number;
  /** The last position that counted as movement. */
  anchor: Position | null;
}

/** An accepted fix is activity, and so is a valid fix more than 20 m from the anchor. */
export function updateBackgroundActivity(
  activity: BackgroundActivity,
  position: Position,
  isAccepted: boolean,
  now: number,
): BackgroundActivity {
  const { anchor } = activity;
  if (
    isAccepted ||
    (anchor && getDistanceM(anchor, position) > MIN_MOVEMENT_M)
  ) {
    return { lastActivityAt: now, anchor: position };
  }
  return anchor ? activity : { ...activity, anchor: position };
}

/** Depends on timestamps alone, because background timers may never fire. */
export function getSuspensionTime(activity: BackgroundActivity): number {
  return activity.lastActivityAt + SUSPENSION_TIMEOUT_MS;
}
