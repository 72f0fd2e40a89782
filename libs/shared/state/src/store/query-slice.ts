import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Layer, QueryResult } from '@windlayer/domain';
import { flightStarted } from './flight-actions';

/** A snapshot taken at the tap: later fixes do not change it. */
export interface QuerySnapshot extends QueryResult {
  /** The true left or right limit, for a heading query while the winds cross north. */
  steeringLimit: Layer | 'all' | null;
}

export const querySlice = createSlice({
  name: 'query',
  initialState: null as QuerySnapshot | null,
  reducers: {
    queryAnswered: (_state, { payload }: PayloadAction<QuerySnapshot>) =>
      payload,
    queryCleared: () => null,
  },
  extraReducers: (builder) => builder.addCase(flightStarted, () => null),
});

export const { queryAnswered, queryCleared } = querySlice.actions;
