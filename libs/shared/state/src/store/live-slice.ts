import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  dismissLanding,
  INITIAL_LANDING_STATE,
  type LandingState,
  type Sample,
  type SignalStatus,
  updateLanding,
} from '@windlayer/domain';
import {
  flightRestored,
  flightStarted,
  sampleReceived,
  sessionChanged,
} from './flight-actions';

interface LiveState {
  /** `null` unless capture runs with a good signal: an old value never reads as current. */
  sample: Sample | null;
  signal: SignalStatus;
  latestSampleTime: number;
  /** When the latest sample arrived, on the phone's clock. */
  receivedAt: number;
  /** The latest sample's time plus the time since it arrived. Ages are measured from it. */
  referenceTime: number;
  landing: LandingState;
}

function createLiveState(
  latestSampleTime: number,
  receivedAt: number,
): LiveState {
  return {
    sample: null,
    signal: 'good',
    latestSampleTime,
    receivedAt,
    referenceTime: latestSampleTime,
    landing: INITIAL_LANDING_STATE,
  };
}

export const liveSlice = createSlice({
  name: 'live',
  initialState: createLiveState(0, 0),
  reducers: {
    signalChanged: (state, { payload }: PayloadAction<SignalStatus>) => {
      state.signal = payload;
      if (payload !== 'good') state.sample = null;
    },
    watchReleased: (state) => {
      state.signal = 'good';
      state.sample = null;
    },
    timeAdvanced: (state, { payload: now }: PayloadAction<number>) => {
      state.referenceTime =
        state.latestSampleTime + Math.max(0, now - state.receivedAt);
    },
    landingDismissed: (state) => {
      state.landing = dismissLanding(state.landing);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(flightRestored, (_state, { payload: { summary, now } }) =>
        createLiveState(Math.max(now, summary?.lastTime ?? now), now),
      )
      .addCase(flightStarted, (_state, { payload: { startedAt } }) =>
        createLiveState(startedAt, startedAt),
      )
      .addCase(sessionChanged, (state, { payload }) => {
        if (payload.state !== 'running') state.landing = INITIAL_LANDING_STATE;
      })
      .addCase(
        sampleReceived,
        (state, { payload: { sample, receivedAt, summary } }) => ({
          ...createLiveState(sample.time, receivedAt),
          sample,
          landing: updateLanding(original(state).landing, sample, summary),
        }),
      ),
});

export const { landingDismissed, signalChanged, timeAdvanced, watchReleased } =
  liveSlice.actions;
