import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Txt } from "@/components/ui/Txt";
import type { AlbumRow } from "@/store/view/album";
import { space } from "@/theme/tokens";
import { formatCount, formatMonth } from "@/utils/format";

import { MemoryTile } from "./MemoryTile";

type Props = { row: AlbumRow };

export function AlbumRowView({ row }: Props): ReactElement {
  if (row.kind === "month") {
    return (
      <View style={styles.month}>
        <Txt variant="eyebrow" heading={2}>
          {formatMonth(row.key)}
        </Txt>
        <Txt aria-hidden variant="eyebrow" tone="faint">
          {formatCount(row.count)}
        </Txt>
      </View>
    );
  }
  // No keys, so that the list can reuse these tiles for other memories.
  const [left, right] = row.memories;
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{left && <MemoryTile memory={left} />}</View>
      <View style={styles.half}>{right && <MemoryTile memory={right} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  pair: { flexDirection: "row", gap: space.md, paddingBottom: space.lg },
  half: { flex: 1 },
});
