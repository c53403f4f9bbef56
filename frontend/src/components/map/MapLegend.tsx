import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CATEGORIES } from "@date-record/core/records/fields";

import { Txt } from "@/components/ui/Txt";
import type { Pin, PinKind } from "@/store/view/map";
import { space } from "@/theme/tokens";

import { PinDisc } from "./PinDisc";
import { lookOf } from "./pinLooks";

type Props = { pins: readonly Pin[] };

const KINDS: PinKind[] = [...CATEGORIES, "noteForMe", "myNote"];

/** Names the kinds of pin that are on the map. */
export const MapLegend = memo(function MapLegend({ pins }: Props): ReactElement {
  const present = new Set(pins.map(({ kind }) => kind));
  return (
    <View role="list" aria-label="Legend" style={styles.legend}>
      {KINDS.filter((kind) => present.has(kind)).map((kind) => (
        <View key={kind} role="listitem" style={styles.item}>
          <PinDisc kind={kind} size={18} />
          <Txt variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
            {lookOf(kind).label}
          </Txt>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
  },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
});
