import { useIsFocused } from "expo-router";
import { useCallback, useDeferredValue, useState } from "react";

import { selectPins, type Pin } from "@/store/view/map";

import { useJournalState, useSpace } from "./useJournal";

export interface MapPins {
  pins: readonly Pin[];
  /** What the map should show. Each new list moves it. */
  focus: readonly Pin[];
  showAll(): void;
  /** The user has chosen a view of their own. */
  keepView(): void;
}

interface Shown extends Pick<MapPins, "pins" | "focus"> {
  isViewKept: boolean;
  wasCovered: boolean;
}

/** New pins refit the map. A view that the user chose moves only while they aren't looking. */
function withPins(shown: Shown, pins: readonly Pin[]): Shown {
  const known = new Set(shown.pins.map(({ id }) => id));
  const added = pins.filter(({ id }) => !known.has(id));
  const next = { ...shown, pins, wasCovered: false };
  if (added.length === 0) return next;
  if (!shown.isViewKept) return { ...next, focus: pins };
  return shown.wasCovered ? { ...next, focus: added } : next;
}

/** The map's pins, left as they are while another screen covers it. */
export function useMapPins(): MapPins {
  const space = useSpace();
  const isFocused = useIsFocused();
  // Deferred, so that the tab shows before a changed journal is clustered again. Leaving is not,
  // or a short absence on a busy phone would go unnoticed.
  const isShowing = useDeferredValue(isFocused) && isFocused;
  const live = useJournalState((state) => (isShowing ? selectPins(state) : null));
  const [shown, setShown] = useState<Shown>(() => {
    const pins = selectPins(space.state());
    return { pins, focus: pins, isViewKept: false, wasCovered: false };
  });

  if (live && live !== shown.pins) setShown(withPins(shown, live));
  else if (shown.wasCovered === isShowing) setShown({ ...shown, wasCovered: !isShowing });

  const keepView = useCallback(
    () => setShown((now) => (now.isViewKept ? now : { ...now, isViewKept: true })),
    [],
  );

  return {
    pins: shown.pins,
    focus: shown.focus,
    showAll: () => setShown((now) => ({ ...now, focus: [...now.pins], isViewKept: false })),
    keepView,
  };
}
