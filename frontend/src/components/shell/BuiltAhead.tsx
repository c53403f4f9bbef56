import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from "react";

import { Unseen } from "@/components/ui/layout";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

type Props = {
  children: ReactNode;
  /** Tabs are built one after another, from 1. With 0, not until opened. */ turn: number;
};

const TURN_MS = 300;

/** Building a tab takes longer than a tap may, so it is done just after launch, between taps. */
export function BuiltAhead({ children, turn }: Props): ReactElement {
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isFocused);
  const [isDue, setIsDue] = useState(false);
  // Not during the first pull, whose every page would redraw it.
  const hasLoaded = useJournalState(selectHasLoaded);

  if (isFocused && !wasOpened) setWasOpened(true);

  useEffect(() => {
    if (!hasLoaded || wasOpened || turn === 0) return;
    const timer = setTimeout(() => startTransition(() => setIsDue(true)), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, wasOpened, turn]);

  return <Unseen value={!wasOpened}>{(wasOpened || isDue) && children}</Unseen>;
}
