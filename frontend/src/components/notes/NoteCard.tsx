import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ReadableNote } from "@date-record/core/records/types";

import { PhotoView } from "@/components/photos/PhotoView";
import { UploadFailure } from "@/components/photos/UploadFailure";
import { Card } from "@/components/ui/Card";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { selectNoteStage } from "@/store/view/notes";
import { radius, space } from "@/theme/tokens";

import { DeleteNoteButton } from "./DeleteNoteButton";
import { StageBadge } from "./StageBadge";

type Props = { note: ReadableNote; isMine: boolean; onPress: () => void };

const THUMB = 64;

/** A readable note in a list. One's own shows no words: the partner may be looking on. */
export function NoteCard({ note, isMine, onPress }: Props): ReactElement {
  const hasFailed = useJournalState((state) => selectNoteStage(state, note) === "photoFailed");
  return (
    <View style={styles.stack}>
      <Card onPress={onPress}>
        <View style={styles.row}>
          <View style={styles.text}>
            <Txt variant="eyebrow" tone="secondary">
              {note.placeName}
            </Txt>
            <Txt variant="cardTitle">{note.title}</Txt>
            {!isMine && note.body.trim() ? (
              <Txt variant="letter" tone="secondary" numberOfLines={2}>
                {note.body.trim()}
              </Txt>
            ) : null}
          </View>
          {!isMine && note.photoId ? (
            // Only the full size is kept for use offline.
            <PhotoView photoId={note.photoId} size="full" style={styles.thumb} />
          ) : null}
        </View>
        <StageBadge note={note} />
      </Card>
      {hasFailed && note.photoId ? (
        <>
          <UploadFailure photoId={note.photoId} />
          <DeleteNoteButton note={note} />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: "row", gap: space.lg },
  text: { flex: 1, gap: space.xs },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.photo },
});
