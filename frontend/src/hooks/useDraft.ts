import { useCallback, useRef, useState } from "react";

import { useSpace } from "./useJournal";

export interface Draft<Value> {
  value: Value;
  /** An earlier draft was picked up. */
  wasRestored: boolean;
  change(patch: Partial<Value> | ((value: Value) => Partial<Value>)): void;
  /** Drops the stored draft and starts over. A save drops it through its `draft` key instead. */
  discard(): void;
}

/** Form state that survives leaving the screen and a killed app. Values must be plain JSON. */
export function useDraft<Value extends object>(key: string, blank: () => Value): Draft<Value> {
  const space = useSpace();
  const [shown, setShown] = useState(() => {
    const stored = space.state().work.drafts[key] as Value | undefined;
    return { value: { ...blank(), ...stored }, wasRestored: stored !== undefined };
  });
  // Two changes in one tick must build on each other.
  const latest = useRef(shown.value);

  const change = useCallback<Draft<Value>["change"]>(
    (patch) => {
      const changes = typeof patch === "function" ? patch(latest.current) : patch;
      const value = (latest.current = { ...latest.current, ...changes });
      space.keepDraft(key, value);
      setShown((before) => ({ ...before, value }));
    },
    [space, key],
  );

  function discard(): void {
    latest.current = blank();
    space.keepDraft(key, null);
    setShown({ value: latest.current, wasRestored: false });
  }

  return { ...shown, change, discard };
}
