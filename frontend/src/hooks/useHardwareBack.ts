import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isOn`, Android's back button calls `onBack` in place of leaving the focused screen. */
export function useHardwareBack(isOn: boolean, onBack: () => void): void {
  const isTaken = useIsFocused() && isOn;
  const handle = useEffectEvent(onBack);

  useEffect(() => {
    if (!isTaken || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
