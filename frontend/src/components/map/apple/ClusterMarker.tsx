import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";

import { Txt } from "@/components/ui/Txt";
import { colors, fonts, radius, size, space } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import { spokenCluster } from "../pinLooks";

/** As the clustering wrapper hands it over. */
export interface Cluster {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
  onPress(): void;
}

type Props = { cluster: Cluster };

export function ClusterMarker({ cluster: { geometry, properties, onPress } }: Props): ReactElement {
  const [longitude, latitude] = geometry.coordinates;
  return (
    <Marker coordinate={{ latitude, longitude }} stopPropagation onPress={onPress}>
      <View
        accessible
        role="button"
        aria-label={spokenCluster(properties.point_count)}
        onAccessibilityTap={onPress}
        style={styles.disc}
      >
        <Txt allowFontScaling={false} style={styles.count}>
          {formatCount(properties.point_count)}
        </Txt>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: size.target,
    height: size.target,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: colors.accent.icon,
    borderRadius: radius.pill,
    backgroundColor: colors.surface.raised,
    alignItems: "center",
    justifyContent: "center",
  },
  count: { fontFamily: fonts.serifBold },
});
