import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Offers Android's back button to the focused screen first. Returning false lets it leave. */
export function useHardwareBack(onBack: () => boolean): void {
  const isFocused = useIsFocused();
  const handle = useEffectEvent(onBack);

  useEffect(() => {
    if (!isFocused || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handle());
    return () => subscription.remove();
  }, [isFocused]);
}
