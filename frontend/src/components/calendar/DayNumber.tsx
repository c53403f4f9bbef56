import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { colors, radius, typeScale } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

type Props = { day: number; isToday: boolean; isSelected: boolean };

const DISC = 34;
const RING = 1;

export const DayNumber = memo(function DayNumber(props: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={1.4}
      style={[styles.disc, props.isToday && styles.today, props.isSelected && styles.selected]}
    >
      {formatCount(props.day)}
    </Text>
  );
});

const styles = StyleSheet.create({
  disc: {
    ...typeScale.body,
    minWidth: DISC,
    paddingVertical: (DISC - typeScale.body.lineHeight) / 2 - RING,
    textAlign: "center",
    color: colors.text.main,
    borderRadius: radius.pill,
    borderWidth: RING,
    borderColor: colors.clear,
    overflow: "hidden",
  },
  today: { ...typeScale.strong, color: colors.text.accent, borderColor: colors.accent.icon },
  selected: {
    ...typeScale.strong,
    color: colors.text.onAccent,
    borderColor: colors.accent.fill,
    backgroundColor: colors.accent.fill,
  },
});
