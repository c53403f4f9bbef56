import type { ReactElement, ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, space } from "@/theme/tokens";

import { Glow } from "./Glow";
import { useCoveredFoot, useListClearance } from "./layout";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { WhileFocused } from "./WhileFocused";

type Props = ScreenHeaderProps & {
  children?: ReactNode;
  /** The browser tab's title, where it differs from `title`. */
  pageTitle?: string;
  /** Off for a screen with its own list, which then pads itself: see `useListClearance`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps["refreshControl"];
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Laid over the content, such as a `FloatingPlus`. */
  floating?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Every route's frame. Scrolling content gets the gutter and a gap between its children. */
export function Screen({
  children,
  pageTitle,
  scroll = true,
  scrollRef,
  refreshControl,
  footer,
  floating,
  contentStyle,
  ...header
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const coveredFoot = useCoveredFoot();
  const clearance = useListClearance();

  return (
    <View role="main" style={styles.fill}>
      <Glow />
      {/* Android too needs the padding: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        {Boolean(header.title || header.back) && <ScreenHeader {...header} />}
        <WhileFocused pageTitle={pageTitle ?? header.title} />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? space.xl : clearance },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: coveredFoot + space.md }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
      {floating}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line.hairline,
  },
});
