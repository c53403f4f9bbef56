import { useIsFocused } from "expo-router";
import { Activity, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";

type Props = { children: ReactNode };

/**
 * Goes around a FlashList whose screen another can cover. A browser gives a covered screen no
 * size, so the list would find that every row fits, and draw them all.
 */
export function RestWhileCovered({ children }: Props): ReactElement {
  const isCovered = !useIsFocused() && Platform.OS === "web";
  return <Activity mode={isCovered ? "hidden" : "visible"}>{children}</Activity>;
}
