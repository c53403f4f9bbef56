import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { feelTap } from "@/services/haptics";
import { motion } from "@/theme/tokens";

type Props = Omit<PressableProps, "style" | "children" | "onPress" | "onPressIn" | "onPressOut"> & {
  onPress: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/** Everything tappable. A button unless given another `role`; use `aria-*` props for state. */
export function Press({ onPress, role = "button", style, ...rest }: Props): ReactElement {
  const depth = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 1 - motion.pressedScale;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * (1 - motion.pressedOpacity),
    transform: [{ scale: 1 - depth.get() * shrink }],
  }));

  // Hiding stops the spring midway, which would leave the control pressed when it shows again.
  useEffect(() => {
    depth.set(0);
  }, [depth]);

  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyUp: ({ key }: { key: string }) => key === " " && !rest.disabled && onPress(),
    };

  return (
    <SpringyPressable
      {...rest}
      {...spaceBar}
      role={role}
      onPressIn={() => depth.set(withSpring(1, motion.spring))}
      onPressOut={() => depth.set(withSpring(0, motion.spring))}
      onPress={() => {
        feelTap();
        onPress();
      }}
      style={[style, pressedStyle]}
    />
  );
}
