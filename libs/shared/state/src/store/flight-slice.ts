import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  type BinGroups,
  EMPTY_POLYLINE,
  extendPolyline,
  type FlightRecord,
  groupBins,
  hasBinAt,
  IDLE_SESSION,
  type Session,
  type TrackPolyline,
  type TrackSummary,
  upsertBin,
} from '@windlayer/domain';
import {
  flightRestored,
  flightStarted,
  sampleReceived,
  sessionChanged,
} from './flight-actions';

interface FlightState {
  session: Session;
  binGroups: BinGroups;
  binCount: number;
  /** `null` while the track is empty. */
  summary: TrackSummary | null;
  /** `null` for a restored flight until a screen asks for its track. */
  polyline: TrackPolyline | null;
}

const initialState: FlightState = {
  session: IDLE_SESSION,
  binGroups: [],
  binCount: 0,
  summary: null,
  polyline: EMPTY_POLYLINE,
};

function applyRecord(
  flight: FlightState,
  { bin, point, summary }: FlightRecord,
): FlightState {
  return {
    session: flight.session,
    binGroups: upsertBin(flight.binGroups, bin),
    binCount:
      flight.binCount + (hasBinAt(flight.binGroups, bin.altitudeFt) ? 0 : 1),
    summary,
    polyline: flight.polyline && extendPolyline(flight.polyline, point),
  };
}

// Each reducer returns a shallowly frozen state. Immer skips frozen objects,
// and would otherwise visit every group and vertex on every fix.
export const flightSlice = createSlice({
  name: 'flight',
  initialState,
  reducers: {
    polylineLoaded: (
      state,
      { payload }: PayloadAction<TrackPolyline>,
    ): FlightState => freeze({ ...original(state), polyline: payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        flightRestored,
        (_state, { payload: { session, bins, summary } }): FlightState =>
          freeze({
            session,
            binGroups: groupBins(bins),
            binCount: bins.length,
            summary,
            polyline: summary ? null : EMPTY_POLYLINE,
          }),
      )
      .addCase(flightStarted, (_state, { payload }): FlightState =>
        freeze({ ...initialState, session: payload }),
      )
      .addCase(sessionChanged, (state, { payload }): FlightState =>
        freeze({ ...original(state), session: payload }),
      )
      .addCase(sampleReceived, (state, { payload: { record } }): FlightState =>
        record ? freeze(applyRecord(original(state), record)) : state,
      ),
});

export const { polylineLoaded } = flightSlice.actions;
