import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import { WaxSeal } from "@/components/ui/WaxSeal";
import { colors, radius, shadows, space } from "@/theme/tokens";
import { formatDistance } from "@/utils/format";

type Props = { placeName: string; metres: number | null; onPress: () => void };

const FLAP = 56;
const SEAL = 48;

/** A locked note: the place's name and how far it is, which is all that its recipient knows. */
export function SealedEnvelope({ placeName, metres, onPress }: Props): ReactElement {
  const distance = metres === null ? "Tap to find it" : `${formatDistance(metres)} from you`;
  return (
    <Press
      aria-label={`Sealed note, ${placeName}, ${distance}`}
      onPress={onPress}
      style={styles.envelope}
    >
      <View aria-hidden style={styles.flap}>
        <Svg width="100%" height={FLAP} viewBox={`0 0 350 ${FLAP}`} preserveAspectRatio="none">
          <Path
            d={`M-2 -2V4L175 ${FLAP - 1}L352 4V-2z`}
            fill={colors.accent.wash}
            stroke={colors.line.emphasis}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <WaxSeal size={SEAL} emblem="pin" />
      <Txt variant="cardTitle" centered>
        {placeName}
      </Txt>
      <Txt variant="label" tone={metres === null ? "secondary" : "gold"} centered>
        {distance}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  envelope: {
    alignItems: "center",
    gap: space.xs,
    paddingTop: FLAP - SEAL / 2 - space.xs,
    paddingBottom: space.xl,
    paddingHorizontal: space.xl,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.line.emphasis,
    backgroundColor: colors.surface.raised,
    boxShadow: shadows.card,
    overflow: "hidden",
  },
  flap: { position: "absolute", top: 0, left: 0, right: 0 },
});
