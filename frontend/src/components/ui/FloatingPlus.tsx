import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors, radius, shadows, size, space } from "@/theme/tokens";

import { Icon } from "./Icon";
import { useCoveredFoot } from "./layout";
import { Press } from "./Press";

type Props = { label: string; onPress: () => void };

/** Goes in a `Screen`'s `floating` slot. */
export const FloatingPlus = memo(function FloatingPlus({ label, onPress }: Props): ReactElement {
  const bottom = useCoveredFoot() + space.lg;
  return (
    <Press aria-label={label} onPress={onPress} style={[styles.plus, { bottom }]}>
      <Icon name="plus" size={28} color={colors.text.onAccent} />
    </Press>
  );
});

const styles = StyleSheet.create({
  plus: {
    position: "absolute",
    right: space.gutter,
    width: size.plus,
    height: size.plus,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent.fill,
    boxShadow: shadows.floating,
  },
});
