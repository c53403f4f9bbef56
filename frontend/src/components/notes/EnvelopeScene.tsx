import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/ui/Icon";
import { colors, space } from "@/theme/tokens";

import { BreakingSeal } from "./BreakingSeal";

/** `opening` plays once, from sealed to open. */
type Props = { state: "sealed" | "opening" | "open" };

const WIDTH = 168;
const HEIGHT = 104;
const FLAP = 60;
const SHEET_RISE = 40;
const OPENING_MS = 1_500;

const outline = {
  stroke: colors.line.emphasis,
  strokeWidth: 1.5,
  strokeLinejoin: "round",
} as const;
const [RIGHT, MIDDLE, FOOT] = [WIDTH - 1, WIDTH / 2, HEIGHT - 1];
const CORNERS = `V${FOOT - 10}q0 10-10 10H11q-10 0-10-10z`;
const BACK = `M1 0H${RIGHT}${CORNERS}`;
const POCKET = `M1 0L${MIDDLE} ${FLAP - 4}L${RIGHT} 0${CORNERS}`;
const LID = `M1 ${FLAP}H${RIGHT}L${MIDDLE + 8} ${2 * FLAP - 5}q-8 5-16 0z`;

function shape(d: string, fill: string, height: number): ReactElement {
  return (
    <Svg width={WIDTH} height={height}>
      <Path d={d} fill={fill} {...outline} />
    </Svg>
  );
}

/** The seal cracks, the flap lifts and the sheet rises. */
export function EnvelopeScene({ state }: Props): ReactElement {
  const progress = useSharedValue(state === "open" ? 1 : 0);

  useEffect(() => {
    const timing = { duration: OPENING_MS, easing: Easing.out(Easing.quad) };
    progress.set(state === "opening" ? withTiming(1, timing) : Number(state === "open"));
  }, [progress, state]);

  // The flap is drawn twice, since it starts in front of the sheet and ends behind it.
  const lifting = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0.25, 0.45], [1, 0.001], "clamp") }],
  }));
  const lifted = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0.45, 0.65], [-0.001, -1], "clamp") }],
  }));
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: interpolate(progress.get(), [0.6, 1], [0, -SHEET_RISE], "clamp") }],
  }));

  return (
    <View
      aria-hidden
      testID={`envelope-${state}`}
      style={[styles.envelope, state !== "sealed" && styles.headroom]}
    >
      <Animated.View style={[styles.flap, lifted]}>
        {shape(LID, colors.accent.deep, 2 * FLAP)}
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>{shape(BACK, colors.accent.deep, HEIGHT)}</View>
      <Animated.View style={[styles.sheet, rising]}>
        <Icon name="heart" size={22} color={colors.accent.fill} filled />
        <View style={styles.line} />
        <View style={[styles.line, styles.short]} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>{shape(POCKET, colors.surface.raised, HEIGHT)}</View>
      <Animated.View style={[styles.flap, lifting]}>
        {shape(LID, colors.screen.top, 2 * FLAP)}
      </Animated.View>
      <View style={styles.seal}>
        <BreakingSeal progress={progress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: { alignSelf: "center", width: WIDTH, height: HEIGHT },
  headroom: { marginTop: FLAP },
  // Twice the flap's height, so that its centre is the hinge.
  flap: { position: "absolute", top: -FLAP },
  sheet: {
    position: "absolute",
    top: space.sm,
    left: space.lg,
    right: space.lg,
    height: HEIGHT - space.lg,
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.md,
    borderRadius: space.xs,
    backgroundColor: colors.text.main,
  },
  line: { width: 72, height: 2, borderRadius: 1, backgroundColor: colors.text.secondary },
  short: { width: 44 },
  seal: { position: "absolute", top: FLAP - space.xs, left: MIDDLE },
});
