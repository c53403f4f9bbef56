import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

type Props = { onLeave: () => void };

export function MissingPlace({ onLeave }: Props): ReactElement {
  if (!useJournalState(selectHasLoaded)) return <Loading label="Finding this place…" />;
  return (
    <EmptyState
      icon="pin"
      title="This place is gone"
      message="It was deleted from your journal."
      action={{ label: "Go to the map", onPress: onLeave }}
    />
  );
}
