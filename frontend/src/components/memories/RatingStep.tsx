import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Stars } from "@/components/ui/Stars";
import { Txt } from "@/components/ui/Txt";
import { useJournalState, useRecord } from "@/hooks/useJournal";
import type { NewMemory } from "@/hooks/useNewMemory";
import { selectMyId } from "@/store/view/people";
import { selectRating } from "@/store/view/places";

import { StoryField } from "./StoryField";

type Props = { form: NewMemory };

export function RatingStep({ form: { draft, change } }: Props): ReactElement {
  const saved = useRecord("place", draft.place?.id);
  const before = useJournalState((state) => selectRating(state, saved?.id, selectMyId(state)));
  return (
    <>
      <Card style={styles.card}>
        <Txt variant="cardTitle" centered>
          {draft.place?.name}
        </Txt>
        <Stars
          label="Your rating"
          value={draft.stars ?? before?.stars ?? null}
          onChange={(stars) => change({ stars })}
        />
        <Txt variant="small" tone="secondary" centered>
          {before
            ? "Your rating of this place. Tap to change it."
            : "Your own rating of this place."}
        </Txt>
      </Card>
      <StoryField value={draft.text} onChange={(text) => change({ text })} />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center" } });
