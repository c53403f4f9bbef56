import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, radius, size } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  /** On a dark disc, to stand out over a photo or in a header. */
  disc?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function IconButton({ icon, label, color, disc, style, ...rest }: Props): ReactElement {
  return (
    <Press {...rest} aria-label={label} style={[styles.button, disc && styles.disc, style]}>
      <Icon name={icon} size={22} color={rest.disabled ? colors.line.outline : color} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disc: { backgroundColor: colors.surface.card, borderWidth: 1, borderColor: colors.line.hairline },
});
