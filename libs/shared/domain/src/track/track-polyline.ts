import type { TrackPoint } from './track-point';

const MAX_HISTORY_LENGTH = 1600;
/** The tail holds between one and two blocks of points. */
const TAIL_BLOCK_LENGTH = 128;

/**
 * A track of bounded length for drawing: under 2,000 vertices in total.
 * `history` changes only once in TAIL_BLOCK_LENGTH fixes, so its path can be cached.
 */
export interface TrackPolyline {
  /** Every n-th point before the tail. */
  readonly history: readonly TrackPoint[];
  /** The most recent points, none omitted. */
  readonly tail: readonly TrackPoint[];
}

export interface PolylineLayout {
  tailStartSeq: number;
  /** `history` holds the points whose `seq` is a multiple of this power of two. */
  historyStride: number;
}

export const EMPTY_POLYLINE: TrackPolyline = { history: [], tail: [] };

export function getPolylineLayout(pointCount: number): PolylineLayout {
  const blockCount = Math.floor(pointCount / TAIL_BLOCK_LENGTH);
  const tailStartSeq = Math.max(0, blockCount - 1) * TAIL_BLOCK_LENGTH;
  let historyStride = 1;
  while (tailStartSeq / historyStride > MAX_HISTORY_LENGTH) historyStride *= 2;
  return { tailStartSeq, historyStride };
}

export function extendPolyline(
  polyline: TrackPolyline,
  point: TrackPoint,
): TrackPolyline {
  const { tailStartSeq, historyStride } = getPolylineLayout(point.seq + 1);
  const tail = polyline.tail.concat(point);
  const expiredCount = tailStartSeq - tail[0]!.seq;
  if (expiredCount === 0) return { history: polyline.history, tail };
  return {
    history: polyline.history
      .concat(tail.slice(0, expiredCount))
      .filter(({ seq }) => seq % historyStride === 0),
    tail: tail.slice(expiredCount),
  };
}
