import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { colors, radius, space } from "@/theme/tokens";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

type Props = {
  message: string;
  kind?: "error" | "info";
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
};

export function Banner({ message, kind = "error", icon, action }: Props): ReactElement {
  const isError = kind === "error";

  // A phone's screen reader says nothing when an alert appears; a browser's does.
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View style={[styles.banner, isError && styles.error]}>
      <View role={isError ? "alert" : "status"} style={styles.row}>
        <Icon
          name={icon ?? (isError ? "warning" : "info")}
          size={20}
          color={isError ? colors.text.accent : colors.text.secondary}
        />
        <Txt variant="small" style={styles.message}>
          {message}
        </Txt>
      </View>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.card,
  },
  error: { borderColor: colors.accent.icon },
  row: { flexDirection: "row", gap: space.md },
  message: { flex: 1 },
});
