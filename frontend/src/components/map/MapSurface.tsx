import { memo, type ReactElement } from "react";

import { mapColors } from "@/theme/tokens";

import LeafletMap from "./leaflet/LeafletMap";
import type { SurfaceProps } from "./surface";

const WEB_VIEW = {
  style: { backgroundColor: mapColors.land },
  // Inside a form, a drag on the map must move the map.
  nestedScrollEnabled: true,
};

/** Android and the browser. Memoised, as each render sends every pin to Android's web view again. */
export const MapSurface = memo(function MapSurface(props: SurfaceProps): ReactElement {
  return <LeafletMap {...props} dom={WEB_VIEW} />;
});
