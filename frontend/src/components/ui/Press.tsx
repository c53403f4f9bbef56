import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { feelTap } from "@/services/haptics";
import { motion } from "@/theme/tokens";

import type { PressProps } from "./pressProps";
import { SpringyPressable } from "./SpringyPressable";

/** Everything tappable. A button unless given another `role`; use `aria-*` props for state. */
export function Press({ onPress, role = "button", still, ...rest }: PressProps): ReactElement {
  function press(): void {
    feelTap();
    onPress();
  }

  if (!still) return <SpringyPressable {...rest} role={role} onPress={press} />;
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={press}
      style={({ pressed }) => [rest.style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: motion.pressedOpacity } });
