import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { colors, radius } from "@/theme/tokens";
import { feltPenLoop } from "@/utils/penStrokes";

/** Lies over its parent and traces its edge twice. */
export function FeltPenOutline(): ReactElement {
  const [{ width, height }, setBox] = useState({ width: 0, height: 0 });
  const [firm, light] = useMemo(
    () => [0.6, 3.4].map((phase) => feltPenLoop(width, height, radius.card, phase)),
    [width, height],
  );

  return (
    <View aria-hidden style={styles.cover} onLayout={(event) => setBox(event.nativeEvent.layout)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <G fill="none" stroke={colors.accent.icon} strokeLinejoin="round">
            <Path d={firm} strokeWidth={2.2} />
            <Path d={light} strokeWidth={1.4} opacity={0.55} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", top: -2, right: -2, bottom: -2, left: -2, pointerEvents: "none" },
});
