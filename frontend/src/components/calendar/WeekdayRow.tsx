import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { addDays } from "@date-record/core/time";

import { Txt } from "@/components/ui/Txt";
import { space } from "@/theme/tokens";
import { formatDate } from "@/utils/format";

type Props = { /** Sunday is 0. */ firstDay: number };

const A_SUNDAY = "2023-01-01";

/** Hidden from screen readers, since each day speaks its own weekday. */
export const WeekdayRow = memo(function WeekdayRow({ firstDay }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: 7 }, (_, column) => (
        <Txt
          key={column}
          variant="eyebrow"
          tone="secondary"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {formatDate(addDays(A_SUNDAY, firstDay + column), "weekday")}
        </Txt>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: space.sm },
  name: { flex: 1 },
});
