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
/** For a reachable target, a later change of layer corrects a smaller miss. */
const MIN_REPORTED_MISS_M = 200;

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

/** "Toward 356° · about 14 min". If the layer misses the target, the miss comes before the time. */
export function describeBestLayer(
  { status, timeToArriveMs, bestLayerMiss }: TargetGuidance,
  bestLayer: Layer,
  unit: SpeedUnit,
): string {
  const isMissReported =
    bestLayerMiss &&
    (status !== 'reachable' || bestLayerMiss.distanceM >= MIN_REPORTED_MISS_M);
  const miss = isMissReported ? ` ${describeMiss(bestLayerMiss, unit)}` : '';
  const hasTime = status === 'reachable' && timeToArriveMs !== null;
  const time = hasTime ? ` · about ${formatDuration(timeToArriveMs)}` : '';
  return `Toward ${formatHeading(bestLayer.headingDeg)}${miss}${time}`;
}
