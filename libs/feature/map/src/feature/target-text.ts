import {
  formatDistance,
  formatDuration,
  formatHeading,
  type Layer,
  type Miss,
  type SpeedUnit,
  type TargetGuidance,
} from '@windlayer/domain';

/** A smaller miss is within the error of the position. */
const ON_TARGET_DISTANCE_M = 20;

/** "passes 400 m left" */
function describeMiss(miss: Miss, unit: SpeedUnit): string {
  if (miss.isReceding) return 'leads away';
  if (miss.distanceM < ON_TARGET_DISTANCE_M) return 'is on target';
  return `passes ${formatDistance(miss.distanceM, unit)} ${miss.side}`;
}

export function describePresentHeading(
  { presentMiss }: TargetGuidance,
  unit: SpeedUnit,
): string {
  return presentMiss
    ? `Present heading ${describeMiss(presentMiss, unit)}`
    : 'No present heading';
}

/** "Toward 356° · about 14 min". Out of reach, the miss replaces the time. */
export function describeBestLayer(
  { status, timeToArriveMs, bestLayerMiss }: TargetGuidance,
  bestLayer: Layer,
  unit: SpeedUnit,
): string {
  const heading = `Toward ${formatHeading(bestLayer.headingDeg)}`;
  if (status === 'reachable' && timeToArriveMs !== null)
    return `${heading} · about ${formatDuration(timeToArriveMs)}`;
  return bestLayerMiss
    ? `${heading} ${describeMiss(bestLayerMiss, unit)}`
    : heading;
}
