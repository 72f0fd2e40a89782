import { bisector } from 'd3-array';
import type { AltitudeBin } from './altitude-bin';

export const BIN_GROUP_HEIGHT_FT = 100;

export interface BinGroup {
  /** The group holds the altitudes in [baseFt, baseFt + BIN_GROUP_HEIGHT_FT). */
  readonly baseFt: number;
  /** Ascending by altitude, and never empty. */
  readonly bins: readonly AltitudeBin[];
}

/**
 * All bins of a flight, ascending by altitude. A fix replaces one group and
 * every other group keeps its identity, so results can be cached per group.
 */
export type BinGroups = readonly BinGroup[];

const groupBisector = bisector((group: BinGroup) => group.baseFt);
const binBisector = bisector((bin: AltitudeBin) => bin.altitudeFt);

function getBaseFt(altitudeFt: number): number {
  return Math.floor(altitudeFt / BIN_GROUP_HEIGHT_FT) * BIN_GROUP_HEIGHT_FT;
}

/** `sortedBins` must be ascending by altitude, with no altitude repeated. */
export function groupBins(sortedBins: readonly AltitudeBin[]): BinGroups {
  const groups: BinGroup[] = [];
  let startIndex = 0;
  while (startIndex < sortedBins.length) {
    const baseFt = getBaseFt(sortedBins[startIndex]!.altitudeFt);
    const endIndex = binBisector.left(
      sortedBins,
      baseFt + BIN_GROUP_HEIGHT_FT,
      startIndex,
    );
    groups.push({ baseFt, bins: sortedBins.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  return groups;
}

/** Adds `bin`, or replaces the bin at its altitude. */
export function upsertBin(groups: BinGroups, bin: AltitudeBin): BinGroups {
  const baseFt = getBaseFt(bin.altitudeFt);
  const groupIndex = groupBisector.left(groups, baseFt);
  const hasGroup = groups[groupIndex]?.baseFt === baseFt;

  const bins = hasGroup ? groups[groupIndex]!.bins.slice() : [];
  const binIndex = binBisector.left(bins, bin.altitudeFt);
  const hasBin = bins[binIndex]?.altitudeFt === bin.altitudeFt;
  bins.splice(binIndex, hasBin ? 1 : 0, bin);

  const nextGroups = groups.slice();
  nextGroups.splice(groupIndex, hasGroup ? 1 : 0, { baseFt, bins });
  return nextGroups;
}

/** The groups that can hold a bin with lowerFt <= altitude <= upperFt. */
function getGroupsInRange(
  groups: BinGroups,
  lowerFt: number,
  upperFt: number,
): BinGroups {
  return groups.slice(
    groupBisector.left(groups, getBaseFt(lowerFt)),
    groupBisector.right(groups, upperFt),
  );
}

/** Every bin of `groups`, ascending by altitude. */
export function listBins(groups: BinGroups): AltitudeBin[] {
  return ([] as AltitudeBin[]).concat(...groups.map((group) => group.bins));
}

/** The bins with lowerFt <= altitude <= upperFt, ascending by altitude. */
export function getBinsInRange(
  groups: BinGroups,
  lowerFt: number,
  upperFt: number,
): AltitudeBin[] {
  const bins = listBins(getGroupsInRange(groups, lowerFt, upperFt));
  return bins.slice(
    binBisector.left(bins, lowerFt),
    binBisector.right(bins, upperFt),
  );
}

/** The group at `altitudeFt`, with up to `groupCount` groups on each side. */
export function getNearbyGroups(
  groups: BinGroups,
  altitudeFt: number,
  groupCount: number,
): BinGroups {
  const index = groupBisector.left(groups, getBaseFt(altitudeFt));
  return groups.slice(Math.max(0, index - groupCount), index + groupCount + 1);
}

export function findNearestBin(
  groups: BinGroups,
  altitudeFt: number,
): AltitudeBin | null {
  const bins = listBins(getNearbyGroups(groups, altitudeFt, 1));
  return bins[binBisector.center(bins, altitudeFt)] ?? null;
}

export function hasBinAt(groups: BinGroups, altitudeFt: number): boolean {
  return getBinsInRange(groups, altitudeFt, altitudeFt).length > 0;
}
