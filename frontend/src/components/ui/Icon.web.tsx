import { memo, type CSSProperties, type ReactElement } from "react";

import { ICON_BOX, ICON_SIZE, pathOf, type IconProps } from "./iconProps";

/** The browser's own elements: react-native-svg's wrappers cost more than all else in a button. */
export const Icon = memo(function Icon({ size = ICON_SIZE, ...look }: IconProps): ReactElement {
  return (
    <svg aria-hidden width={size} height={size} viewBox={ICON_BOX} style={LIKE_A_VIEW}>
      <path {...pathOf(look)} />
    </svg>
  );
});

const LIKE_A_VIEW: CSSProperties = { position: "relative", flexShrink: 0 };
