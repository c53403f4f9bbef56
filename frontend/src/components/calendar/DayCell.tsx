import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import type { PlainDate } from "@date-record/core/scalars";

import { feelTap } from "@/services/haptics";
import { colors, motion, radius, size, typeScale } from "@/theme/tokens";
import { formatCount, formatDate } from "@/utils/format";

export interface DayMarks {
  date: PlainDate;
  isToday: boolean;
  isSelected: boolean;
  entryCount: number;
  specialCount: number;
  dotColors: string[];
  onSelect: (date: PlainDate) => void;
}

type Props = { marking?: DayMarks };

const DISC = 34;
const RING = 1;
const DOT = 5;

function spoken({ date, isToday, entryCount, specialCount }: DayMarks): string {
  const counted = (count: number, one: string, many: string): string | false =>
    count > 0 && `${formatCount(count)} ${count === 1 ? one : many}`;
  const parts = [
    isToday && "Today",
    formatDate(date, "full"),
    counted(entryCount, "entry", "entries"),
    counted(specialCount, "special day", "special days"),
  ];
  return parts.filter(Boolean).join(", ");
}

// Not a `Press`: setting up a month's worth of springs would slow every turn of the page.
export function DayCell({ marking }: Props): ReactElement | null {
  if (!marking) return null;
  const { date, isToday, isSelected, dotColors, onSelect } = marking;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={spoken(marking)}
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
      {dotColors.length > 0 && (
        <View style={styles.dots}>
          {dotColors.map((backgroundColor) => (
            <View key={backgroundColor} testID="dot" style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", alignItems: "center", minHeight: size.button, gap: 2 },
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
});
