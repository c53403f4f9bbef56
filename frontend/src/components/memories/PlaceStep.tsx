import type { ReactElement } from "react";

import { TEXT_LIMITS } from "@date-record/core/limits";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import type { NewMemory } from "@/hooks/useNewMemory";

import { OriginNotice } from "./OriginNotice";
import { PlaceSummary } from "./PlaceSummary";
import { SuggestionList } from "./SuggestionList";

type Props = { form: NewMemory };

export function PlaceStep({ form }: Props): ReactElement {
  const { draft, origin, change } = form;
  return (
    <>
      {draft.place && (
        <Card outlined eyebrow="Chosen">
          <PlaceSummary place={draft.place} />
        </Card>
      )}
      <TextField
        label="Search by name"
        placeholder="A cafe, a park, a town…"
        value={draft.query}
        onChangeText={(query) => change({ query })}
        limit={TEXT_LIMITS.searchQuery}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          draft.query !== "" && (
            <IconButton
              icon="close"
              label="Clear the search"
              onPress={() => change({ query: "" })}
            />
          )
        }
      />
      {draft.query.trim() === "" && <OriginNotice origin={origin} photos={draft.photos} />}
      <SuggestionList typed={draft.query} origin={origin} onChoose={form.choosePlace} />
    </>
  );
}
