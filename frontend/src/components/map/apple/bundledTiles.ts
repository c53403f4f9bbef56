import { File, Paths } from "expo-file-system";

import type { Coverage } from "@date-record/core/map/coverage";
import {
  IOS_TILES_FOLDER,
  MANIFEST_FILE,
  WORLD_LAYER,
  type TileLayer,
  type TileManifest,
} from "@date-record/core/tiles";

/** An overlay enlarges by cutting up a tile, and eight levels on, each piece is two pixels wide. */
export const BARE_ZOOM_LIMIT = WORLD_LAYER.maxZoom + 8;

/** Joined by hand, because a path helper would escape the template's braces. */
export const urlTemplateOf = ({ path }: TileLayer): string =>
  `${Paths.bundle.uri.replace(/\/$/, "")}/${IOS_TILES_FOLDER}/${path}`;

export function readCoverage(): Coverage {
  const file = new File(Paths.bundle, IOS_TILES_FOLDER, MANIFEST_FILE);
  const regions = file.exists ? (JSON.parse(file.textSync()) as TileManifest).regions : [];
  return { regions, bareZoomLimit: BARE_ZOOM_LIMIT };
}
