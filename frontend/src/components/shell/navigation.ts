import { DarkTheme } from "expo-router";

import { colors } from "@/theme/tokens";

/** What shows behind a screen while it slides. */
export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen.bottom, card: colors.screen.bottom },
};

/** Each screen draws its own header. */
export const stackOptions = { headerShown: false } as const;
