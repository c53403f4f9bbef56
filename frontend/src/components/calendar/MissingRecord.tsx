import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { UnsavedWords } from "@/components/ui/UnsavedWords";
import { useJournalState } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

type Props = { what: "entry" | "special day"; draftKey: string };

/** In place of a record that isn't here. */
export function MissingRecord({ what, draftKey }: Props): ReactElement {
  const hasLoaded = useJournalState(selectHasLoaded);
  const title = what === "entry" ? "Entry" : "Special day";

  if (!hasLoaded) {
    return (
      <Screen back title={title}>
        <Loading label="Fetching your plans…" />
      </Screen>
    );
  }
  return (
    <Screen back title={title}>
      <EmptyState
        icon="calendar"
        title={`This ${what} is gone`}
        message="It was deleted from your calendar."
        action={{ label: "Go to the calendar", onPress: () => router.dismissTo("/calendar") }}
      />
      <UnsavedWords<{ title?: string; text?: string }>
        draftKey={draftKey}
        wordsOf={(draft) => [draft.title, draft.text]}
      />
    </Screen>
  );
}
