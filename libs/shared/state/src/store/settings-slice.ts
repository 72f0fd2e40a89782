import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  areBoundsValid,
  type Bounds,
  DEFAULT_SETTINGS,
  hasDefaultBounds,
  type Settings,
} from '@windlayer/domain';

/** The settings that no rule ties to another. */
type IndependentSettings = Omit<
  Settings,
  keyof Bounds | 'defaultLowerFt' | 'defaultUpperFt'
>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<IndependentSettings>>,
    ) => {
      Object.assign(state, payload);
    },
    altitudeUnitToggled: (state) => {
      state.altUnit = state.altUnit === 'ft' ? 'm' : 'ft';
    },
    speedUnitToggled: (state) => {
      state.speedUnit = state.speedUnit === 'kmh' ? 'kn' : 'kmh';
    },
    boundsChanged: (state, { payload }: PayloadAction<Bounds>) => {
      if (areBoundsValid(payload)) Object.assign(state, payload);
    },
    boundsReset: (state) => {
      state.lowerFt = state.defaultLowerFt;
      state.upperFt = state.defaultUpperFt;
    },
    defaultBoundsChanged: (state, { payload }: PayloadAction<Bounds>) => {
      if (!areBoundsValid(payload)) return;
      if (hasDefaultBounds(state)) Object.assign(state, payload);
      state.defaultLowerFt = payload.lowerFt;
      state.defaultUpperFt = payload.upperFt;
    },
  },
});

export const {
  altitudeUnitToggled,
  boundsChanged,
  boundsReset,
  defaultBoundsChanged,
  settingsChanged,
  speedUnitToggled,
} = settingsSlice.actions;
