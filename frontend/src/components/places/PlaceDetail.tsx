import { router } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import type { Place } from "@date-record/core/records/types";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { FirstFew } from "@/components/ui/FirstFew";
import { Txt } from "@/components/ui/Txt";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { deletePlace } from "@/store/actions/placeChanges";
import { selectMemoriesAt } from "@/store/view/memories";
import { space } from "@/theme/tokens";

import { PlaceHeading } from "./PlaceHeading";
import { RatingPair } from "./RatingPair";
import { VisitRow } from "./VisitRow";

type Props = { place: Place; onDeleted: () => void };

/** The content of both the map's sheet and a place's own screen. */
export function PlaceDetail({ place, onDeleted }: Props): ReactElement {
  const journal = useSpace();
  const memories = useJournalState((state) => selectMemoriesAt(state, place.id), shallowEqual);
  const confirm = useConfirm();
  const deleting = useSubmit();
  // The tap is answered with the name; the rest is drawn while the sheet starts to slide in.
  const isUnderway = useDeferredValue(true, false);

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: "Delete this place?",
      message: "Its pin and both your ratings go with it, for both of you.",
      confirmLabel: "Delete",
    });
    if (isSure && (await deleting.run(() => deletePlace(journal, place)))) onDeleted();
  }

  const heading = <PlaceHeading place={place} visits={memories.length} />;
  if (!isUnderway) return heading;
  return (
    <>
      {heading}
      <RatingPair placeId={place.id} />
      {memories.length > 0 && (
        <View style={styles.memories}>
          <Txt variant="eyebrow" tone="secondary" heading={3}>
            Memories here
          </Txt>
          <FirstFew items={memories} count={3}>
            {(memory) => <VisitRow key={memory.id} memory={memory} />}
          </FirstFew>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          icon="plus"
          label="Add a memory here"
          onPress={() => router.push(`/memory/new?placeId=${place.id}`)}
        />
        <Button
          kind="secondary"
          icon="envelope"
          label="Hide a note here"
          onPress={() => router.push(`/note/new?placeId=${place.id}`)}
        />
        {deleting.error && <Banner message={deleting.error} />}
        {memories.length === 0 && (
          <Button
            kind="danger"
            label="Delete place"
            busy={deleting.isBusy}
            onPress={() => void remove()}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ memories: { gap: space.xs }, actions: { gap: space.sm } });
