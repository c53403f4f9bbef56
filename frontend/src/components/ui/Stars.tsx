import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, size as sizes } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Press } from "./Press";

type Props = {
  value: number | null;
  /** Left out, the stars are read-only. */
  onChange?: (stars: number) => void;
  /** Whose rating this is, for screen readers. */
  label?: string;
  size?: number;
  color?: string;
};

const SCALE = [1, 2, 3, 4, 5];

export function Stars({
  value,
  onChange,
  label = "Rating",
  size = onChange ? 34 : 16,
  color = colors.gold,
}: Props): ReactElement {
  const star = (count: number): ReactElement => {
    const lit = count <= (value ?? 0);
    return (
      <Icon
        key={count}
        name="star"
        size={size}
        filled={lit}
        color={lit ? color : colors.line.outline}
      />
    );
  };

  if (!onChange) {
    const spoken = value ? `${value} of ${SCALE.length} stars` : "not rated yet";
    return (
      <View accessible role="img" aria-label={`${label}: ${spoken}`} style={styles.row}>
        {SCALE.map(star)}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCALE.map((count) => (
        <Press
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={count === 1 ? "1 star" : `${count} stars`}
          onPress={() => onChange(count)}
          style={styles.target}
        >
          {star(count)}
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 2 },
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
