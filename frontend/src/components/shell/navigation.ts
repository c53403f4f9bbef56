import { DarkTheme } from "expo-router";
import { Platform } from "react-native";

import { colors } from "@/theme/tokens";

/** What shows behind a screen while it slides. */
export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen.bottom, card: colors.screen.bottom },
};

export const stackOptions = {
  // Each screen draws its own header.
  headerShown: false,
  // Otherwise a browser drops a covered screen's layout, and a list with no size draws every row.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;
