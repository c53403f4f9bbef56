import * as Haptics from "expo-haptics";

// Haptics are a nicety: a device that cannot play one must not fail the action.
const ignore = (): void => {};

export function feelTap(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
