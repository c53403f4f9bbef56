import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors, radius } from "@/theme/tokens";

type Props = { size: number };

const PERIOD_MS = 2_000;

/** A ring that spreads from the middle of its parent, while the device is being listened to. */
export function Ripple({ size }: Props): ReactElement | null {
  const isStill = useReducedMotion();
  const spread = useSharedValue(0);

  useEffect(() => {
    if (!isStill) spread.set(withRepeat(withTiming(1, { duration: PERIOD_MS }), -1));
    return () => cancelAnimation(spread);
  }, [isStill, spread]);

  const spreading = useAnimatedStyle(() => ({
    opacity: 1 - spread.get(),
    transform: [{ scale: 0.35 + 0.65 * spread.get() }],
  }));

  if (isStill) return null;
  return (
    <Animated.View
      testID="ripple"
      style={[styles.ring, { width: size, height: size }, spreading]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.accent.icon,
    backgroundColor: colors.accent.wash,
  },
});
