import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { nearestTurn } from "@date-record/core/notes/finder";

type Props = { degrees: number; children: ReactNode; testID?: string };

const TURN_MS = 300;

/** Covers the dial and turns about its centre. Its child sits at the top. */
export function DialLayer({ degrees, children, testID }: Props): ReactElement {
  const isStill = useReducedMotion();
  const aim = useRef(degrees);
  const angle = useSharedValue(degrees);

  useEffect(() => {
    aim.current = nearestTurn(aim.current, degrees);
    angle.set(withTiming(aim.current, { duration: TURN_MS }));
  }, [angle, degrees]);

  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: `${isStill ? degrees : angle.get()}deg` }],
  }));

  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, styles.layer, turning]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { alignItems: "center", pointerEvents: "none" } });
