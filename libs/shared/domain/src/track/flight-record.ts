import { type AltitudeBin, createBin } from '../bins/altitude-bin';
import type { AcceptedSample } from '../capture/sample';
import { createTrackPoint, type TrackPoint } from './track-point';
import { extendTrackSummary, type TrackSummary } from './track-summary';

/** Everything that one accepted sample changes. It is stored in one transaction. */
export interface FlightRecord {
  bin: AltitudeBin;
  point: TrackPoint;
  summary: TrackSummary;
}

export function createFlightRecord(
  sample: AcceptedSample,
  previousSummary: TrackSummary | null,
): FlightRecord {
  const point = createTrackPoint(sample, previousSummary?.pointCount ?? 0);
  return {
    bin: createBin(sample),
    point,
    summary: extendTrackSummary(previousSummary, point),
  };
}
