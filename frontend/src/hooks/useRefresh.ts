import { useState } from "react";

import { useJournal } from "./useJournal";

/** A sync that the user asked for, and whether it is still running. */
export function useRefresh(): { isRefreshing: boolean; refresh(): void } {
  const journal = useJournal();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void journal.sync().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
