import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, space } from "@/theme/tokens";

import { Button } from "./Button";
import { Entrance } from "./Entrance";
import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
};

const DISC = 84;

export function EmptyState({ icon, title, message, action, children }: Props): ReactElement {
  return (
    <Entrance style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color={colors.accent.icon} />
      </View>
      <Txt variant="cardTitle" heading={2} centered>
        {title}
      </Txt>
      {message ? (
        <Txt tone="secondary" centered>
          {message}
        </Txt>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xxl,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line.hairline,
    backgroundColor: colors.surface.card,
  },
  action: { marginTop: space.lg, minWidth: 200 },
});
