import type { Position } from "../geo";
import { STREET_LAYER, WORLD_LAYER } from "../tiles";
import { hasStreets, MIN_ZOOM, zoomLimitAt, type Coverage } from "./coverage";
import { metresPerPoint, project, unproject, worldSize } from "./projection";

export interface Camera extends Position {
  zoom: number;
}

/** In points. */
export interface Viewport {
  width: number;
  height: number;
}

/** Pins nearer than this on screen, in points, become one cluster. */
export const CLUSTER_RADIUS = 52;
export const ZOOM_STEP = 0.25;

/** Room at each edge for a pin's name and the map's buttons. */
const MARGIN = { x: 76, y: 72 };
const WHOLE_WORLD: Camera = { lat: 25, lon: 0, zoom: 1 };

interface Extent {
  centre: Position;
  /** As shares of the world's size. */
  width: number;
  height: number;
}

/** Leaves out the widest run of empty longitudes, wherever the 180th meridian falls. */
function extentOf(positions: readonly Position[]): Extent {
  const points = positions.map(project);
  const xs = Float64Array.from(points, ({ x }) => x).sort();
  let west = xs[0]!;
  let gap = west + 1 - xs.at(-1)!;
  for (let at = 1; at < xs.length; at++) {
    if (xs[at]! - xs[at - 1]! > gap) [west, gap] = [xs[at]!, xs[at]! - xs[at - 1]!];
  }
  const top = points.reduce((least, { y }) => Math.min(least, y), 1);
  const bottom = points.reduce((most, { y }) => Math.max(most, y), 0);
  const width = Math.max(0, 1 - gap);
  const centre = unproject({ x: west + width / 2, y: (top + bottom) / 2 });
  return { centre, width, height: bottom - top };
}

/** No zoom that the map allows there would part them. */
function isOneSpot({ centre, width, height }: Extent, coverage: Coverage): boolean {
  return Math.hypot(width, height) * worldSize(zoomLimitAt(centre, coverage)) <= CLUSTER_RADIUS;
}

function zoomToFit({ width, height }: Extent, viewport: Viewport): number {
  const room = (length: number, margin: number): number => Math.max(length - 2 * margin, margin);
  const size = Math.min(
    room(viewport.width, MARGIN.x) / width,
    room(viewport.height, MARGIN.y) / height,
  );
  const zoom = Math.log2(size / worldSize(0));
  // Tiles are sharpest at whole zooms, but across continents a whole one wastes too much room.
  const step = zoom < 3 ? ZOOM_STEP : 1;
  return Math.floor(zoom / step) * step;
}

export function withinLimits(camera: Camera, coverage: Coverage): Camera {
  const zoom = Math.max(MIN_ZOOM, Math.min(camera.zoom, zoomLimitAt(camera, coverage)));
  return { ...camera, zoom };
}

/**
 * Shows all of `positions`. One spot gets its streets, or where there are none `bareZoom`:
 * by default far enough out for coasts and borders to say where it is.
 */
export function fitCamera(
  positions: readonly Position[],
  viewport: Viewport,
  coverage: Coverage,
  bareZoom: number = WORLD_LAYER.maxZoom,
): Camera {
  if (positions.length === 0) return WHOLE_WORLD;
  const extent = extentOf(positions);
  const { centre } = extent;
  const spotZoom = hasStreets(centre, coverage.regions) ? STREET_LAYER.maxZoom : bareZoom;
  const zoom = isOneSpot(extent, coverage) ? spotZoom : zoomToFit(extent, viewport);
  return withinLimits({ ...centre, zoom }, coverage);
}

/** Where a tap on a cluster leads. Null when its pins share a spot, and have to be listed. */
export function cameraInto(
  members: readonly Position[],
  zoomNow: number,
  viewport: Viewport,
  coverage: Coverage,
): Camera | null {
  const extent = extentOf(members);
  const zoom = Math.max(zoomToFit(extent, viewport), Math.floor(zoomNow) + 1);
  const closer = withinLimits({ ...extent.centre, zoom }, coverage);
  return isOneSpot(extent, coverage) || closer.zoom < zoomNow + ZOOM_STEP / 2 ? null : closer;
}

/** The longest round distance that fits in `maxWidth` points at the camera's centre. */
export function scaleBar(camera: Camera, maxWidth: number): { metres: number; width: number } {
  const perPoint = metresPerPoint(camera.lat, camera.zoom);
  const most = perPoint * maxWidth;
  const unit = 10 ** Math.floor(Math.log10(most));
  const metres = unit * ([5, 2].find((times) => unit * times <= most) ?? 1);
  return { metres, width: metres / perPoint };
}
