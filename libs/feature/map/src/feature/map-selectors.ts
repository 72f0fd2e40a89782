import {
  type MapStyle,
  type Position,
  SIGNAL_LABELS,
  type TrackPoint,
} from '@windlayer/domain';
import {
  type AppState,
  createAppSelector,
  selectHasTrack,
  selectIsRunning,
  selectLocationStatus,
  selectSample,
  selectTrackSummary,
} from '@windlayer/state';

const NO_POINTS: readonly TrackPoint[] = [];

export const selectMapStyle = (state: AppState): MapStyle =>
  state.settings.mapStyle;

/** The older part of the track. It keeps its identity over many fixes. */
export const selectTrackHistory = (state: AppState): readonly TrackPoint[] =>
  state.flight.polyline?.history ?? NO_POINTS;

const selectTailPoints = (state: AppState): readonly TrackPoint[] =>
  state.flight.polyline?.tail ?? NO_POINTS;

/** The recent part of the track. It starts at the end of the history. */
export const selectTrackTail = createAppSelector(
  [selectTrackHistory, selectTailPoints],
  (history, tail) => history.slice(-1).concat(tail),
);

const selectWholeTrack = createAppSelector(
  [selectTrackHistory, selectTailPoints],
  (history, tail) => history.concat(tail),
);

/** Capture is stopped or suspended, and has left a track. */
export const selectIsFlightOver = (state: AppState): boolean =>
  selectHasTrack(state) && !selectIsRunning(state);

/** Empty during capture, so that a fix does not copy the track. */
export const selectFinishedTrack = (state: AppState): readonly TrackPoint[] =>
  selectIsFlightOver(state) ? selectWholeTrack(state) : NO_POINTS;

/** The present position, or else the end of the track. */
export const selectLastPosition = createAppSelector(
  [selectSample, selectTrackSummary],
  (sample, summary): Position | null =>
    sample ?? (summary && { lat: summary.lastLat, lon: summary.lastLon }),
);

/** Why a running capture has no position, or `null` if it has one. */
export function selectSignalProblem(state: AppState): string | null {
  if (!selectIsRunning(state) || selectSample(state)) return null;
  if (selectLocationStatus(state) !== 'granted') return 'No location';
  return SIGNAL_LABELS[state.live.signal];
}
