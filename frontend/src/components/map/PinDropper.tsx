import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Position } from "@date-record/core/geo";
import { STREET_LAYER } from "@date-record/core/tiles";

import type { PinKind } from "@/store/view/map";
import { colors, radius } from "@/theme/tokens";

import { PinDisc } from "./PinDisc";
import { PIN_SIZE } from "./pinLooks";
import { PlaceMap } from "./PlaceMap";

type Props = {
  kind: PinKind;
  /** A new list moves the map, and so the pin. */
  start: readonly Position[];
  /** The start is the place itself or near it, so the map opens close in. */
  isStartClose: boolean;
  onDrop: (position: Position) => void;
};

const STEM = 14;

/** A pin that stays at the centre while the map moves under it. */
export function PinDropper({ kind, start, isStartClose, onDrop }: Props): ReactElement {
  return (
    <PlaceMap
      label="Map. Move it to put the pin on the place."
      focus={start}
      bareZoom={isStartClose ? STREET_LAYER.maxZoom : undefined}
      centresOnTap
      onPan={onDrop}
      style={styles.map}
    >
      <View style={styles.overlay}>
        <View style={styles.pin}>
          <PinDisc kind={kind} />
          <View style={styles.stem} />
        </View>
      </View>
    </PlaceMap>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 260,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.line.outline,
  },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: "center", pointerEvents: "none" },
  // Its own height again below it puts the stem's tip at the centre.
  pin: { alignItems: "center", marginBottom: PIN_SIZE.disc + STEM },
  stem: { width: 2, height: STEM, backgroundColor: colors.text.main },
});
