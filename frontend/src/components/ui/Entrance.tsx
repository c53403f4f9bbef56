import { use, useEffect, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { motion, space } from "@/theme/tokens";

import { Unseen } from "./layout";

type Props = {
  children: ReactNode;
  /** Place among its siblings; each arrives a little after the one before. */
  order?: number;
  style?: StyleProp<ViewStyle>;
};

/** Later siblings arrive together, so the end of a long list never waits. */
const LAST_STAGGERED = 6;

export function Entrance({ children, order = 0, style }: Props): ReactElement {
  // What was built ahead is in place by the time its tab opens.
  const isUnseen = use(Unseen);
  const arrived = useSharedValue(useReducedMotion() || isUnseen ? 1 : 0);

  useEffect(() => {
    if (arrived.get() === 1) return;
    const delay = Math.min(order, LAST_STAGGERED) * motion.staggerMs;
    arrived.set(withDelay(delay, withTiming(1, { duration: motion.entranceMs })));
  }, [arrived, order]);

  const arriving = useAnimatedStyle(() => ({
    opacity: arrived.get(),
    transform: [{ translateY: (1 - arrived.get()) * space.md }],
  }));

  return <Animated.View style={[style, arriving]}>{children}</Animated.View>;
}
