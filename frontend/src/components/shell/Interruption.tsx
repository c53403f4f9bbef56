import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Glow } from "@/components/ui/Glow";
import { space } from "@/theme/tokens";

type Props = ComponentProps<typeof EmptyState>;

/** Stands in for the whole app, so it relies on neither the navigator nor the store. */
export function Interruption(props: Props): ReactElement {
  return (
    <View role="main" style={styles.fill}>
      <Glow />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: 2 * space.xxl },
});
