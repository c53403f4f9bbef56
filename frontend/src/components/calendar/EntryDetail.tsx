import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";

import type { Entry } from "@date-record/core/records/types";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { PersonDot } from "@/components/ui/PersonDot";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useJournalState } from "@/hooks/useJournal";
import { usePerson } from "@/hooks/usePerson";
import { useToday } from "@/hooks/useToday";
import { selectCommentsOn } from "@/store/view/calendar";
import { space } from "@/theme/tokens";

import { CommentField } from "./CommentField";
import { CommentRow } from "./CommentRow";
import { EntryFacts } from "./EntryFacts";
import { PendingBadge } from "./PendingBadge";

type Props = { entry: Entry };

const COMMENTS_AT_A_TIME = 20;

export function EntryDetail({ entry }: Props): ReactElement {
  const { zone } = useToday();
  const author = usePerson(entry.authorId);
  const comments = useJournalState((state) => selectCommentsOn(state, entry.id));
  const [shownCount, setShownCount] = useState(COMMENTS_AT_A_TIME);
  const scroll = useRef<ScrollView>(null);
  const edit = (): void => router.navigate(`/entry/${entry.id}/edit`);
  const showNewest = (): void =>
    void requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated: false }));

  return (
    <Screen
      back
      title="Entry"
      scrollRef={scroll}
      action={<IconButton icon="edit" label="Edit entry" onPress={edit} />}
      footer={<CommentField entryId={entry.id} onSent={showNewest} />}
    >
      <View style={styles.head}>
        <Txt variant="title" heading={2}>
          {entry.title}
        </Txt>
        <View style={styles.byline}>
          <PersonDot who={author.who} />
          <Txt variant="small" tone="secondary" style={styles.author}>
            Added by {author.who === "me" ? "you" : author.name}
          </Txt>
          <PendingBadge recordId={entry.id} />
        </View>
      </View>
      <EntryFacts entry={entry} zone={zone} />
      <Txt variant="eyebrow" tone="secondary" heading={2} style={styles.comments}>
        Comments
      </Txt>
      {comments.length === 0 && <Txt tone="secondary">No comments yet. Leave the first.</Txt>}
      {comments.length > shownCount && (
        <Button
          kind="link"
          label="Show earlier comments"
          onPress={() => setShownCount(shownCount + COMMENTS_AT_A_TIME)}
        />
      )}
      {comments.slice(-shownCount).map((comment) => (
        <CommentRow key={comment.id} comment={comment} zone={zone} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs },
  byline: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: space.sm },
  author: { flexShrink: 1 },
  comments: { marginTop: space.sm },
});
