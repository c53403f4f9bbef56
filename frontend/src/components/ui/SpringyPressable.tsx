import type { ReactElement } from "react";
import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { motion } from "@/theme/tokens";

import type { PressProps } from "./pressProps";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function SpringyPressable({ style, ...rest }: PressProps): ReactElement {
  const depth = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 1 - motion.pressedScale;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * (1 - motion.pressedOpacity),
    transform: [{ scale: 1 - depth.get() * shrink }],
  }));

  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => depth.set(withSpring(1, motion.spring))}
      onPressOut={() => depth.set(withSpring(0, motion.spring))}
      style={[style, pressedStyle]}
    />
  );
}
