import { useEffect, useState } from "react";

import { platformSignIn } from "@/services/platformSignIn";
import type { PlatformSignIn } from "@/services/platformSignInTypes";
import { backoffMs } from "@/store/tasks";

import { useJournal } from "./useJournal";

const LONGEST_WAIT_MS = 10_000;

/** This phone's platform sign-in, once both the build and the server are known to have it. */
export function useOfferedSignIn(): PlatformSignIn | null {
  const journal = useJournal();
  const [isOffered, setIsOffered] = useState(false);

  useEffect(() => {
    let isWanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;

    async function ask(failures: number): Promise<void> {
      try {
        if (!platformSignIn || !(await platformSignIn.isAvailable())) return;
        const { providers } = await journal.health();
        if (isWanted) setIsOffered(providers.includes(platformSignIn.provider));
      } catch {
        // Someone with no password has no other way in, so keep asking.
        if (isWanted) retry = setTimeout(ask, backoffMs(failures, LONGEST_WAIT_MS), failures + 1);
      }
    }

    void ask(0);
    return () => {
      isWanted = false;
      clearTimeout(retry);
    };
  }, [journal]);

  return isOffered ? platformSignIn : null;
}
