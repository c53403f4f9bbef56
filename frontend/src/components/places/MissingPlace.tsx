import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { UnsavedWords } from "@/components/ui/UnsavedWords";
import { useJournalState } from "@/hooks/useJournal";
import { placeChangesKey, type PlaceChanges } from "@/store/actions/placeChanges";
import { selectHasLoaded } from "@/store/view/people";

type Props = { placeId: string; onLeave: () => void };

export function MissingPlace({ placeId, onLeave }: Props): ReactElement {
  if (!useJournalState(selectHasLoaded)) return <Loading label="Finding this place…" />;
  return (
    <>
      <EmptyState
        icon="pin"
        title="This place is gone"
        message="It was deleted from your journal."
        action={{ label: "Go to the map", onPress: onLeave }}
      />
      <UnsavedWords<PlaceChanges>
        draftKey={placeChangesKey(placeId)}
        wordsOf={({ name }) => [name]}
      />
    </>
  );
}
