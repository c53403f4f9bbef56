import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import { colors, size, space } from "@/theme/tokens";

import { TabButton } from "./TabButton";

type Props = Omit<BottomTabBarProps, "insets">;

export function TabBar({ state, descriptors, navigation }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const open = useSteadyCallback((index: number) => {
    const { key, name } = state.routes[index]!;
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(name);
  });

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
          return (
            <TabButton
              key={route.key}
              index={index}
              isFocused={index === state.index}
              title={title}
              spokenTitle={tabBarAccessibilityLabel}
              icon={tabBarIcon}
              badge={tabBarBadge}
              onOpen={open}
            />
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
});
