import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, space } from "@/theme/tokens";

import { Button } from "./Button";
import { SheetLayer } from "./SheetLayer";
import { Txt } from "./Txt";

type Props = {
  title: string;
  /** Must unmount the sheet: a swipe has already moved the sheet away. */
  onClose: () => void;
  closeLabel?: string;
  /** Drawn at a phone's root: it sees the store and `useConfirm`, but not its route's context. */
  children: ReactNode;
};

export function Sheet({ title, onClose, closeLabel = "Cancel", children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <SheetLayer label={title} onDismiss={onClose}>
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
    </SheetLayer>
  );
}

function Grip(): ReactElement {
  return <View style={styles.grip} />;
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface.card,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    // Makes the 24 that the library allows for a handle.
    margin: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.line.outline,
  },
  content: { gap: space.lg, paddingHorizontal: space.gutter },
  head: { flexDirection: "row", alignItems: "center", marginHorizontal: -space.md },
  side: { minWidth: 84, alignItems: "flex-start" },
  title: { flex: 1 },
});
