import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler whose identity never changes, so that a `memo` child can skip renders. */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}
