import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useListClearance } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { goBack } from "@/components/ui/ScreenHeader";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { chooseCover } from "@/store/actions/memories";
import { selectChosenCover, selectCoverChoices } from "@/store/view/album";
import { space } from "@/theme/tokens";

import { CoverChoice } from "./CoverChoice";

export function CoverPicker(): ReactElement {
  const journal = useSpace();
  const photos = useJournalState(selectCoverChoices);
  const isChosen = useJournalState((state) => Boolean(selectChosenCover(state)));
  const paddingBottom = useListClearance();
  const saving = useSubmit();
  const choose = (photoId: string | null): void =>
    void saving.run(() => chooseCover(journal, photoId).then(goBack));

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
        <FlashList
          role="radiogroup"
          aria-label="Photos"
          data={photos}
          numColumns={3}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item }) => <CoverChoice photo={item} onChoose={choose} />}
          contentContainerStyle={{ paddingHorizontal: space.gutter - space.xs, paddingBottom }}
        />
      )}
    </Screen>
  );
}
