import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `callback` through one identity, so that a fix rebuilds no gesture or button. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
