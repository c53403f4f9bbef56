import { memo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { distanceM, type Position } from "@date-record/core/geo";
import {
  cameraInto,
  fitCamera,
  withinLimits,
  ZOOM_STEP,
  type Camera,
  type Viewport,
} from "@date-record/core/map/camera";
import { STREETS_MISSED_ZOOM, hasStreets, type Coverage } from "@date-record/core/map/coverage";
import { metresPerPoint } from "@date-record/core/map/projection";

import { IconButton } from "@/components/ui/IconButton";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";
import type { Pin } from "@/store/view/map";
import { colors, mapColors, space } from "@/theme/tokens";

import { MapFootnote } from "./MapFootnote";
import { MapSurface } from "./MapSurface";
import type { Aim } from "./surface";

type Props = {
  label: string;
  pins?: readonly Pin[];
  /** Each new list moves the map to show it. */
  focus: readonly Position[];
  /** For a single spot with no streets around it. */
  bareZoom?: number;
  /** A tap on the ground brings that point to the centre. */
  centresOnTap?: boolean;
  /** One pin, or several that share a spot. */
  onOpen?: (pins: Pin[]) => void;
  /** The user has moved the centre here. */
  onPan?: (centre: Position) => void;
  onZoom?: () => void;
  /** Laid over the map. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const NO_PINS: Pin[] = [];
/** In points. A map comes to rest on whole pixels, a little off where it was sent. */
const DRIFT = 1;

export const PlaceMap = memo(function PlaceMap(props: Props): ReactElement {
  const { label, pins = NO_PINS, focus, bareZoom, onOpen, onPan, onZoom, children } = props;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [coverage, setCoverage] = useState<Coverage | null>(null);
  const [fitted, setFitted] = useState<readonly Position[] | null>(null);
  const [aim, setAim] = useState<Aim | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const isAnimated = !useReducedMotion();

  function moveTo(to: Camera): void {
    setAim((last) => ({ ...to, turn: last ? last.turn + 1 : 0 }));
    setCamera(to);
  }

  if (viewport && coverage && fitted !== focus) {
    setFitted(focus);
    moveTo(fitCamera(focus, viewport, coverage, bareZoom));
  }

  function zoomBy(levels: number): void {
    if (!camera || !coverage) return;
    moveTo(withinLimits({ ...camera, zoom: Math.round(camera.zoom + levels) }, coverage));
    onZoom?.();
  }

  const rest = useSteadyCallback((now: Camera, isByUser: boolean) => {
    if (!camera || !coverage) return;
    const { lat, lon, zoom } = now;
    const hasPanned = distanceM(camera, now) > DRIFT * metresPerPoint(lat, zoom);
    if (isByUser && hasPanned) onPan?.({ lat, lon });
    if (isByUser && Math.abs(zoom - camera.zoom) > ZOOM_STEP) onZoom?.();
    const allowed = withinLimits(now, coverage);
    if (zoom > allowed.zoom + ZOOM_STEP) moveTo(allowed);
    else setCamera(now);
  });

  const pressPins = useSteadyCallback((ids: string[]) => {
    const wanted = new Set(ids);
    const pressed = pins.filter(({ id }) => wanted.has(id));
    if (pressed.length === 0 || !camera || !viewport || !coverage) return;
    const closer = cameraInto(pressed, camera.zoom, viewport, coverage);
    if (!closer) return onOpen?.(pressed);
    moveTo(closer);
    onZoom?.();
  });

  const pressGround = useSteadyCallback((lat: number, lon: number) => {
    if (!props.centresOnTap || !camera) return;
    moveTo({ ...camera, lat, lon });
    onPan?.({ lat, lon });
  });

  return (
    <View
      testID="map-frame"
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        // A browser gives a covered screen no size.
        if (width === 0 || (width === viewport?.width && height === viewport.height)) return;
        setViewport({ width, height });
      }}
      style={[styles.frame, props.style]}
    >
      {viewport && (
        <MapSurface
          label={label}
          pins={pins}
          viewport={viewport}
          aim={aim}
          isAnimated={isAnimated}
          onCoverage={setCoverage}
          onRest={rest}
          onPinsPress={pressPins}
          onGroundPress={pressGround}
        />
      )}
      {children}
      <View style={styles.buttons}>
        <IconButton
          disc
          icon="plus"
          label="Zoom in"
          onPress={() => zoomBy(1)}
          style={styles.button}
        />
        <IconButton
          disc
          icon="minus"
          label="Zoom out"
          onPress={() => zoomBy(-1)}
          style={styles.button}
        />
      </View>
      {camera && coverage && (
        <MapFootnote
          camera={camera}
          lacksStreets={camera.zoom >= STREETS_MISSED_ZOOM && !hasStreets(camera, coverage.regions)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: mapColors.land },
  button: { backgroundColor: colors.surface.bar },
  buttons: { position: "absolute", top: space.sm, right: space.sm, gap: space.xs },
});
