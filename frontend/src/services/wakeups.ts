import { AppState } from "react-native";

/** Calls back when the app returns to the foreground. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}
