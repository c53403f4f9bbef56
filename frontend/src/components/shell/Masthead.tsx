import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DottedRoute } from "@/components/ui/DottedRoute";
import { Entrance } from "@/components/ui/Entrance";
import { Txt } from "@/components/ui/Txt";
import { space } from "@/theme/tokens";

type Props = { title: string; message: string; from: ReactNode; to: ReactNode };

/** Heads the screens before the journal: two marks joined by a dotted walk, over a greeting. */
export function Masthead({ title, message, from, to }: Props): ReactElement {
  return (
    <Entrance style={styles.masthead}>
      <View style={styles.marks}>
        {from}
        <DottedRoute width={104} />
        {to}
      </View>
      <Txt variant="title" heading={1} centered>
        {title}
      </Txt>
      <Txt tone="secondary" centered>
        {message}
      </Txt>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: space.sm, paddingTop: space.xxl, paddingBottom: space.sm },
  marks: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    marginBottom: space.sm,
  },
});
