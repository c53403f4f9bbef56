import { AccessibilityInfo } from "react-native";

/** Says something to a screen reader, if one is on. */
export function speak(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
