import type { ReactElement } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { colors, space } from "@/theme/tokens";

import { Button } from "./Button";
import { Card } from "./Card";
import { Txt } from "./Txt";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

type Props = Question & { onAnswer: (confirmed: boolean) => void };

/** Shown through `useConfirm`. Android's back button and Escape both decline. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onAnswer,
}: Props): ReactElement {
  const decline = (): void => onAnswer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={decline}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card title={title} style={styles.dialog}>
          {message ? <Txt tone="secondary">{message}</Txt> : null}
          {/* The harmless choice is first, since a browser focuses the first button. */}
          <Button kind="secondary" label={cancelLabel} onPress={decline} style={styles.first} />
          <Button label={confirmLabel} onPress={() => onAnswer(true)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.surface.scrim },
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xxl,
    paddingVertical: 3 * space.xxl,
  },
  dialog: { width: "100%", maxWidth: 360 },
  first: { marginTop: space.sm },
});
