import { map as leafletMap } from "leaflet";

import { ZOOM_STEP } from "@date-record/core/map/camera";
import { MAX_ZOOM, MIN_ZOOM } from "@date-record/core/map/coverage";
import { LATITUDE_LIMIT, longitudeNear } from "@date-record/core/map/projection";

import type { Pin } from "@/store/view/map";

import type { Aim, SurfaceProps } from "../surface";
import { createPinLayer } from "./pinLayer";
import { loadRegions, StreetLayer, WorldLayer } from "./tileLayers";

export interface MapView {
  setPins(pins: readonly Pin[]): void;
  moveTo(aim: Aim): void;
  remove(): void;
}

/** Far enough that nobody pans to the end. */
const SIDEWAYS = 360 * 100;

export function createView(element: HTMLElement, props: () => SurfaceProps): MapView {
  const { isAnimated } = props();
  const map = leafletMap(element, {
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: ZOOM_STEP,
    maxBounds: [
      [-LATITUDE_LIMIT, -SIDEWAYS],
      [LATITUDE_LIMIT, SIDEWAYS],
    ],
    maxBoundsViscosity: 1,
    zoomAnimation: isAnimated,
    fadeAnimation: isAnimated,
    inertia: isAnimated,
  });
  const pinLayer = createPinLayer(map, (ids) => props().onPinsPress(ids));
  let turn: number | null = null;
  let isZooming = false;
  let waiting: Aim | null = null;
  let isByUser = false;
  let isRemoved = false;

  function go(aim: Aim, animate: boolean): void {
    isByUser = false;
    const lon = animate ? longitudeNear(aim.lon, map.getCenter().lng) : aim.lon;
    map.setView([aim.lat, lon], aim.zoom, animate ? {} : { animate: false });
  }

  new WorldLayer({ maxZoom: MAX_ZOOM }).addTo(map);
  void loadRegions().then((regions) => {
    if (isRemoved) return;
    if (regions.length > 0) new StreetLayer(regions).addTo(map);
    props().onCoverage({ regions, bareZoomLimit: MAX_ZOOM });
  });

  for (const input of ["pointerdown", "keydown", "wheel"]) {
    element.addEventListener(input, () => (isByUser = true), { capture: true, passive: true });
  }
  map.on("zoomanim", () => (isZooming = true));
  map.on("moveend", () => {
    const next = waiting;
    [isZooming, waiting] = [false, null];
    pinLayer.draw();
    if (next) return go(next, false);
    const { lat, lng } = map.getCenter();
    props().onRest({ lat, lon: longitudeNear(lng, 0), zoom: map.getZoom() }, isByUser);
  });
  map.on("click", ({ latlng }) => props().onGroundPress(latlng.lat, longitudeNear(latlng.lng, 0)));

  // A covered screen has no size, which is no reason to drop the tiles and pins.
  const resizes = new ResizeObserver(() => {
    if (element.clientWidth > 0) map.invalidateSize();
  });
  resizes.observe(element);

  return {
    setPins(pins) {
      pinLayer.setPins(pins);
      if (turn !== null) pinLayer.draw();
    },
    moveTo(aim) {
      if (aim.turn === turn) return;
      const isFirst = turn === null;
      turn = aim.turn;
      // Leaflet ignores a move that comes while it animates a zoom.
      if (isZooming) waiting = aim;
      else go(aim, isAnimated && !isFirst);
    },
    remove() {
      isRemoved = true;
      resizes.disconnect();
      map.off("moveend");
      // A zoom's timer would fire on the removed map, and throw.
      if (isZooming) map.once("moveend", () => setTimeout(() => map.remove()));
      else map.remove();
    },
  };
}
