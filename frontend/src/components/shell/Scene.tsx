import { useIsFocused } from "expo-router";
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Provider } from "react-redux";

import { useJournal } from "@/hooks/useJournal";
import { restingStore } from "@/store/restingStore";

type Props = { children: ReactNode };

/** Goes around every route, so that one that is covered takes no time from the one on top. */
export function Scene({ children }: Props): ReactElement {
  const journal = useJournal();
  const [store] = useState(() => restingStore(journal.store));
  const isCovered = !useIsFocused();

  useLayoutEffect(() => store.setResting(isCovered), [store, isCovered]);

  const content = <Provider store={store}>{children}</Provider>;
  if (Platform.OS !== "web") return content;
  return <View style={[styles.scene, isCovered && styles.covered]}>{content}</View>;
}

export const inScene = ({ children }: Props): ReactElement => <Scene>{children}</Scene>;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Out of sight and of the keyboard's reach, but it keeps its size and layout, as on a phone.
  covered: { contentVisibility: "hidden" } as ViewStyle,
});
