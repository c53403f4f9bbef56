import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { scaleBar, type Camera } from "@date-record/core/map/camera";

import { Txt } from "@/components/ui/Txt";
import { colors, radius, space } from "@/theme/tokens";
import { formatDistance } from "@/utils/format";

type Props = { camera: Camera; lacksStreets: boolean };

const LONGEST_BAR = 96;

export function MapFootnote({ camera, lacksStreets }: Props): ReactElement {
  const { metres, width } = scaleBar(camera, LONGEST_BAR);
  const distance = formatDistance(metres);
  return (
    <View style={styles.footnote}>
      <View style={styles.plate}>
        <View accessible role="img" aria-label={`Scale: ${distance}`} style={styles.scale}>
          <View style={[styles.bar, { width }]} />
          <Txt variant="caption" maxFontSizeMultiplier={1.3}>
            {distance}
          </Txt>
        </View>
        {lacksStreets && (
          <Txt variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            No street map here
          </Txt>
        )}
      </View>
      <View style={styles.plate}>
        <Txt variant="small" tone="secondary" maxFontSizeMultiplier={1.3} style={styles.credit}>
          © OpenStreetMap contributors · Natural Earth · GeoNames
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    bottom: space.xs,
    alignItems: "flex-start",
    gap: 2,
    pointerEvents: "none",
  },
  plate: {
    flexDirection: "row",
    columnGap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.field,
    backgroundColor: colors.surface.bar,
  },
  scale: { flexDirection: "row", alignItems: "center", gap: space.sm },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text.main },
  credit: { fontSize: 10, lineHeight: 14 },
});
