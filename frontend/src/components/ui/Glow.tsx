import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/theme/tokens";

const { top, middle, bottom } = colors.screen;

/** The plum-to-black ground; fills its parent. */
export function Glow(): ReactElement {
  return (
    <LinearGradient
      colors={[top, middle, bottom]}
      locations={[0, 0.45, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
