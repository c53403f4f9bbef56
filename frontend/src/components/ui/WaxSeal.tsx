import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { iconPaths, type IconName } from "@/theme/iconPaths";
import { colors } from "@/theme/tokens";

type Props = { size?: number; /** What is pressed into the wax. */ emblem?: IconName };

const PUDDLE =
  "M24 2.5c3.5-.8 5.6 1.7 8.6 2.5 3.4.9 6.3 1.6 7.8 5 1.2 2.7 4 4.3 4.7 7.7.7 3.2-.6 5.3-.2 8.3.5 3.7-.6 6.2-3 8.7-2 2.1-2.5 5.2-5.7 7-2.9 1.6-5.5 1.2-8.4 2.7-3.3 1.7-6.2 1-9.2-.5-2.6-1.3-5.8-.8-8.2-3.5-2.1-2.3-2.2-4.9-4.2-7.3-2.3-2.8-3.5-5.6-2.7-9 .6-2.8-.2-5.6 1.7-8.6 1.7-2.6 4.2-3.4 6-5.8 2-2.7 4-4.7 7.3-5.2 2.2-.3 3.5-1.5 5.5-2z";

export const WaxSeal = memo(function WaxSeal({ size = 48, emblem = "heart" }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={PUDDLE} fill={colors.accent.fill} />
        <Circle cx={24} cy={24} r={14.5} fill={colors.accent.deep} />
        <Circle cx={24} cy={24} r={15.5} fill="none" stroke={colors.text.accent} opacity={0.45} />
        <Path
          d={iconPaths[emblem]}
          transform="translate(15 15) scale(0.75)"
          fill="none"
          stroke={colors.text.main}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
