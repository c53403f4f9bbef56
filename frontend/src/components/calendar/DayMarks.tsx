import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius } from "@/theme/tokens";

type Props = { isSpecial: boolean; hasMine: boolean; hasTheirs: boolean };

const DOT = 5;

/** The dots under a day's number. */
export const DayMarks = memo(function DayMarks(props: Props): ReactElement {
  return (
    <View style={styles.dots}>
      {props.isSpecial && <View testID="dot" style={styles.special} />}
      {props.hasMine && <View testID="dot" style={styles.mine} />}
      {props.hasTheirs && <View testID="dot" style={styles.theirs} />}
    </View>
  );
});

const dot = { width: DOT, height: DOT, borderRadius: radius.pill };

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: 3 },
  special: { ...dot, backgroundColor: colors.gold },
  mine: { ...dot, backgroundColor: colors.person.me },
  theirs: { ...dot, backgroundColor: colors.person.partner },
});
