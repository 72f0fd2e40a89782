import { isAcceptedSample, isCalmSample, type Sample } from '../capture/sample';
import type { TrackSummary } from '../track/track-summary';

const MIN_FLIGHT_SPAN_M = 100;
const MAX_HEIGHT_ABOVE_LAUNCH_M = 300;
const MAX_CALM_SPAN_M = 15;
const MIN_CALM_DURATION_MS = 5 * 60_000;
/** A longer interval between two samples does not count as calm time. */
const MAX_SAMPLE_GAP_MS = 30_000;
const CLEARING_CLIMB_M = 50;

interface CalmState {
  phase: 'calm';
  durationMs: number;
  lastSampleTime: number;
  minAltitudeM: number;
  maxAltitudeM: number;
}

export type LandingState =
  | { phase: 'flying' }
  | CalmState
  | { phase: 'landed'; altitudeM: number; isDismissed: boolean };

export const INITIAL_LANDING_STATE: LandingState = { phase: 'flying' };

function isLandingPlausible(
  altitudeM: number,
  summary: TrackSummary | null,
): boolean {
  return (
    summary !== null &&
    summary.maxAltitudeM - summary.minAltitudeM >= MIN_FLIGHT_SPAN_M &&
    altitudeM - summary.firstAltitudeM <= MAX_HEIGHT_ABOVE_LAUNCH_M
  );
}

function startCalm({ time, altitudeM }: Sample): CalmState {
  return {
    phase: 'calm',
    durationMs: 0,
    lastSampleTime: time,
    minAltitudeM: altitudeM,
    maxAltitudeM: altitudeM,
  };
}

function extendCalm(state: CalmState, sample: Sample): CalmState {
  const minAltitudeM = Math.min(state.minAltitudeM, sample.altitudeM);
  const maxAltitudeM = Math.max(state.maxAltitudeM, sample.altitudeM);
  if (maxAltitudeM - minAltitudeM > MAX_CALM_SPAN_M) return startCalm(sample);

  const elapsedMs = sample.time - state.lastSampleTime;
  const isContinuous = elapsedMs > 0 && elapsedMs <= MAX_SAMPLE_GAP_MS;
  return {
    phase: 'calm',
    durationMs: state.durationMs + (isContinuous ? elapsedMs : 0),
    lastSampleTime: sample.time,
    minAltitudeM,
    maxAltitudeM,
  };
}

/** Call with every sample, accepted or not. Returns `state` itself if nothing changes. */
export function updateLanding(
  state: LandingState,
  sample: Sample,
  summary: TrackSummary | null,
): LandingState {
  // Horizontal movement does not clear a landing: it may be the retrieve vehicle.
  if (state.phase === 'landed') {
    const hasClimbed = sample.altitudeM - state.altitudeM >= CLEARING_CLIMB_M;
    return hasClimbed ? INITIAL_LANDING_STATE : state;
  }
  if (
    isAcceptedSample(sample) ||
    !isLandingPlausible(sample.altitudeM, summary)
  ) {
    return INITIAL_LANDING_STATE;
  }
  // A spike or an unknown velocity is evidence of neither rest nor movement.
  if (!isCalmSample(sample)) return state;

  const calm =
    state.phase === 'calm' ? extendCalm(state, sample) : startCalm(sample);
  return calm.durationMs >= MIN_CALM_DURATION_MS
    ? { phase: 'landed', altitudeM: sample.altitudeM, isDismissed: false }
    : calm;
}

/** Hides the prompt until the balloon has climbed and landed again. */
export function dismissLanding(state: LandingState): LandingState {
  return state.phase === 'landed' ? { ...state, isDismissed: true } : state;
}

export function isLandingPromptDue(state: LandingState): boolean {
  return state.phase === 'landed' && !state.isDismissed;
}
