import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { PinKind } from "@/store/view/map";
import { radius } from "@/theme/tokens";

import { lookOf, PIN_SIZE } from "./pinLooks";

type Props = { kind: PinKind; size?: number };

/** Decorative: the kind's name belongs in the text beside it. */
export function PinDisc({ kind, size = PIN_SIZE.disc }: Props): ReactElement {
  const { icon, fill, ink } = lookOf(kind);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size * 0.6} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, justifyContent: "center", alignItems: "center" },
});
