import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

type Props = {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render(): ReactElement }>;
};

/**
 * A navigator's screens in a browser, one over another. The router's own views redraw a dozen
 * wrappers for each screen on every move, and drop a covered screen's layout.
 */
export function BrowserScenes({ state, descriptors }: Props): ReactElement {
  return (
    <>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={index === state.index ? styles.open : styles.covered}
        >
          {descriptors[key]!.render()}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  open: { ...StyleSheet.absoluteFill },
  // Out of sight and of the keyboard's reach, but it keeps its size and layout, as on a phone.
  covered: { ...StyleSheet.absoluteFill, zIndex: -1, contentVisibility: "hidden" } as ViewStyle,
});
