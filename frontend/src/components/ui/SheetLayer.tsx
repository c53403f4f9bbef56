import { Portal } from "@gorhom/portal";
import { useEffect, useLayoutEffect, useReducer, type ReactElement, type ReactNode } from "react";
import {
  BackHandler,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";

import { useCloseWhenCovered } from "@/hooks/useCloseWhenCovered";
import { colors, size } from "@/theme/tokens";

type Props = { label: string; onDismiss: () => void; children: ReactNode };

// react-native-web takes `role` from a modal under another one, but leaves its `aria-modal`.
const STAYS_A_DIALOG = { accessibilityRole: "dialog" } as object;

/** Dims the app behind a sheet. It dismisses on a tap outside, Back, Escape or a move elsewhere. */
export function SheetLayer({ label, onDismiss, children }: Props): ReactElement {
  useCloseWhenCovered(onDismiss);

  useEffect(() => {
    if (Platform.OS === "web") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  // react-native-web's modal is clear until its effect redraws it, which would cost a frame.
  // React takes that redraw along with this one, before the first paint.
  const [, redraw] = useReducer(() => true, false);
  useLayoutEffect(() => {
    if (Platform.OS === "web") redraw();
  }, []);

  const content = (
    <View style={styles.column}>
      {/* Takes a browser's first focus. On a control still sliding in, that would scroll the sheet. */}
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );

  // A browser's modal traps keyboard focus. A phone's would keep a confirm dialog from opening over it.
  if (Platform.OS === "web") {
    return (
      <Modal transparent {...STAYS_A_DIALOG} aria-label={label} onRequestClose={onDismiss}>
        <View style={styles.scrim}>{content}</View>
      </Modal>
    );
  }
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={styles.scrim}
      >
        {content}
      </KeyboardAvoidingView>
    </Portal>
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
