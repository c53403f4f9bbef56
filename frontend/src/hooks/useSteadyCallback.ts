import { useCallback, useLayoutEffect, useRef } from "react";

/** A function that never changes and calls the latest `callback`, for a child that is dear to redraw. */
export function useSteadyCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
