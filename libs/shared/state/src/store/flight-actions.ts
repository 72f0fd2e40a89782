import { createAction } from '@reduxjs/toolkit';
import type { StoredFlight } from '@windlayer/data-access';
import type {
  FlightRecord,
  Sample,
  Session,
  TrackSummary,
} from '@windlayer/domain';

// Actions that more than one slice handles.

export const flightRestored = createAction<StoredFlight & { now: number }>(
  'flight/restored',
);

export const flightStarted = createAction<Session>('flight/started');

export const sessionChanged = createAction<Session>('flight/sessionChanged');

/** Dispatched once per sample. */
export const sampleReceived = createAction<{
  sample: Sample;
  /** On the phone's clock. */
  receivedAt: number;
  /** `null` unless the sample was accepted. */
  record: FlightRecord | null;
  summary: TrackSummary | null;
}>('flight/sampleReceived');
