import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ReadableNote } from "@date-record/core/records/types";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Txt } from "@/components/ui/Txt";
import { useRecord } from "@/hooks/useJournal";
import { deviceZone } from "@/services/timeZone";
import { space } from "@/theme/tokens";
import { formatInstant } from "@/utils/format";

import { LetterPhoto } from "./LetterPhoto";

type Props = { note: ReadableNote };

/** A note's words and photo, then where and when. */
export function Letter({ note }: Props): ReactElement {
  const author = useRecord("user", note.authorId);
  const zone = deviceZone();
  const times = [
    `Written ${formatInstant(note.createdAt, zone)}`,
    ...(note.openedAt ? [`Opened ${formatInstant(note.openedAt, zone)}`] : []),
  ];

  return (
    <View style={styles.letter}>
      <Card outlined style={styles.sheet}>
        <Txt variant="figure" heading={2} selectable>
          {note.title}
        </Txt>
        {note.body.trim() ? (
          <Txt variant="letter" selectable>
            {note.body}
          </Txt>
        ) : null}
        {note.photoId ? <LetterPhoto photoId={note.photoId} /> : null}
        {author && (
          <Txt variant="letter" tone="accent" style={styles.signature}>
            — {author.nickname}
          </Txt>
        )}
      </Card>
      <View style={styles.foot}>
        <ListRow icon="pin" title={note.placeName} detail={times.join("\n")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { gap: space.sm },
  sheet: { padding: space.xxl, gap: space.lg },
  signature: { alignSelf: "flex-end" },
  foot: { paddingHorizontal: space.sm },
});
