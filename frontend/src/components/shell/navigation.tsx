import { DarkTheme, type Stack } from "expo-router";
import type { ComponentProps } from "react";
import { Platform } from "react-native";

import { colors } from "@/theme/tokens";

import { BrowserScenes } from "./BrowserScenes";
import { Scene } from "./Scene";

/** What shows behind a screen while it slides. */
export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen.bottom, card: colors.screen.bottom },
};

export const stackLook: ComponentProps<typeof Stack> = {
  // Each screen draws its own header.
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <Scene>{children}</Scene>,
  layout: Platform.OS === "web" ? (navigator) => <BrowserScenes {...navigator} /> : undefined,
};
