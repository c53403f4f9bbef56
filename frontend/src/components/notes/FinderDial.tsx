import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { closeness } from "@date-record/core/notes/finder";

import { useColumnWidth } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { WaxSeal } from "@/components/ui/WaxSeal";
import type { Course } from "@/hooks/useNoteFinder";
import { colors, size, space } from "@/theme/tokens";
import { distanceParts } from "@/utils/format";

import { Needle } from "./Needle";
import { Ripple } from "./Ripple";

type Props = {
  course: Course | null;
  radiusM: number;
  /** Waiting for a position, or for the server's answer. */
  isListening: boolean;
  /** Leaves room for a notice below. */
  compact: boolean;
};

const DOTS = 72;

/** The distance inside a ring that fills, and a face that warms, as the note comes nearer. */
export function FinderDial({ course, radiusM, isListening, compact }: Props): ReactElement {
  const walk = course && !course.hasArrived ? course : null;
  const width = Math.min(compact && !walk ? 232 : 330, useColumnWidth() - space.gutter);
  const centre = width / 2;
  const rim = centre - size.target / 2;
  const face = rim - space.xxl - space.xs;
  const warmth = walk ? closeness(walk.metres, radiusM) : Number(course !== null);
  const round = { cx: centre, cy: centre };
  const arc = 2 * Math.PI * face;
  const figure = walk && distanceParts(walk.metres);

  return (
    // The words below the dial say all that it shows.
    <View aria-hidden style={[styles.dial, { width, height: width }]}>
      <Svg width={width} height={width} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="warmth">
            <Stop offset={0} stopColor={colors.accent.fill} stopOpacity={0.06 + 0.5 * warmth} />
            <Stop offset={1} stopColor={colors.accent.deep} stopOpacity={0.16 * warmth} />
          </RadialGradient>
        </Defs>
        <Circle
          {...round}
          r={rim}
          fill="none"
          stroke={colors.line.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[0.1, (2 * Math.PI * rim) / DOTS - 0.1]}
        />
        <Circle {...round} r={face} fill={colors.surface.card} />
        <Circle
          {...round}
          r={face}
          fill="url(#warmth)"
          stroke={colors.surface.raised}
          strokeWidth={4}
        />
        {warmth > 0 && (
          <Circle
            {...round}
            r={face}
            fill="none"
            stroke={colors.accent.icon}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={[arc * warmth, arc]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {isListening && <Ripple size={2 * rim} />}
      {figure ? (
        <View style={styles.figure}>
          <Txt
            variant="hero"
            allowFontScaling={false}
            style={figure.amount.length > 4 && styles.long}
          >
            {figure.amount}
          </Txt>
          <Txt variant="cardTitle" tone="secondary" allowFontScaling={false}>
            {figure.unit}
          </Txt>
        </View>
      ) : (
        <WaxSeal size={face} emblem="pin" />
      )}
      {walk && <Needle bearing={walk.bearing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  figure: { flexDirection: "row", alignItems: "baseline", gap: space.xs },
  long: { fontSize: 40 },
});
