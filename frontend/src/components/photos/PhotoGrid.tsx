import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

/** A tile is a third of the screen wide whatever the text size, so words on it grow only so far. */
export const TILE_TEXT_SCALE = 1.2;

type Props = { children: ReactNode };

/** Square cells, three to a row, each filled by one child. */
export function PhotoGrid({ children }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { width: "33.33%", aspectRatio: 1, padding: space.xs },
});
