import { openFlightDatabase } from '@windlayer/data-access';
import {
  type AltitudeBin,
  DEFAULT_SETTINGS,
  type Fix,
  groupBins,
  isValidTime,
  QUERY_KINDS,
  type QueryKind,
  runQuery,
} from '@windlayer/domain';
import {
  createStandInServices,
  playFix,
  SqlJsDriver,
  type StandInServices,
} from '@windlayer/stand-ins';
import {
  launchRuntime,
  type Runtime,
  selectHasTrack,
  settingsChanged,
} from '@windlayer/state';
import { max } from 'd3-array';
import initSqlJs from 'sql.js';
import {
  type LayerSnapshot,
  listSnapshotTimes,
  takeLayerSnapshot,
} from './layer-snapshots';

export interface ReplayOptions {
  sampleIntervalS?: number;
  snapshotIntervalS?: number;
}

export interface ReplayResult {
  trackPointCount: number;
  bins: AltitudeBin[];
  queries: Record<QueryKind, AltitudeBin | null>;
  layerSnapshots?: LayerSnapshot[];
}

interface Replay {
  result: ReplayResult;
  /** Resolves to the text that the app hands to the share sheet. */
  exportGpx(): Promise<string>;
}

/** Takes each snapshot just before the first fix that is later than its time. */
function playFixes(
  services: StandInServices,
  { store }: Runtime,
  fixes: readonly Fix[],
  snapshotTimes: readonly number[],
): LayerSnapshot[] {
  const snapshots: LayerSnapshot[] = [];
  function takeSnapshotsBefore(endTime: number): void {
    while ((snapshotTimes[snapshots.length] ?? Infinity) < endTime) {
      snapshots.push(
        takeLayerSnapshot(store, snapshotTimes[snapshots.length]!),
      );
    }
  }

  for (const fix of fixes) {
    if (isValidTime(fix.time)) takeSnapshotsBefore(fix.time);
    playFix(services, fix);
  }
  takeSnapshotsBefore(Infinity);
  return snapshots;
}

async function readStoredResult({
  sqlDriver,
  clock,
}: StandInServices): Promise<ReplayResult> {
  const { repository, flight } = await openFlightDatabase(
    sqlDriver,
    clock.now(),
  );
  const points = repository.readTrackPoints(0, flight.summary?.pointCount ?? 0);
  const groups = groupBins(flight.bins);
  const queries = Object.fromEntries(
    QUERY_KINDS.map((kind) => [
      kind,
      runQuery(groups, kind, DEFAULT_SETTINGS).bin,
    ]),
  ) as ReplayResult['queries'];
  return { trackPointCount: points.length, bins: flight.bins, queries };
}

async function exportGpx(
  { fileExporter }: StandInServices,
  { exporter, store }: Runtime,
): Promise<string> {
  if (!selectHasTrack(store.getState())) {
    throw new Error('Cannot export GPX: no fix was accepted into the track');
  }
  await exporter.exportFlight();
  return fileExporter.sharedFiles.at(-1)!.text;
}

/** Captures `fixes` with the app's runtime, on a clock that follows their times. */
export async function replayFlight(
  fixes: readonly Fix[],
  {
    sampleIntervalS = DEFAULT_SETTINGS.sampleIntervalS,
    snapshotIntervalS,
  }: ReplayOptions = {},
): Promise<Replay> {
  const times = fixes.map(({ time }) => time).filter(isValidTime);
  const [startTime] = times;
  if (startTime === undefined) {
    throw new Error(
      'No row has a valid time_ms; expected milliseconds since the epoch',
    );
  }
  const snapshotTimes = snapshotIntervalS
    ? listSnapshotTimes(startTime, max(times)!, snapshotIntervalS)
    : [];

  const services = createStandInServices(
    new SqlJsDriver(await initSqlJs()),
    startTime,
  );
  const runtime = await launchRuntime(services);
  runtime.store.dispatch(settingsChanged({ sampleIntervalS }));
  runtime.capture.startCapture();
  const layerSnapshots = playFixes(services, runtime, fixes, snapshotTimes);
  runtime.capture.stopCapture();

  const result = await readStoredResult(services);
  return {
    result: snapshotIntervalS ? { ...result, layerSnapshots } : result,
    exportGpx: () => exportGpx(services, runtime),
  };
}
