import type { Layer } from '@windlayer/domain';
import { type AppStore, selectLayers } from '@windlayer/state';

/** Bounds the output when one row carries a timestamp far in the future. */
const MAX_SNAPSHOT_COUNT = 100_000;

export interface LayerSnapshot {
  time: number;
  layers: Pick<Layer, 'altitudeFt' | 'headingDeg' | 'speedMps'>[];
}

/** `startTime` plus each positive multiple of `intervalS`, up to `endTime` inclusive. */
export function listSnapshotTimes(
  startTime: number,
  endTime: number,
  intervalS: number,
): number[] {
  const intervalMs = intervalS * 1000;
  const snapshotCount = Math.floor((endTime - startTime) / intervalMs);
  if (snapshotCount > MAX_SNAPSHOT_COUNT) {
    throw new Error(
      `--snapshot-interval ${intervalS} yields ${snapshotCount} snapshots between time_ms ${startTime} and ${endTime}; the limit is ${MAX_SNAPSHOT_COUNT}`,
    );
  }
  return Array.from(
    { length: snapshotCount },
    (_, index) => startTime + (index + 1) * intervalMs,
  );
}

export function takeLayerSnapshot(
  store: AppStore,
  time: number,
): LayerSnapshot {
  const layers = selectLayers(store.getState()).map(
    ({ altitudeFt, headingDeg, speedMps }) => ({
      altitudeFt,
      headingDeg,
      speedMps,
    }),
  );
  return { time, layers };
}
