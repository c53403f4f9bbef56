import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { hideMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Entrance } from "@/components/ui/Entrance";
import { Txt } from "@/components/ui/Txt";
import { colors, radius, shadows, space } from "@/theme/tokens";

type Props = { message: { message: string; onPress?: () => void } };

export function Toast({ message }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Entrance key={message.message}>
      <Pressable
        role={message.onPress ? "button" : undefined}
        focusable={Boolean(message.onPress)}
        onPress={() => {
          hideMessage();
          message.onPress?.();
        }}
        style={[styles.toast, { marginTop: top + space.md }]}
      >
        <Txt variant="label" tone="onBright" centered>
          {message.message}
        </Txt>
      </Pressable>
    </Entrance>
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
