import type { Bounds } from '../settings/bounds';
import type { AltitudeBin } from './altitude-bin';
import { type BinGroups, getBinsInRange } from './bin-groups';

export const QUERY_KINDS = ['hdgMin', 'hdgMax', 'spdMin', 'spdMax'] as const;
export type QueryKind = (typeof QUERY_KINDS)[number];

export interface QueryResult {
  kind: QueryKind;
  /** `null` if no bin lies inside the bounds. */
  bin: AltitudeBin | null;
}

/** The bin with the highest score wins. */
const SCORE_FUNCTIONS: Record<QueryKind, (bin: AltitudeBin) => number> = {
  hdgMin: (bin) => -bin.headingDeg,
  hdgMax: (bin) => bin.headingDeg,
  spdMin: (bin) => -bin.speedMps,
  spdMax: (bin) => bin.speedMps,
};

/** Headings compare as raw degrees. The most recent bin wins a tie. */
export function runQuery(
  groups: BinGroups,
  kind: QueryKind,
  bounds: Bounds,
): QueryResult {
  const getScore = SCORE_FUNCTIONS[kind];
  let bestBin: AltitudeBin | null = null;
  let bestScore = -Infinity;
  for (const bin of getBinsInRange(groups, bounds.lowerFt, bounds.upperFt)) {
    const score = getScore(bin);
    const winsTie = score === bestScore && bin.capturedAt > bestBin!.capturedAt;
    if (score > bestScore || winsTie) {
      bestBin = bin;
      bestScore = score;
    }
  }
  return { kind, bin: bestBin };
}
