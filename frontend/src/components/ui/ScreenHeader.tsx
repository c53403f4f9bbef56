import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { Txt } from "./Txt";

type Props = {
  title?: string;
  /** A small header with a back chevron or a cross, in place of the large title. */
  back?: boolean | "close";
  /** Replaces `goBack`, for example to step back in a form. */
  onBack?: () => void;
  /** Controls at the header's right. */
  action?: ReactNode;
};

export type { Props as ScreenHeaderProps };

/** A screen opened by its address has nothing behind it, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function ScreenHeader({ title, back, onBack = goBack, action }: Props): ReactElement {
  if (!back) {
    return (
      <View style={[styles.row, styles.large]}>
        <Txt variant="title" heading={1} style={styles.largeTitle}>
          {title}
        </Txt>
        {action}
      </View>
    );
  }
  const closes = back === "close";
  return (
    <View style={styles.row}>
      <IconButton
        icon={closes ? "close" : "chevronLeft"}
        label={closes ? "Close" : "Back"}
        onPress={onBack}
      />
      <Txt
        variant="strong"
        heading={title ? 1 : undefined}
        centered
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Txt>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, padding: space.sm },
  large: {
    // With large text, the action may not fit beside the title.
    flexWrap: "wrap",
    alignContent: "center",
    minHeight: size.target + space.xxl,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
  },
  largeTitle: { flexGrow: 1, flexShrink: 1 },
  title: { flex: 1 },
  action: { minWidth: size.target, flexDirection: "row", justifyContent: "flex-end" },
});
