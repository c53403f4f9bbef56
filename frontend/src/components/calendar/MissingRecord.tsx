import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Loading } from "@/components/ui/Loading";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

type Props = { what: "entry" | "special day"; draftKey: string };

/** In place of a record that isn't here. Words that were being typed for it stay, to copy. */
export function MissingRecord({ what, draftKey }: Props): ReactElement {
  const space = useSpace();
  const hasLoaded = useJournalState(selectHasLoaded);
  const unsaved = useJournalState((state) => {
    const draft = state.work.drafts[draftKey] as { title?: string; text?: string } | undefined;
    return draft?.title ?? draft?.text;
  });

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
      {unsaved ? (
        <Card eyebrow="What you were writing">
          <Txt selectable>{unsaved}</Txt>
          <Button kind="danger" label="Discard" onPress={() => space.keepDraft(draftKey, null)} />
        </Card>
      ) : null}
    </Screen>
  );
}
