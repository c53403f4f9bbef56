import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, size, space } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";
import { Txt } from "./Txt";

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is given; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({
  title,
  detail,
  icon,
  iconColor = colors.text.secondary,
  leading,
  trailing,
  onPress,
  testID,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={iconColor} /> : leading}
      <View style={styles.text}>
        <Txt variant="strong">{title}</Txt>
        {detail ? (
          <Txt variant="small" tone="secondary">
            {detail}
          </Txt>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevronRight" size={18} color={colors.text.faint} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress)
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Press testID={testID} onPress={onPress} style={styles.row}>
      {content}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
