import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { WaxSeal } from "@/components/ui/WaxSeal";
import { colors, radius } from "@/theme/tokens";

/** `progress` runs from 0, whole, to 1, in two halves. */
type Props = { progress: SharedValue<number> };

const SEAL = 48;
const HALF = SEAL / 2;
const SPARKS = Array.from({ length: 14 }, (_, index) => index);

/** Drawn about the top left corner of its parent. */
export function BreakingSeal({ progress }: Props): ReactElement {
  return (
    <>
      {SPARKS.map((index) => (
        <Spark key={index} index={index} progress={progress} />
      ))}
      <Half side={-1} progress={progress} />
      <Half side={1} progress={progress} />
    </>
  );
}

function Half({ side, progress }: Props & { side: -1 | 1 }): ReactElement {
  const parting = useAnimatedStyle(() => {
    const apart = interpolate(progress.get(), [0.1, 0.35], [0, 1], "clamp");
    return {
      transform: [
        { translateX: side * 8 * apart },
        { translateY: 18 * apart },
        { rotate: `${side * 18 * apart}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.half, side < 0 ? styles.left : styles.right, parting]}>
      {/* Not the heart, which would be left broken in two. */}
      <WaxSeal size={SEAL} emblem="pin" />
    </Animated.View>
  );
}

function Spark({ index, progress }: Props & { index: number }): ReactElement {
  const isGold = index % 2 === 0;
  const angle = (2 * Math.PI * index) / SPARKS.length + 0.2;
  const flying = useAnimatedStyle(() => {
    const reach = interpolate(progress.get(), [0.1, 1], [0, isGold ? 150 : 110], "clamp");
    return {
      opacity: interpolate(progress.get(), [0.1, 0.2, 0.75, 1], [0, 1, 1, 0], "clamp"),
      transform: [
        { translateX: reach * Math.cos(angle) },
        { translateY: 0.6 * reach * Math.sin(angle) },
      ],
    };
  });
  const backgroundColor = isGold ? colors.gold : colors.text.accent;
  return <Animated.View style={[styles.spark, { backgroundColor }, flying]} />;
}

const styles = StyleSheet.create({
  half: { position: "absolute", top: -HALF, width: HALF, height: SEAL, overflow: "hidden" },
  left: { left: -HALF, alignItems: "flex-start" },
  right: { left: 0, alignItems: "flex-end" },
  spark: {
    position: "absolute",
    top: -3,
    left: -3,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
  },
});
