import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import type { PlainDate } from "@date-record/core/scalars";

import { feelTap } from "@/services/haptics";
import { colors, motion, radius, size, typeScale } from "@/theme/tokens";
import { formatCount, formatDate } from "@/utils/format";

type Props = {
  date: PlainDate;
  isToday: boolean;
  isSelected: boolean;
  myEntries: number;
  theirEntries: number;
  specialDays: number;
  onSelect: (date: PlainDate) => void;
};

const DISC = 34;
const RING = 1;
const DOT = 5;

function spoken({ date, isToday, myEntries, theirEntries, specialDays }: Props): string {
  const counted = (count: number, one: string, many: string): string | false =>
    count > 0 && `${formatCount(count)} ${count === 1 ? one : many}`;
  const parts = [
    isToday && "Today",
    formatDate(date, "full"),
    counted(myEntries + theirEntries, "entry", "entries"),
    counted(specialDays, "special day", "special days"),
  ];
  return parts.filter(Boolean).join(", ");
}

// Not a `Press`: setting up a month's worth of springs would slow every turn of the page.
export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { date, isToday, isSelected, onSelect } = props;
  const dots = [
    props.specialDays > 0 && styles.special,
    props.myEntries > 0 && styles.mine,
    props.theirEntries > 0 && styles.theirs,
  ].filter(Boolean);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={spoken(props)}
      onPress={() => {
        feelTap();
        onSelect(date);
      }}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={1.4}
        style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}
      >
        {formatCount(Number(date.slice(8)))}
      </Text>
      {dots.length > 0 && (
        <View style={styles.dots}>
          {dots.map((fill, index) => (
            <View key={index} testID="dot" style={[styles.dot, fill]} />
          ))}
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", minHeight: size.button, gap: 2 },
  pressed: { opacity: motion.pressedOpacity, transform: [{ scale: motion.pressedScale }] },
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
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill },
  special: { backgroundColor: colors.gold },
  mine: { backgroundColor: colors.person.me },
  theirs: { backgroundColor: colors.person.partner },
});
