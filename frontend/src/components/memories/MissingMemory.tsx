import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { changesKey, type MemoryChanges } from "@/store/actions/memories";
import { selectHasLoaded } from "@/store/view/people";

type Props = { memoryId: string };

/** In place of a memory that isn't here. Words that were being typed into it stay, to copy. */
export function MissingMemory({ memoryId }: Props): ReactElement {
  const space = useSpace();
  const hasLoaded = useJournalState(selectHasLoaded);
  const key = changesKey(memoryId);
  const changes = useJournalState((state) => state.work.drafts[key] as MemoryChanges | undefined);
  const unsaved = [changes?.text, ...Object.values(changes?.answers ?? {})].filter(Boolean);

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
      {hasLoaded && unsaved.length > 0 && (
        <Card eyebrow="What you were writing">
          <Txt selectable>{unsaved.join("\n\n")}</Txt>
          <Button kind="danger" label="Discard" onPress={() => space.keepDraft(key, null)} />
        </Card>
      )}
    </Screen>
  );
}
