import { useIsFocused } from "expo-router";
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { Provider } from "react-redux";

import { useJournal } from "@/hooks/useJournal";
import { restingStore } from "@/store/restingStore";

type Props = { children: ReactNode };

/** Goes around every route, so that one that is covered takes no time from the one on top. */
export function Scene({ children }: Props): ReactElement {
  const journal = useJournal();
  const [store] = useState(() => restingStore(journal.store));
  const isCovered = !useIsFocused();

  useLayoutEffect(() => store.setResting(isCovered), [store, isCovered]);

  return <Provider store={store}>{children}</Provider>;
}
