import { promptClosed, promptOpened } from '../store/device-slice';
import type { AppStore } from '../store/store';

/** Runs a permission prompt or share sheet without it counting as leaving the app. */
export async function runSystemPrompt<Result>(
  store: AppStore,
  showPrompt: () => Promise<Result>,
): Promise<Result> {
  store.dispatch(promptOpened());
  try {
    return await showPrompt();
  } finally {
    store.dispatch(promptClosed());
  }
}
