import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TEXT_LIMITS } from "@date-record/core/limits";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useDraft } from "@/hooks/useDraft";
import { useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { addComment, commentDraftKey } from "@/store/actions/calendar";
import { colors, size } from "@/theme/tokens";

type Props = { entryId: string; onSent: () => void };

export function CommentField({ entryId, onSent }: Props): ReactElement {
  const space = useSpace();
  const draft = useDraft(commentDraftKey(entryId), () => ({ text: "" }));
  const sending = useSubmit();
  const { text } = draft.value;

  async function send(): Promise<void> {
    if (!(await sending.run(() => addComment(space, entryId, text)))) return;
    draft.discard();
    onSent();
  }

  return (
    <TextField
      multiline
      label="Add a comment"
      value={text}
      limit={TEXT_LIMITS.comment}
      error={sending.error ?? sending.fieldErrors.text}
      onChangeText={(typed) => {
        sending.clear();
        draft.change({ text: typed });
      }}
      trailing={
        <IconButton
          icon="send"
          label="Send comment"
          color={colors.text.accent}
          disabled={!text.trim()}
          onPress={() => void send()}
        />
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: size.button, maxHeight: 120 } });
