import {
  getCurrentVelocity,
  type AltitudeUnit,
  type BinGroups,
  type Bounds,
  type Position,
  type Sample,
  type Session,
  type Settings,
  type SpeedUnit,
  type TrackSummary,
  type Velocity,
} from '@windlayer/domain';
import type { LocationStatus } from '@windlayer/platform';
import type { AppState } from '../store/store';
import { createAppSelector } from './create-app-selector';

export const selectSettings = (state: AppState): Settings => state.settings;
export const selectAltitudeUnit = (state: AppState): AltitudeUnit =>
  state.settings.altUnit;
export const selectSpeedUnit = (state: AppState): SpeedUnit =>
  state.settings.speedUnit;

export const selectBounds = createAppSelector(
  [(state) => state.settings.lowerFt, (state) => state.settings.upperFt],
  (lowerFt, upperFt): Bounds => ({ lowerFt, upperFt }),
);

export const selectSession = (state: AppState): Session => state.flight.session;
export const selectIsRunning = (state: AppState): boolean =>
  state.flight.session.state === 'running';
export const selectIsSuspended = (state: AppState): boolean =>
  state.flight.session.state === 'suspended';
export const selectTarget = (state: AppState): Position | null =>
  state.flight.session.target;
export const selectBinGroups = (state: AppState): BinGroups =>
  state.flight.binGroups;
export const selectBinCount = (state: AppState): number =>
  state.flight.binCount;
export const selectTrackSummary = (state: AppState): TrackSummary | null =>
  state.flight.summary;
export const selectHasTrack = (state: AppState): boolean =>
  state.flight.summary !== null;
export const selectExportProgress = (state: AppState): number | null =>
  state.exportProgress;

/** `null` unless capture runs with a good signal. */
export const selectSample = (state: AppState): Sample | null =>
  state.live.sample;

/** `null` while the balloon is calm or has no current position. */
export const selectVelocity = (state: AppState): Velocity | null =>
  getCurrentVelocity(selectSample(state));

/** The time from which ages are measured. It changes with every sample. */
export const selectReferenceTime = (state: AppState): number =>
  state.live.referenceTime;

export const selectLocationStatus = (state: AppState): LocationStatus =>
  state.device.status;
export const selectIsForeground = (state: AppState): boolean =>
  state.device.isForeground;
