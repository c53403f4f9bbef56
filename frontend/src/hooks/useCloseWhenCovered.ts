import { useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";

/** For what is drawn above every screen, and would hide one that a notification opens. */
export function useCloseWhenCovered(onClose: () => void): void {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
}
