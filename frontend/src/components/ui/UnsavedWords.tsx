import type { ReactElement } from "react";

import { useJournalState, useSpace } from "@/hooks/useJournal";
import { selectHasLoaded } from "@/store/view/people";

import { Button } from "./Button";
import { Card } from "./Card";
import { Txt } from "./Txt";

type Props<Draft> = { draftKey: string; wordsOf: (draft: Draft) => (string | undefined)[] };

/** What was being typed for a record that has since been deleted. It stays, to copy. */
export function UnsavedWords<Draft>({ draftKey, wordsOf }: Props<Draft>): ReactElement | null {
  const space = useSpace();
  const hasLoaded = useJournalState(selectHasLoaded);
  const draft = useJournalState((state) => state.work.drafts[draftKey] as Draft | undefined);
  const words = draft && wordsOf(draft).filter(Boolean).join("\n\n");
  if (!hasLoaded || !words) return null;
  return (
    <Card eyebrow="What you were writing">
      <Txt selectable>{words}</Txt>
      <Button kind="danger" label="Discard" onPress={() => space.keepDraft(draftKey, null)} />
    </Card>
  );
}
