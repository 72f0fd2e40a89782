import { findNearestBin } from '@windlayer/domain';
import { selectBounds, selectIsForeground } from '../selectors/basic-selectors';
import { selectTargetGuidance } from '../selectors/steering-selectors';
import { queryCleared } from '../store/query-slice';
import { settingsChanged } from '../store/settings-slice';
import { type AppState, type AppStore, subscribeToValue } from '../store/store';
import { suggestionChanged } from '../store/suggestion-slice';

/** With band 1 the centre is always a captured altitude, so a new bin never moves it. */
function selectCentreCorrectionFt({
  settings,
  flight,
}: AppState): number | null {
  if (settings.bandSize !== 1) return null;
  const nearestFt =
    findNearestBin(flight.binGroups, settings.centreFt)?.altitudeFt ?? null;
  return nearestFt === settings.centreFt ? null : nearestFt;
}

/** In the background nothing is suggested, so that a fix computes no layers there. */
function selectSuggestedAltitudeFt(state: AppState): number | null {
  if (!selectIsForeground(state)) return state.suggestion;
  return selectTargetGuidance(state)?.bestLayer?.altitudeFt ?? null;
}

/** Maintains the rules that span several slices. */
export function maintainInvariants(store: AppStore): void {
  subscribeToValue(store, selectBounds, () => store.dispatch(queryCleared()));

  subscribeToValue(store, selectCentreCorrectionFt, (centreFt) => {
    if (centreFt !== null) store.dispatch(settingsChanged({ centreFt }));
  });

  store.subscribe(() => {
    const state = store.getState();
    const altitudeFt = selectSuggestedAltitudeFt(state);
    if (altitudeFt !== state.suggestion)
      store.dispatch(suggestionChanged(altitudeFt));
  });
}
