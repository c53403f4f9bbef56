import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Txt } from "@/components/ui/Txt";
import { colors, radius, shadows, space } from "@/theme/tokens";

type Props = { message: { message: string } };

export function Toast({ message }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { marginTop: top + space.md }]}>
      <Txt variant="label" tone="onBright" centered>
        {message.message}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "center",
    marginHorizontal: space.gutter,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text.main,
    boxShadow: shadows.floating,
  },
});
