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

/** The last reference time at which a reading is certain to keep `ageClass`. */
function getExpiryTime(
  ageClass: AgeClass,
  capturedAt: number,
  referenceTime: number,
): number {
  if (ageClass === 'fresh') return capturedAt + FRESH_AGE_MS;
  if (ageClass === 'recent') return capturedAt + STALE_AGE_MS;
  return capturedAt > referenceTime ? capturedAt - 1 : Infinity;
}

function buildGroupPaths(
  group: BinGroup,
  projection: Projection,
  referenceTime: number,
): GroupPaths {
  const { getX, getY } = projection;
  // Bins on the same whole point are drawn once.
  const dots = {
    fresh: new Set<string>(),
    recent: new Set<string>(),
    stale: new Set<string>(),
  };
  let validUntil = Infinity;
  for (const bin of group.bins) {
    const ageClass = getAgeClass(getAgeMs(bin.capturedAt, referenceTime));
    dots[ageClass].add(
      `M${Math.round(getX(bin))} ${Math.round(getY(bin.altitudeFt))}h.1`,
    );
    validUntil = Math.min(
      validUntil,
      getExpiryTime(ageClass, bin.capturedAt, referenceTime),
    );
  }
  return {
    projection,
    validFrom: referenceTime,
    validUntil,
    fresh: [...dots.fresh].join(''),
    recent: [...dots.recent].join(''),
    stale: [...dots.stale].join(''),
  };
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
