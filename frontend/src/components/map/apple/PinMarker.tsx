import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Marker, type LatLng } from "react-native-maps";

import { Txt } from "@/components/ui/Txt";
import type { Pin } from "@/store/view/map";
import { colors, radius, size, space } from "@/theme/tokens";

import { PinDisc } from "../PinDisc";
import { captionOf, PIN_SIZE, spokenPin } from "../pinLooks";

type Props = {
  pin: Pin;
  /** The clustering wrapper knows a marker by this prop. */
  coordinate: LatLng;
  onPress: (ids: string[]) => void;
};

/** MapKit centres the whole marker, name included, and it is the disc that marks the spot. */
const DISC_ON_SPOT = { x: 0, y: PIN_SIZE.nameHeight / 2 };

/** Memoised, because a custom marker jumps when it is drawn again. */
export const PinMarker = memo(function PinMarker(props: Props): ReactElement {
  const { pin, coordinate, onPress } = props;
  return (
    <Marker
      coordinate={coordinate}
      centerOffset={DISC_ON_SPOT}
      stopPropagation
      onPress={() => onPress([pin.id])}
    >
      <View
        accessible
        role="button"
        aria-label={spokenPin(pin)}
        onAccessibilityTap={() => onPress([pin.id])}
        style={styles.pin}
      >
        <View style={styles.target}>
          <PinDisc kind={pin.kind} />
        </View>
        <View style={styles.name}>
          <Txt variant="caption" numberOfLines={1} allowFontScaling={false}>
            {captionOf(pin)}
          </Txt>
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  pin: { alignItems: "center" },
  target: { padding: (size.target - PIN_SIZE.disc) / 2 },
  name: {
    maxWidth: PIN_SIZE.nameWidth,
    height: PIN_SIZE.nameHeight,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface.bar,
  },
});
