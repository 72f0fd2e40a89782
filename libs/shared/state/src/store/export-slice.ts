import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The fraction of the GPX file that is written, or `null` while no export runs. */
export const exportSlice = createSlice({
  name: 'exportProgress',
  initialState: null as number | null,
  reducers: {
    exportProgressChanged: (
      _state,
      { payload }: PayloadAction<number | null>,
    ) => payload,
  },
});

export const { exportProgressChanged } = exportSlice.actions;
