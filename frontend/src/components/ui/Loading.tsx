import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, space } from "@/theme/tokens";

import { Txt } from "./Txt";

type Props = { label: string };

export function Loading({ label }: Props): ReactElement {
  return (
    <View role="status" style={styles.frame}>
      <ActivityIndicator aria-hidden color={colors.accent.icon} />
      <Txt variant="small" tone="secondary" centered>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xxl,
  },
});
