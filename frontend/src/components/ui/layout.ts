import { createContext, use, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/theme/tokens";

/** Set by the tab layout: tells a screen that the bar covers its foot, and what to show under its title. */
export const TabFrame = createContext<{ notices: ReactNode } | null>(null);

/** True inside a screen that was built ahead and has yet to be opened. */
export const Unseen = createContext(false);

/** How much of the screen's foot the home bar and any tab bar cover. */
export function useCoveredFoot(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabFrame) ? bottom + size.tabBar : bottom;
}

/** Bottom padding that lets a list's last row scroll clear of the bars and a floating plus. */
export function useListClearance(): number {
  return useCoveredFoot() + space.xl + (use(TabFrame) ? size.plus + space.lg : 0);
}

/** Whether the phone's text is too large for two columns of it to hold whole words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}

/** The app's width, which in a wide window is less than the window's. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, size.column);
}
