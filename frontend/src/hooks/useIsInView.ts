import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

// iOS is "inactive" under its own permission prompt, which is not being put away.
const isAppShowing = (): boolean => AppState.currentState !== "background";

/** This screen is on top, and the app is not put away. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribe, isAppShowing) && isFocused;
}
