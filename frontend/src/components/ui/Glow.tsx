import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/theme/tokens";

const { top, middle, bottom } = colors.screen;

/** The plum-to-black ground; fills its parent. */
export const Glow = memo(function Glow(): ReactElement {
  return (
    <LinearGradient
      colors={[top, middle, bottom]}
      locations={[0, 0.45, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
});
