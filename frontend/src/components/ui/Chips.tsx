import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, size, space } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";
import { Txt } from "./Txt";

type Props<T> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; icon?: IconName }[];
  value: T | null;
  onChange: (value: T) => void;
  /** Shares out the row's width, like a segmented control. */
  stretch?: boolean;
};

export function Chips<T>({ label, options, value, onChange, stretch }: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? "main" : "secondary";
        return (
          <Press
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, stretch && styles.stretched, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={colors.text[tone]} />}
            <Txt variant="label" tone={tone} style={styles.label}>
              {option.label}
            </Txt>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    minHeight: size.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.raised,
  },
  stretched: { flexGrow: 1, minWidth: "30%" },
  chosen: { borderColor: colors.accent.icon, backgroundColor: colors.accent.wash },
  label: { flexShrink: 1 },
});
