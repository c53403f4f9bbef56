import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { ICON_BOX, ICON_SIZE, pathOf, type IconProps } from "./iconProps";

export type { IconName } from "@/theme/iconPaths";

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ size = ICON_SIZE, ...look }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={ICON_BOX}>
        <Path {...pathOf(look)} />
      </Svg>
    </View>
  );
});
