import {
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet } from "react-native";
import ClusteredMapView from "react-native-map-clustering";
import { UrlTile, type default as MapView, type Region } from "react-native-maps";

import { CLUSTER_RADIUS } from "@date-record/core/map/camera";
import { worldLookAt, type WorldLook } from "@date-record/core/map/coverage";
import { STREET_LAYER, TILE_PIXELS } from "@date-record/core/tiles";

import type { Pin } from "@/store/view/map";
import { motion } from "@/theme/tokens";

import { BARE_ZOOM_LIMIT, readCoverage, urlTemplateOf } from "./apple/bundledTiles";
import { ClusterMarker, type Cluster } from "./apple/ClusterMarker";
import { PinMarker } from "./apple/PinMarker";
import { cameraOf, regionOf } from "./apple/region";
import type { Aim, SurfaceProps } from "./surface";

type Leaf = { properties: { pin: Pin } };

const renderCluster = (cluster: Cluster): ReactElement => (
  <ClusterMarker key={`cluster ${cluster.id}`} cluster={cluster} />
);

/** A changed overlay is put back on top, so both are made anew, in order, when one changes. */
function overlays({ layer, opacity }: WorldLook, hasRegions: boolean): ReactElement[] {
  const look = `${layer.path} ${opacity}`;
  const world = (
    <UrlTile
      key={`world ${look}`}
      urlTemplate={urlTemplateOf(layer)}
      tileSize={TILE_PIXELS}
      maximumNativeZ={layer.maxZoom}
      maximumZ={BARE_ZOOM_LIMIT + 1}
      opacity={opacity}
      shouldReplaceMapContent
    />
  );
  const streets = (
    <UrlTile
      key={`streets ${look}`}
      urlTemplate={urlTemplateOf(STREET_LAYER)}
      tileSize={TILE_PIXELS}
      minimumZ={STREET_LAYER.minZoom}
      maximumNativeZ={STREET_LAYER.maxZoom}
    />
  );
  return hasRegions ? [world, streets] : [world];
}

/** Apple's map view, with the bundled tiles in place of its own. */
export const MapSurface = memo(function MapSurface(props: SurfaceProps): ReactElement | null {
  const { label, pins, viewport, aim, isAnimated, onCoverage, onRest, onPinsPress } = props;
  const map = useRef<MapView>(null);
  const isTouched = useRef(false);
  const [coverage] = useState(readCoverage);
  const [restLook, setRestLook] = useState<WorldLook | null>(null);
  const look = restLook ?? worldLookAt(aim?.zoom ?? 0);

  useEffect(() => onCoverage(coverage), [onCoverage, coverage]);

  const moveTo = useEffectEvent((to: Aim) => {
    isTouched.current = false;
    map.current?.animateToRegion(regionOf(to, viewport), isAnimated ? motion.entranceMs : 0);
  });
  useEffect(() => {
    // The first aim is the initial region.
    if (aim && aim.turn > 0) moveTo(aim);
  }, [aim]);

  const markers = useMemo(
    () =>
      pins.map((pin) => {
        const coordinate = { latitude: pin.lat, longitude: pin.lon };
        return <PinMarker key={pin.id} pin={pin} coordinate={coordinate} onPress={onPinsPress} />;
      }),
    [pins, onPinsPress],
  );
  // The wrapper clusters everything again whenever its children are a new list.
  const children = useMemo(
    () => [...overlays(look, coverage.regions.length > 0), ...markers],
    [look, coverage, markers],
  );

  function rest(region: Region): void {
    const camera = cameraOf(region, viewport);
    setRestLook(worldLookAt(camera.zoom));
    onRest(camera, isTouched.current);
  }

  if (!aim) return null;
  return (
    <ClusteredMapView
      // The wrapper's types call this a ref, but it hands over the map itself.
      mapRef={(view) => (map.current = view as unknown as MapView)}
      aria-label={label}
      initialRegion={regionOf(aim, viewport)}
      onTouchStart={() => (isTouched.current = true)}
      onRegionChangeComplete={rest}
      onPress={({ nativeEvent: { coordinate } }) =>
        props.onGroundPress(coordinate.latitude, coordinate.longitude)
      }
      radius={CLUSTER_RADIUS}
      renderCluster={renderCluster}
      preserveClusterPressBehavior
      onClusterPress={(_cluster, leaves) =>
        onPinsPress((leaves as unknown as Leaf[]).map((leaf) => leaf.properties.pin.id))
      }
      spiralEnabled={false}
      animationEnabled={false}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      showsPointsOfInterests={false}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </ClusteredMapView>
  );
});
