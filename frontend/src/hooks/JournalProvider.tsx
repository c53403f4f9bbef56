import { createContext, useEffect, type ReactElement, type ReactNode } from "react";
import { Provider } from "react-redux";

import { onWake } from "@/services/wakeups";
import { appJournal } from "@/store/appJournal";
import type { Journal } from "@/store/journal";

export const JournalContext = createContext<Journal | null>(null);

type Props = { children: ReactNode };

export function JournalProvider({ children }: Props): ReactElement {
  const journal = appJournal();
  useEffect(() => {
    void journal.start();
    return onWake(journal.wake);
  }, [journal]);

  return (
    <JournalContext value={journal}>
      <Provider store={journal.store}>{children}</Provider>
    </JournalContext>
  );
}
