import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Press } from "@/components/ui/Press";
import { Txt } from "@/components/ui/Txt";
import { colors, radius, size, space } from "@/theme/tokens";

type Props = BottomTabBarProps;

/** The bar's height is fixed, as the system's are, so its labels grow only so far. */
const LABEL_SCALE_LIMIT = 1.25;

export function TabBar({ state, descriptors, navigation, insets }: Props): ReactElement {
  return (
    <View
      role="navigation"
      style={[styles.bar, { height: size.tabBar + insets.bottom, paddingBottom: insets.bottom }]}
    >
      {Platform.OS === "ios" && (
        <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
            descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const tone = focused ? "main" : "faint";

          function open(): void {
            const event = navigation.emit({
              type: "tabPress",
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name);
          }

          return (
            <Press
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={tabBarAccessibilityLabel ?? title}
              onPress={open}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused, color: colors.text[tone], size: 24 })}
              <Txt
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
                style={styles.label}
              >
                {title}
              </Txt>
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <Txt
                    variant="caption"
                    tone="onAccent"
                    allowFontScaling={false}
                    style={styles.label}
                  >
                    {tabBarBadge}
                  </Txt>
                </View>
              ) : null}
            </Press>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.line.hairline,
    backgroundColor: Platform.OS === "ios" ? colors.clear : colors.surface.bar,
  },
  tabs: { flex: 1, flexDirection: "row", padding: space.xs },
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
