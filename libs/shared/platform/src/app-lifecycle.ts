import type { Unsubscribe } from './unsubscribe';

/** `inactive` is a system prompt or the app switcher over the app. It counts as foreground. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}
