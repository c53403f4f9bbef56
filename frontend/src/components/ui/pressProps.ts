import type { ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";

export type PressProps = AccessibilityProps & {
  onPress: () => void;
  disabled?: boolean;
  /** Skips the phone's spring, for a grid that redraws dozens of controls on one tap. */
  still?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};
