import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Comment } from "@date-record/core/records/types";

import { Banner } from "@/components/ui/Banner";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { IconButton } from "@/components/ui/IconButton";
import { PersonDot } from "@/components/ui/PersonDot";
import { Txt } from "@/components/ui/Txt";
import { useSpace } from "@/hooks/useJournal";
import { usePerson } from "@/hooks/usePerson";
import { useSubmit } from "@/hooks/useSubmit";
import { deleteComment } from "@/store/actions/calendar";
import { colors, space } from "@/theme/tokens";
import { formatInstant } from "@/utils/format";

import { PendingBadge } from "./PendingBadge";

type Props = { comment: Comment; zone: string };

export const CommentRow = memo(function CommentRow({ comment, zone }: Props): ReactElement {
  const journal = useSpace();
  const author = usePerson(comment.authorId);
  const confirm = useConfirm();
  const deleting = useSubmit();

  async function remove(): Promise<void> {
    const isSure = await confirm({ title: "Delete this comment?", confirmLabel: "Delete" });
    if (isSure) await deleting.run(() => deleteComment(journal, comment));
  }

  return (
    <View style={styles.row}>
      <PersonDot {...author} />
      <View style={styles.words}>
        <Txt variant="caption" tone="secondary">
          {author.name} · {formatInstant(comment.createdAt, zone)}
        </Txt>
        <Txt selectable>{comment.text}</Txt>
        <PendingBadge recordId={comment.id} />
        {deleting.error && <Banner message={deleting.error} />}
      </View>
      {author.who === "me" && (
        <IconButton
          icon="trash"
          label="Delete comment"
          color={colors.text.faint}
          onPress={() => void remove()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1, gap: space.xs },
});
