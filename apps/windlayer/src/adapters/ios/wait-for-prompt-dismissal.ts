import { AppState } from 'react-native';

/** The longest expected delay between a permission request and its prompt. */
const PROMPT_TIMEOUT_MS = 1000;

/** Resolves once no system prompt covers the app. A prompt makes the app `inactive`. */
export async function waitForPromptDismissal(): Promise<void> {
  await new Promise<void>((resolve) => setTimeout(resolve, PROMPT_TIMEOUT_MS));
  if (AppState.currentState === 'active') {
    return;
  }
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}
