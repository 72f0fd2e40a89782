import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionChanged } from './flight-actions';

/** The altitude in feet of the layer last suggested for the target, for hysteresis. */
export const suggestionSlice = createSlice({
  name: 'suggestion',
  initialState: null as number | null,
  reducers: {
    suggestionChanged: (_state, { payload }: PayloadAction<number | null>) =>
      payload,
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => null),
});

export const { suggestionChanged } = suggestionSlice.actions;
