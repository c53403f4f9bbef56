import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { UnsavedWords } from "@/components/ui/UnsavedWords";
import { useJournalState } from "@/hooks/useJournal";
import { changesKey, type MemoryChanges } from "@/store/actions/memories";
import { selectHasLoaded } from "@/store/view/people";

type Props = { memoryId: string };

/** In place of a memory that isn't here. */
export function MissingMemory({ memoryId }: Props): ReactElement {
  const hasLoaded = useJournalState(selectHasLoaded);

  return (
    <Screen back title="Memory">
      {hasLoaded ? (
        <EmptyState
          icon="album"
          title="This memory is gone"
          message="It was deleted from your journal."
          action={{ label: "Go to the album", onPress: () => router.dismissTo("/album") }}
        />
      ) : (
        <Loading label="Opening your journal…" />
      )}
      <UnsavedWords<MemoryChanges>
        draftKey={changesKey(memoryId)}
        wordsOf={({ text, answers }) => [text, ...Object.values(answers)]}
      />
    </Screen>
  );
}
