import { memo, type ReactElement } from "react";
import { View, type ColorValue } from "react-native";
import Svg, { Path } from "react-native-svg";

import { iconPaths, type IconName } from "@/theme/iconPaths";
import { colors } from "@/theme/tokens";

export type { IconName };

type Props = { name: IconName; size?: number; color?: ColorValue; filled?: boolean };

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = colors.text.main,
  filled,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={filled ? color : "none"}
        />
      </Svg>
    </View>
  );
});
