import type { ReactElement } from "react";

import { useJournal } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import type { Obstacle } from "@/store/state/session";

import { Interruption } from "./Interruption";

type Props = { obstacle: Obstacle };

export function BlockedNotice({ obstacle }: Props): ReactElement {
  const journal = useJournal();
  const retry = useSubmit();

  switch (obstacle) {
    case "storage":
      return (
        <Interruption
          icon="warning"
          title="Can't open your journal"
          message="This device's storage can't be read right now. Nothing has been erased. Unlock the device or free some space, then try again."
          action={{
            label: "Try again",
            busy: retry.isBusy,
            onPress: () => void retry.run(journal.start),
          }}
        />
      );
    case "otherTab":
      return (
        <Interruption
          icon="copy"
          title="Open in another tab"
          message="Carry on there, or close that tab and your journal will open here."
        />
      );
    case "insecure":
      return (
        <Interruption
          icon="lock"
          title="A secure address is needed"
          message="Browsers keep a journal safely only over HTTPS or on localhost. Open the app at its https:// address."
        />
      );
  }
}
