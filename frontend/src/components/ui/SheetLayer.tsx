import { useEffect, type ReactElement, type ReactNode } from "react";
import { BackHandler, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from "react-native";

import { colors, size } from "@/theme/tokens";

type Props = { label: string; onDismiss: () => void; children: ReactNode };

/** Dims the app behind a sheet, and dismisses on a tap outside, the back button or Escape. */
export function SheetLayer({ label, onDismiss, children }: Props): ReactElement {
  useEffect(() => {
    if (Platform.OS === "web") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  const content = (
    <View style={styles.column}>
      {/* Not a Pressable, which would take the keyboard's first focus. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );

  // A browser's modal traps keyboard focus. A phone's would keep a confirm dialog from opening over it.
  if (Platform.OS === "web") {
    return (
      <Modal transparent aria-label={label} onRequestClose={onDismiss}>
        <View style={styles.scrim}>{content}</View>
      </Modal>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={styles.scrim}
    >
      {content}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    backgroundColor: colors.surface.scrim,
  },
  column: { flex: 1, width: "100%", maxWidth: size.column },
});
