import { colors, fonts, mapColors, shadows, size } from "@/theme/tokens";

import { PIN_SIZE } from "../pinLooks";

// Android's web view doesn't have the app's fonts, and uses the system's.
export const STYLES = `
.place-map.leaflet-container {
  position: absolute; inset: 0; background: ${mapColors.water}; outline-offset: -2px;
  /* Keeps Leaflet's high z-indexes from rising over the map's own buttons. */
  z-index: 0;
  font: 12px/16px ${fonts.semibold}, system-ui, sans-serif;
}
/* Leaflet's own blending draws a bright seam where tiles overlap by part of a pixel. */
.place-map.leaflet-container img.leaflet-tile { mix-blend-mode: normal; }
.place-map .pin {
  width: ${size.target}px; height: ${size.target}px; border-radius: 50%;
  margin: ${-size.target / 2}px 0 0 ${-size.target / 2}px;
  display: flex; align-items: center; justify-content: center;
}
.place-map .disc {
  box-sizing: border-box; min-width: ${PIN_SIZE.disc}px; height: ${PIN_SIZE.disc}px; flex: none;
  display: flex; align-items: center; justify-content: center;
  border: 2px solid ${colors.screen.bottom}; border-radius: 999px; box-shadow: ${shadows.floating};
}
.place-map .pin:active .disc { opacity: 0.82; scale: 0.92; }
.place-map .count {
  min-width: ${PIN_SIZE.cluster}px; height: ${PIN_SIZE.cluster}px; padding: 0 8px;
  border-color: ${colors.accent.icon}; background: ${colors.surface.raised}; color: ${colors.text.main};
  font: 16px ${fonts.serifBold}, serif; white-space: nowrap;
}
.place-map .name {
  position: absolute; top: ${size.target - 3}px; left: 50%; translate: -50%;
  box-sizing: border-box; max-width: ${PIN_SIZE.nameWidth}px; padding: 2px 8px; border-radius: 999px;
  overflow: hidden; text-overflow: ellipsis; white-space: nowrap; unicode-bidi: plaintext;
  background: ${colors.surface.bar}; color: ${colors.text.main};
}
.place-map .crowded:not(:hover, :focus-visible) .name { display: none; }
`;
