import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import { useSubmit } from "@/hooks/useSubmit";
import { useWayBack } from "@/hooks/useWayBack";
import { chooseCover } from "@/store/actions/memories";
import { selectChosenCover, selectCoverChoices } from "@/store/view/album";

import { CoverGrid } from "./CoverGrid";

export function CoverPicker(): ReactElement {
  const journal = useSpace();
  const photos = useJournalState(selectCoverChoices);
  const isChosen = useJournalState((state) => Boolean(selectChosenCover(state)));
  const saving = useSubmit();
  const goBack = useWayBack("/album");
  const choose = useSteadyCallback(
    (photoId: string | null) => void saving.run(() => chooseCover(journal, photoId).then(goBack)),
  );

  return (
    <Screen
      back
      title="Album cover"
      scroll={photos.length === 0}
      footer={
        (isChosen || saving.error) && (
          <>
            {saving.error && <Banner message={saving.error} />}
            <Button kind="secondary" label="Use the newest photo" onPress={() => choose(null)} />
          </>
        )
      }
    >
      {photos.length === 0 ? (
        <EmptyState
          icon="photo"
          title="No photos to choose from yet"
          message="A photo can be the cover once it has uploaded."
        />
      ) : (
        <CoverGrid photos={photos} onChoose={choose} />
      )}
    </Screen>
  );
}
