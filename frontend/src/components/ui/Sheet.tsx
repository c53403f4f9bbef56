import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, space } from "@/theme/tokens";

import { Button } from "./Button";
import { Txt } from "./Txt";

type Props = {
  open: boolean;
  title: string;
  /** Must set `open` to false: a swipe has already moved the sheet away. */
  onClose: () => void;
  closeLabel?: string;
  /** Drawn at the app's root: it sees the store and `useConfirm`, but not its route's context. */
  children: ReactNode;
};

/** Android's back button, or Escape in a browser. Returns the way to stop listening. */
function onDismissKey(dismiss: () => void): () => void {
  if (Platform.OS === "web") {
    const listener = ({ key }: KeyboardEvent): unknown => key === "Escape" && dismiss();
    document.addEventListener("keyup", listener);
    return () => document.removeEventListener("keyup", listener);
  }
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

export function Sheet({
  open,
  title,
  onClose,
  closeLabel = "Cancel",
  children,
}: Props): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => (open ? onDismissKey(onClose) : undefined), [open, onClose]);
  if (!open) return null;

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <View style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            enablePanDownToClose
            onClose={onClose}
            topInset={top + space.xxl}
            // By default the sheet is one "adjustable" element, which hides the controls in it.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Grip}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
                <View style={styles.head}>
                  <View style={styles.side}>
                    <Button kind="link" label={closeLabel} onPress={onClose} />
                  </View>
                  <Txt variant="strong" heading={2} centered style={styles.title}>
                    {title}
                  </Txt>
                  <View style={styles.side} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

function Grip(): ReactElement {
  return <View style={styles.grip} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.surface.scrim },
  sheet: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface.card,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    margin: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line.outline,
  },
  content: { gap: space.lg, paddingHorizontal: space.gutter },
  head: { flexDirection: "row", alignItems: "center", marginHorizontal: -space.md },
  side: { minWidth: 84, alignItems: "flex-start" },
  title: { flex: 1 },
});
