import {
  type BinGroup,
  type BinGroups,
  getAgeMs,
  isStale,
  STALE_AGE_MS,
} from '@windlayer/domain';
import type { Projection } from './projection';

const FRESH_AGE_MS = 5 * 60_000;

/** The phone parses a changed path anew, so each path covers only this much altitude. */
const PATH_HEIGHT_FT = 2500;

export type AgeClass = 'fresh' | 'recent' | 'stale';

/** SVG path data with one very short line per point, which a round cap turns into a dot. */
export interface PointPaths extends Record<AgeClass, string> {
  /** The lowest altitude that the paths can cover. */
  baseFt: number;
}

interface GroupPaths extends Record<AgeClass, string> {
  projection: Projection;
  /** No bin changes its age class from `validFrom` to `validUntil`. */
  validFrom: number;
  validUntil: number;
}

const groupPathsCache = new WeakMap<BinGroup, GroupPaths>();

function getAgeClass(ageMs: number): AgeClass {
  if (isStale(ageMs)) return 'stale';
  return ageMs > FRESH_AGE_MS ? 'recent' : 'fresh';
}

/** The last reference time with `ageClass`. 'stale' is for a reading stamped in the future. */
function getExpiryTime(ageClass: AgeClass, capturedAt: number): number {
  if (ageClass === 'stale') return capturedAt - 1;
  return capturedAt + (ageClass === 'fresh' ? FRESH_AGE_MS : STALE_AGE_MS);
}

function buildGroupPaths(
  group: BinGroup,
  projection: Projection,
  referenceTime: number,
): GroupPaths {
  const { getX, getY } = projection;
  const rowLength = Math.ceil(projection.width);
  const paths = {
    projection,
    validFrom: referenceTime,
    validUntil: Infinity,
    fresh: '',
    recent: '',
    stale: '',
  };
  // A bin is skipped if the last dot on its whole point has the same age class.
  const drawnClasses = new Map<number, AgeClass>();
  for (const bin of group.bins) {
    const { altitudeFt, capturedAt } = bin;
    // Most bins of a long flight are stale for good, and skip the classification.
    let ageClass: AgeClass = 'stale';
    if (referenceTime - capturedAt <= STALE_AGE_MS) {
      ageClass = getAgeClass(getAgeMs(capturedAt, referenceTime));
      paths.validUntil = Math.min(
        paths.validUntil,
        getExpiryTime(ageClass, capturedAt),
      );
    }

    const x = Math.round(getX(bin));
    const y = Math.round(getY(altitudeFt));
    const pointIndex = y * rowLength + x;
    if (drawnClasses.get(pointIndex) === ageClass) continue;
    drawnClasses.set(pointIndex, ageClass);
    paths[ageClass] += `M${x} ${y}h.1`;
  }
  return paths;
}

function getGroupPaths(
  group: BinGroup,
  projection: Projection,
  referenceTime: number,
): GroupPaths {
  const cached = groupPathsCache.get(group);
  if (
    cached?.projection === projection &&
    referenceTime >= cached.validFrom &&
    referenceTime <= cached.validUntil
  ) {
    return cached;
  }
  const paths = buildGroupPaths(group, projection, referenceTime);
  groupPathsCache.set(group, paths);
  return paths;
}

/** Projects only the groups that are new, or in which a bin has changed its age class. */
export function getPointPaths(
  groups: BinGroups,
  projection: Projection,
  referenceTime: number,
): PointPaths[] {
  const allPaths: PointPaths[] = [];
  let paths: PointPaths | undefined;
  for (const group of groups) {
    const baseFt = Math.floor(group.baseFt / PATH_HEIGHT_FT) * PATH_HEIGHT_FT;
    if (paths?.baseFt !== baseFt) {
      paths = { baseFt, fresh: '', recent: '', stale: '' };
      allPaths.push(paths);
    }
    const { fresh, recent, stale } = getGroupPaths(
      group,
      projection,
      referenceTime,
    );
    paths.fresh += fresh;
    paths.recent += recent;
    paths.stale += stale;
  }
  return allPaths;
}
