import type { SettingsRepository } from '@windlayer/data-access';
import { selectSettings } from '../selectors/basic-selectors';
import { noticeRaised } from '../store/notices-slice';
import { type AppStore, subscribeToValue } from '../store/store';

/** Saves every change. Each write holds all settings, so it also retries a failed one. */
export function persistSettings(
  store: AppStore,
  repository: SettingsRepository,
): void {
  let hasOutage = false;
  subscribeToValue(store, selectSettings, async (settings) => {
    try {
      await repository.saveSettings(settings);
      hasOutage = false;
    } catch {
      if (!hasOutage)
        store.dispatch(noticeRaised({ kind: 'settingsWriteFailed' }));
      hasOutage = true;
    }
  });
}
