import type { WritableType } from "@date-record/core/records/fields";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useConfirm } from "@/components/ui/ConfirmProvider";
import { Txt } from "@/components/ui/Txt";
import { useJournalState, useSpace } from "@/hooks/useJournal";
import { useSubmit } from "@/hooks/useSubmit";
import { copyText } from "@/services/clipboard";
import { selectRefusedChanges, typedText } from "@/store/view/queue";
import { colors, space } from "@/theme/tokens";

const SUBJECTS: Record<WritableType, string> = {
  place: "A place",
  memory: "A memory",
  answer: "An answer",
  rating: "A rating",
  note: "A note",
  entry: "A calendar entry",
  comment: "A comment",
  specialDay: "A special day",
  user: "Your profile",
  couple: "A shared setting",
  photo: "A photo",
};

/** The server names the field for programs; people need only the sentence. */
const FIELD_PREFIX = /^[\w.]+: /;

/** The rest of the tab stays in reach under it, however large the text. */
const MOST_OF_WINDOW = 0.4;

/** The oldest change that the server refused, with its words kept until they are discarded. */
export function RefusedChangeCard(): ReactElement | null {
  const { discardRefused } = useSpace();
  const refused = useJournalState(selectRefusedChanges);
  const confirm = useConfirm();
  const submit = useSubmit();
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const [change] = refused;
  if (!change) return null;

  const text = typedText(change);
  const discard = async (): Promise<void> => {
    const isSure =
      !text ||
      (await confirm({
        title: "Discard these words?",
        message: "They aren't saved anywhere else.",
        confirmLabel: "Discard them",
      }));
    if (isSure) await submit.run(() => discardRefused(change.changeId));
  };

  return (
    <ScrollView style={[styles.frame, { maxHeight }]}>
      <Card eyebrow={refused.length > 1 ? `1 of ${refused.length}` : undefined} style={styles.card}>
        <View role="alert">
          <Txt variant="strong">
            {SUBJECTS[change.type]} couldn’t be {change.op === "delete" ? "deleted" : "saved"}
          </Txt>
          <Txt variant="small" tone="secondary">
            {change.refusal?.code === "gone"
              ? "What it belongs to was deleted."
              : change.refusal?.message.replace(FIELD_PREFIX, "")}
          </Txt>
        </View>
        {text ? (
          <Txt variant="letter" selectable numberOfLines={4} style={styles.words}>
            {text}
          </Txt>
        ) : null}
        {submit.error ? <Banner message={submit.error} /> : null}
        <View style={styles.buttons}>
          {text ? (
            <Button
              kind="secondary"
              icon="copy"
              label="Copy text"
              onPress={() => void copyText(text)}
            />
          ) : null}
          <Button
            kind="danger"
            label={text ? "Discard" : "Dismiss"}
            busy={submit.isBusy}
            onPress={() => void discard()}
          />
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, marginHorizontal: space.gutter, marginBottom: space.sm },
  card: { padding: space.lg, borderColor: colors.line.emphasis },
  words: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.line.emphasis },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
