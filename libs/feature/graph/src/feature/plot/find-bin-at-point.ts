import {
  type AltitudeBin,
  BIN_GROUP_HEIGHT_FT,
  type BinGroups,
} from '@windlayer/domain';
import { sort } from 'd3-array';
import type { Point, Projection } from './projection';

/** The bin drawn nearest to `point`, or `null` without bins. */
export function findBinAtPoint(
  groups: BinGroups,
  { getX, getY }: Projection,
  point: Point,
): AltitudeBin | null {
  const candidates = groups.map(({ baseFt, bins }) => ({
    bins,
    minDistance: Math.max(
      0,
      point.y - getY(baseFt),
      getY(baseFt + BIN_GROUP_HEIGHT_FT) - point.y,
    ),
  }));

  let nearestBin: AltitudeBin | null = null;
  let nearestDistance = Infinity;
  for (const { bins, minDistance } of sort(
    candidates,
    (candidate) => candidate.minDistance,
  )) {
    if (minDistance >= nearestDistance) break;
    for (const bin of bins) {
      const distance = Math.hypot(
        getX(bin) - point.x,
        getY(bin.altitudeFt) - point.y,
      );
      if (distance < nearestDistance) {
        nearestBin = bin;
        nearestDistance = distance;
      }
    }
  }
  return nearestBin;
}
