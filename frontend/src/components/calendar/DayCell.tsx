import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { PlainDate } from "@date-record/core/scalars";

import { Txt } from "@/components/ui/Txt";
import { feelTap } from "@/services/haptics";
import { colors, motion, radius, size } from "@/theme/tokens";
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
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <Txt
          variant={isToday || isSelected ? "strong" : "body"}
          tone={isSelected ? "onAccent" : isToday ? "accent" : "main"}
          maxFontSizeMultiplier={1.4}
        >
          {formatCount(Number(date.slice(8)))}
        </Txt>
      </View>
      <View style={styles.dots}>
        {dotColors.map((backgroundColor) => (
          <View key={backgroundColor} testID="dot" style={[styles.dot, { backgroundColor }]} />
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch", alignItems: "center", minHeight: size.target + 2, gap: 3 },
  pressed: { opacity: motion.pressedOpacity, transform: [{ scale: motion.pressedScale }] },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.accent.icon },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.fill },
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill },
});
