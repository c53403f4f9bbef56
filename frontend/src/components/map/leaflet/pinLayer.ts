import { divIcon, marker, type Map as LeafletMap, type Marker, type Point } from "leaflet";
import { shallowEqual } from "react-redux";
import Supercluster from "supercluster";

import { CLUSTER_RADIUS } from "@date-record/core/map/camera";
import { MAX_ZOOM } from "@date-record/core/map/coverage";
import { longitudeNear } from "@date-record/core/map/projection";
import { TILE_POINTS } from "@date-record/core/tiles";

import type { Pin } from "@/store/view/map";

import { captionOf, PIN_SIZE, spokenCluster, spokenPin } from "../pinLooks";
import { clusterElement, pinElement } from "./pinElements";

export interface PinLayer {
  setPins(pins: readonly Pin[]): void;
  /** Brings the markers in line with what is in view. */
  draw(): void;
}

type Feature = ReturnType<Supercluster<Pin>["getClusters"]>[number];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The share of the view by which pins are drawn past its edges. */
const OVERSCAN = 0.1;
/** A guess that spares measuring each name. */
const LETTER_WIDTH = 6.5;

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** Hides each name that would lie on another pin or name, until its pin is hovered or focused. */
function thinNames(drawn: { element: HTMLElement; at: Point; caption: string }[]): void {
  const { cluster, nameWidth, nameHeight } = PIN_SIZE;
  const taken: Box[] = drawn.map(({ at }) => ({ ...at, width: cluster, height: cluster }));
  for (const { element, at, caption } of drawn) {
    if (!caption) continue;
    const width = Math.min(nameWidth, caption.length * LETTER_WIDTH + nameHeight);
    const box = { x: at.x, y: at.y + (cluster + nameHeight) / 2, width, height: nameHeight };
    const isCrowded = taken.some((other) => overlap(box, other));
    element.classList.toggle("crowded", isCrowded);
    if (!isCrowded) taken.push(box);
  }
}

export function createPinLayer(map: LeafletMap, onPress: (ids: string[]) => void): PinLayer {
  const options = { radius: CLUSTER_RADIUS, extent: TILE_POINTS, maxZoom: MAX_ZOOM };
  let index = new Supercluster<Pin>(options).load([]);
  let indexed: readonly Pin[] = [];
  let markers = new Map<string, Marker>();

  function addMarker({ properties }: Feature, position: [number, number]): Marker {
    const isCluster = "cluster" in properties;
    const html = isCluster ? clusterElement(properties.point_count) : pinElement(properties);
    const press = (): void => {
      const leaves = isCluster
        ? index.getLeaves(properties.cluster_id, Infinity)
        : [{ properties }];
      onPress(leaves.map((leaf) => leaf.properties.id));
    };
    const icon = divIcon({ html, className: "pin", iconSize: undefined });
    const added = marker(position, { icon, riseOnHover: true, autoPanOnFocus: false }).addTo(map);
    added.on("click", press).on("keydown", ({ originalEvent }) => {
      if (originalEvent.key !== "Enter" && originalEvent.key !== " ") return;
      originalEvent.preventDefault();
      // A cluster's marker goes as the map zooms in, and would take the focus with it.
      if (isCluster) map.getContainer().focus();
      press();
    });
    const spoken = isCluster ? spokenCluster(properties.point_count) : spokenPin(properties);
    added.getElement()!.setAttribute("aria-label", spoken);
    return added;
  }

  function draw(): void {
    const view = map.getBounds().pad(OVERSCAN);
    const features = index.getClusters(
      [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      Math.floor(map.getZoom()),
    );
    const stale = markers;
    markers = new Map();
    const drawn = features.map((feature) => {
      const { properties, geometry } = feature;
      const [meridian, lat] = geometry.coordinates as [number, number];
      // The world repeats sideways, and a pin belongs on the copy in view.
      const lon = longitudeNear(meridian, map.getCenter().lng);
      const isCluster = "cluster" in properties;
      const key = `${isCluster ? properties.cluster_id : properties.id} ${lon}`;
      const shown = stale.get(key) ?? addMarker(feature, [lat, lon]);
      stale.delete(key);
      markers.set(key, shown);
      const caption = isCluster ? "" : captionOf(properties);
      return { element: shown.getElement()!, at: map.latLngToLayerPoint([lat, lon]), caption };
    });
    stale.forEach((gone) => gone.remove());
    thinNames(drawn);
  }

  function setPins(pins: readonly Pin[]): void {
    // A web view gets a fresh copy with every change of props.
    if (pins.length === indexed.length && pins.every((pin, at) => shallowEqual(pin, indexed[at]))) {
      return;
    }
    indexed = pins;
    index = new Supercluster<Pin>(options).load(
      pins.map((pin) => ({
        type: "Feature",
        properties: pin,
        geometry: { type: "Point", coordinates: [pin.lon, pin.lat] },
      })),
    );
    // A cluster's id means something else in the new index.
    markers.forEach((gone) => gone.remove());
    markers.clear();
  }

  return { setPins, draw };
}
