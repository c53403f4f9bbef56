import type { ReactElement } from "react";

import type { Place } from "@date-record/core/records/types";

import { DraftNotice } from "@/components/memories/DraftNotice";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useDraft } from "@/hooks/useDraft";
import { useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { useWayBack } from "@/hooks/useWayBack";
import { placeChangesKey, revisePlace, type PlaceChanges } from "@/store/actions/placeChanges";

import { PlaceFields } from "./PlaceFields";

type Props = { place: Place };

/** Leaving asks nothing, because the draft is kept. */
export function PlaceEditor({ place }: Props): ReactElement {
  const space = useSpace();
  const draft = useDraft<PlaceChanges>(placeChangesKey(place.id), () => ({}));
  const saving = useSubmit();
  const goBack = useWayBack(`/place/${place.id}`);
  const { name = place.name, category = place.category } = draft.value;

  async function save(): Promise<void> {
    if (await saving.run(() => revisePlace(space, place, draft.value))) goBack();
  }

  return (
    <Screen
      back="close"
      title="Edit place"
      footer={
        <>
          {saving.error && <Banner message={saving.error} />}
          <Button label="Save" busy={saving.isBusy} onPress={() => void save()} />
        </>
      }
    >
      {draft.wasRestored && <DraftNotice onDiscard={draft.discard} />}
      <PlaceFields
        name={name}
        category={category}
        nameError={saving.fieldErrors.name}
        onName={(typed) => draft.change({ name: typed })}
        onCategory={(chosen) => draft.change({ category: chosen })}
      />
      <Txt variant="small" tone="secondary">
        Changes show for both of you. A place can be deleted once it has no memories.
      </Txt>
    </Screen>
  );
}
