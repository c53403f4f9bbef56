import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

export const TOAST_MS = 3500;

export function showToast(message: string, onPress?: () => void): void {
  showMessage({ message, duration: TOAST_MS, onPress });
  AccessibilityInfo.announceForAccessibility(message);
}
