import { settingsChanged, useAppDispatch, useRuntime } from '@windlayer/state';
import { useState } from 'react';

interface Onboarding {
  /** The system's permission prompt is open. */
  isRequesting: boolean;
  /** Completes first launch whatever the answer: Main explains a refusal. */
  requestPermission(): Promise<void>;
  completeOnboarding(): void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const { access } = useRuntime();
  const [isRequesting, setIsRequesting] = useState(false);

  function completeOnboarding(): void {
    dispatch(settingsChanged({ hasCompletedOnboarding: true }));
  }

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    await access.requestForegroundPermission();
    completeOnboarding();
  }

  return { isRequesting, requestPermission, completeOnboarding };
}
