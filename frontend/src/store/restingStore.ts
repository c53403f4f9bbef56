import type { Store } from "@reduxjs/toolkit";

/** Long enough for the screen on top to answer its tap, and for most saves to reach the server. */
const REST_MS = 400;

export interface RestingStore<State> extends Store<State> {
  /** Waking passes on at once any change that was held back. */
  setResting(isResting: boolean): void;
}

/** The same store for a screen that can be covered: while it rests, it hears of changes late, as one. */
export function restingStore<State>(store: Store<State>): RestingStore<State> {
  const heldBack = new Set<() => void>();
  let isResting = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function release(): void {
    clearTimeout(timer);
    const listeners = [...heldBack];
    heldBack.clear();
    listeners.forEach((listener) => listener());
  }

  return {
    ...store,
    subscribe(listener) {
      const unsubscribe = store.subscribe(() => {
        if (!isResting) return listener();
        if (heldBack.size === 0) timer = setTimeout(release, REST_MS);
        heldBack.add(listener);
      });
      return () => {
        unsubscribe();
        heldBack.delete(listener);
        if (heldBack.size === 0) clearTimeout(timer);
      };
    },
    setResting(now) {
      isResting = now;
      if (!isResting) release();
    },
  };
}
