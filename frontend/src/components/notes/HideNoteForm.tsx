import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import type { ScrollView, TextInput } from "react-native";

import { TEXT_LIMITS } from "@date-record/core/limits";
import { UNNAMED_SPOT } from "@date-record/core/records/types";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useDraft } from "@/hooks/useDraft";
import { useJournalState, useRecord, useSpace } from "@/hooks/useJournal";
import { useLeave } from "@/hooks/useLeave";
import { usePhotoPicking } from "@/hooks/usePhotoPicking";
import { useSubmit } from "@/hooks/useSubmit";
import { useWhereabouts } from "@/hooks/useWhereabouts";
import { feelSuccess } from "@/services/haptics";
import { hideNote } from "@/store/actions/notes";
import { isBlank, noteDraftKey, type NoteDraft } from "@/store/view/notes";
import { selectPartnerName } from "@/store/view/people";
import { fonts } from "@/theme/tokens";

import { NotePhotoField } from "./NotePhotoField";
import { SpotCard } from "./SpotCard";

type Props = { /** The place that the form starts on. */ startPlaceId?: string };

export function HideNoteForm({ startPlaceId }: Props): ReactElement {
  const space = useSpace();
  const draftKey = noteDraftKey(startPlaceId);
  const draft = useDraft<NoteDraft>(draftKey, () => ({
    placeId: startPlaceId ?? null,
    title: "",
    body: "",
    photo: null,
  }));
  const { placeId, title, body, photo } = draft.value;
  const [beganBlank] = useState(isBlank(draft.value));
  const placeName = useRecord("place", placeId)?.name ?? UNNAMED_SPOT;
  const partner = useJournalState(selectPartnerName);
  const whereabouts = useWhereabouts();
  const picking = usePhotoPicking();
  const submit = useSubmit();
  const leave = useLeave();
  const confirm = useConfirm();
  const scroll = useRef<ScrollView>(null);
  const bodyField = useRef<TextInput>(null);

  function change(patch: Partial<NoteDraft>): void {
    submit.clear();
    draft.change(patch);
  }

  async function hide(): Promise<void> {
    const isHidden = await submit.run(async () => {
      const id = await hideNote(space, draft.value, { here: whereabouts.fix, draftKey });
      feelSuccess();
      leave(() => router.replace(`/note/${id}`));
    });
    if (!isHidden) scroll.current?.scrollTo({ y: 0, animated: false });
  }

  async function startOver(): Promise<void> {
    const question = { title: "Discard this draft?", confirmLabel: "Discard" };
    if (await confirm(question)) draft.discard();
  }

  return (
    <Screen
      title="Hide a note"
      back="close"
      scrollRef={scroll}
      footer={
        <>
          {submit.error ? <Banner message={submit.error} /> : null}
          <Button
            label="Seal and hide"
            icon="lock"
            busy={submit.isBusy}
            disabled={picking.isBusy}
            onPress={() => void hide()}
          />
        </>
      }
    >
      <SpotCard
        placeId={placeId}
        onChange={(id) => change({ placeId: id })}
        whereabouts={whereabouts}
        error={submit.fieldErrors.placeId}
      />
      <TextField
        label="Title"
        value={title}
        limit={TEXT_LIMITS.noteTitle}
        error={submit.fieldErrors.title}
        placeholder="Look up"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyField.current?.focus()}
        onChangeText={(text) => change({ title: text })}
      />
      <TextField
        ref={bodyField}
        multiline
        label="Your note"
        value={body}
        limit={TEXT_LIMITS.noteBody}
        error={submit.fieldErrors.body}
        placeholder="What should they read, standing there?"
        onChangeText={(text) => change({ body: text })}
        style={{ fontFamily: fonts.serif }}
      />
      <Banner
        kind="info"
        icon="eye"
        message={`${partner} will see the pin and the name “${placeName}” at once. The title, words and photo stay sealed.`}
      />
      <NotePhotoField
        photo={photo}
        picking={picking}
        onChange={(next) => change({ photo: next })}
      />
      {draft.wasRestored && !beganBlank && (
        <Button kind="danger" label="Discard draft" onPress={() => void startOver()} />
      )}
    </Screen>
  );
}
