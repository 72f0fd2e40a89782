import {
  type BinGroup,
  type BinGroups,
  normalizeDegrees,
} from '@windlayer/domain';
import { maxIndex, tickStep } from 'd3-array';

// Ranges are rounded outwards, in feet, degrees and m/s whatever units are shown.
// A range that changes moves every point, so a fix rarely does that and a unit switch never.

export interface AxisRange {
  min: number;
  /** A heading range that crosses north ends above 360. */
  max: number;
}

const SECTOR_WIDTH_DEG = 10;
const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;
const MIN_ALTITUDE_STEP_FT = 100;
const MIN_SPEED_RANGE_MPS = 3;

interface GroupStatistics {
  maxSpeedMps: number;
  /** The number of bins in each sector of headings. */
  sectorCounts: number[];
}

const statisticsCache = new WeakMap<BinGroup, GroupStatistics>();

function getStatistics(group: BinGroup): GroupStatistics {
  const cached = statisticsCache.get(group);
  if (cached) return cached;
  const sectorCounts = new Array<number>(SECTOR_COUNT).fill(0);
  let maxSpeedMps = 0;
  for (const { headingDeg, speedMps } of group.bins) {
    sectorCounts[Math.floor(headingDeg / SECTOR_WIDTH_DEG)]!++;
    if (speedMps > maxSpeedMps) maxSpeedMps = speedMps;
  }
  const statistics = { maxSpeedMps, sectorCounts };
  statisticsCache.set(group, statistics);
  return statistics;
}

/** Covers every bin of `groups`, which must not be empty, and the balloon. */
export function getAltitudeRange(
  groups: BinGroups,
  balloonAltitudeFt: number | null,
): AxisRange {
  const lowestFt = Math.min(
    groups[0]!.bins[0]!.altitudeFt,
    balloonAltitudeFt ?? Infinity,
  );
  const highestFt = Math.max(
    groups.at(-1)!.bins.at(-1)!.altitudeFt,
    balloonAltitudeFt ?? -Infinity,
  );
  const stepFt = Math.max(
    MIN_ALTITUDE_STEP_FT,
    tickStep(lowestFt, highestFt + 1, 12),
  );
  const marginFt = stepFt / 4;
  return {
    min: Math.floor((lowestFt - marginFt) / stepFt) * stepFt,
    max: Math.ceil((highestFt + marginFt) / stepFt) * stepFt,
  };
}

export function getSpeedRange(groups: BinGroups): AxisRange {
  const fastestMps = Math.max(
    MIN_SPEED_RANGE_MPS,
    ...groups.map((group) => getStatistics(group).maxSpeedMps),
  );
  const stepMps = tickStep(0, fastestMps, 5);
  return { min: 0, max: (Math.floor(fastestMps / stepMps) + 1) * stepMps };
}

function countBinsBySector(groups: BinGroups): number[] {
  const counts = new Array<number>(SECTOR_COUNT).fill(0);
  for (const group of groups) {
    const { sectorCounts } = getStatistics(group);
    for (let sector = 0; sector < SECTOR_COUNT; sector++)
      counts[sector]! += sectorCounts[sector]!;
  }
  return counts;
}

/** The longest circular run of empty sectors, and the index of the sector after it. */
function findLargestEmptyArc(counts: number[]): {
  length: number;
  nextSector: number;
} {
  let largestArc = { length: 0, nextSector: 0 };
  let length = 0;
  // The second pass completes a run that crosses north.
  for (let index = 0; index < 2 * SECTOR_COUNT; index++) {
    length = counts[index % SECTOR_COUNT] === 0 ? length + 1 : 0;
    if (length > largestArc.length)
      largestArc = { length, nextSector: index + 1 };
  }
  return largestArc;
}

/**
 * Cuts the circle at the largest empty arc, so that winds on both sides of
 * north form one cloud. With no empty sector, the cut is at the cardinal point
 * opposite the most common heading. `groups` must not be empty.
 */
export function getHeadingRange(groups: BinGroups): AxisRange {
  const counts = countBinsBySector(groups);
  const { length, nextSector } = findLargestEmptyArc(counts);
  if (length === 0) {
    const commonDeg = (maxIndex(counts) + 0.5) * SECTOR_WIDTH_DEG;
    const min = normalizeDegrees(Math.round(commonDeg / 90) * 90 + 180);
    return { min, max: min + 360 };
  }
  const marginDeg = Math.min(1, length / 2) * SECTOR_WIDTH_DEG;
  const min = normalizeDegrees(nextSector * SECTOR_WIDTH_DEG - marginDeg);
  const occupiedDeg = (SECTOR_COUNT - length) * SECTOR_WIDTH_DEG;
  return { min, max: min + occupiedDeg + 2 * marginDeg };
}
