import {
  combineSlices,
  configureStore,
  type Store,
  Tuple,
} from '@reduxjs/toolkit';
import type { Settings } from '@windlayer/domain';
import { deviceSlice } from './device-slice';
import { exportSlice } from './export-slice';
import { flightSlice } from './flight-slice';
import { liveSlice } from './live-slice';
import { noticesSlice } from './notices-slice';
import { querySlice } from './query-slice';
import { settingsSlice } from './settings-slice';
import { suggestionSlice } from './suggestion-slice';

const reducer = combineSlices(
  deviceSlice,
  exportSlice,
  flightSlice,
  liveSlice,
  noticesSlice,
  querySlice,
  settingsSlice,
  suggestionSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

export function createAppStore(settings: Settings): AppStore {
  return configureStore({
    reducer,
    preloadedState: { settings },
    // The default development checks would scan every bin on every action.
    middleware: () => new Tuple(),
    devTools: false,
  });
}

/** Calls `listener` after each action that changes the selected value. */
export function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: AppState) => Value,
  listener: (value: Value) => void,
): void {
  let previousValue = selectValue(store.getState());
  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
