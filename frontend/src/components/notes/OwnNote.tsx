import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ReadableNote } from "@date-record/core/records/types";

import { UploadFailure } from "@/components/photos/UploadFailure";
import { goBack } from "@/components/ui/ScreenHeader";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { useLeave } from "@/hooks/useLeave";
import { selectNoteStage, type NoteStage } from "@/store/view/notes";
import { selectPartnerName } from "@/store/view/people";
import { space } from "@/theme/tokens";

import { DeleteNoteButton } from "./DeleteNoteButton";
import { EnvelopeScene } from "./EnvelopeScene";
import { Letter } from "./Letter";
import { StageBadge } from "./StageBadge";

type Props = { note: ReadableNote };

const MEANINGS: Record<NoteStage, (partner: string) => string> = {
  unsent: (partner) => `Saved on this device. ${partner} can look for it once it has been sent.`,
  photoFailed: (partner) => `${partner} can't see this note until its photo is up.`,
  photoElsewhere: (partner) =>
    `${partner} can't see this note yet. Open the app on the device you wrote it on, to send its photo.`,
  hidden: (partner) => `Sealed until ${partner} gets there.`,
  deleting: (partner) => `It goes once you're back online, unless ${partner} opens it first.`,
  opened: (partner) => `${partner} went there and found it.`,
};

/** A note as its author sees it. */
export function OwnNote({ note }: Props): ReactElement {
  const stage = useJournalState((state) => selectNoteStage(state, note));
  const partner = useJournalState(selectPartnerName);
  const leave = useLeave();
  return (
    <>
      <EnvelopeScene state={stage === "opened" ? "open" : "sealed"} />
      <View role="status" style={styles.status}>
        <StageBadge note={note} style={styles.badge} />
        <Txt variant="small" tone="secondary" centered>
          {MEANINGS[stage](partner)}
        </Txt>
      </View>
      {note.photoId ? <UploadFailure photoId={note.photoId} /> : null}
      <Letter note={stage === "photoElsewhere" ? { ...note, photoId: null } : note} />
      {stage !== "opened" && stage !== "deleting" && (
        <DeleteNoteButton note={note} onDeleted={() => leave(goBack)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { gap: space.sm }, badge: { alignSelf: "center" } });
