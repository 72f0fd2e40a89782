import {
  type BinGroups,
  createBin,
  createSample,
  type Fix,
  isAcceptedSample,
  isValidFix,
  type Sample,
  upsertBin,
} from '@windlayer/domain';

const SAMPLE_INTERVAL_S = 2;

/** The result of the domain's fix filter and binning, without store or database. */
export interface CaptureState {
  groups: BinGroups;
  latestSample: Sample | null;
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  groups: [],
  latestSample: null,
};

export function captureFix(state: CaptureState, fix: Fix): CaptureState {
  const sample = isValidFix(fix)
    ? createSample(fix, state.latestSample, SAMPLE_INTERVAL_S)
    : null;
  if (!sample) return state;
  return {
    groups: isAcceptedSample(sample)
      ? upsertBin(state.groups, createBin(sample))
      : state.groups,
    latestSample: sample,
  };
}
