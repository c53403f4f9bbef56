import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import { colors, radius, space } from "@/theme/tokens";

type Props = {
  index: number;
  isFocused: boolean;
  title?: string;
  spokenTitle?: string;
  icon: BottomTabNavigationOptions["tabBarIcon"];
  badge?: number | string;
  onOpen: (index: number) => void;
};

/** The bar's height is fixed, as the system's are, so its labels grow only so far. */
const LABEL_SCALE_LIMIT = 1.25;

export const TabButton = memo(function TabButton(props: Props): ReactElement {
  const { index, isFocused, title, spokenTitle, icon, badge, onOpen } = props;
  const tone = isFocused ? "main" : "faint";
  return (
    <Press
      role="tab"
      aria-selected={isFocused}
      aria-label={spokenTitle ?? title}
      onPress={() => onOpen(index)}
      style={styles.tab}
    >
      {icon?.({ focused: isFocused, color: colors.text[tone], size: 24 })}
      <Txt
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
        style={styles.label}
      >
        {title}
      </Txt>
      {badge ? (
        <View style={styles.badge}>
          <Txt variant="caption" tone="onAccent" allowFontScaling={false} style={styles.label}>
            {badge}
          </Txt>
        </View>
      ) : null}
    </Press>
  );
});

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.field,
  },
  label: { fontSize: 11 },
  badge: {
    position: "absolute",
    top: 2,
    left: "54%",
    minWidth: 16,
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent.fill,
  },
});
