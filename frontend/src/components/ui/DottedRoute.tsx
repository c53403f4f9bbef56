import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme/tokens";

type Props = { width?: number; height?: number; color?: string };

/** A winding walk from the middle of the left edge to the middle of the right. */
export function DottedRoute({
  width = 120,
  height = 36,
  color = colors.accent.icon,
}: Props): ReactElement {
  const at = (x: number, y: number): string => `${x * width} ${y * height}`;
  const walk = `M${at(0.03, 0.5)}C${at(0.2, -0.05)} ${at(0.36, 0.05)} ${at(0.5, 0.5)}S${at(0.8, 1.05)} ${at(0.97, 0.5)}`;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={walk}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
      </Svg>
    </View>
  );
}
