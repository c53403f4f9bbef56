import { existsSync } from "node:fs";
import { cp, mkdir, rename, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { isDeepStrictEqual } from "node:util";

import type { ReportProgress } from "@date-record/backend/places/osm/features";
import { MANIFEST_FILE, STREET_LAYER, tilePath } from "@date-record/core/tiles";
import type { TileAddress, TileManifest, TileRegion } from "@date-record/core/tiles";

import { refuseIfPlainlyTooLarge, streetBounds } from "./extent";
import { layerFolder, readManifest, withDraft, type TileFolders } from "./folders";
import { boxOfBounds, holds, overlaps, project, tileRange, tilesTouching, zoomsOf } from "./grid";
import { readMapFeatures } from "./mapFeatures";
import { forgetShapes, keepShapes, loadShapes } from "./regionStore";
import { renderTiles } from "./render";
import type { Scene } from "./scene";
import { streetMap, type RegionShapes } from "./streetScene";

/** Regions that share tiles at one zoom, and so are drawn as one. */
interface Sheet {
  z: number;
  regions: TileRegion[];
  tiles: TileAddress[];
}

const shareTiles = (a: TileRegion, b: TileRegion, z: number): boolean =>
  overlaps(tileRange(boxOfBounds(a.bounds), z), tileRange(boxOfBounds(b.bounds), z));

function sheetsAt(z: number, regions: TileRegion[]): Sheet[] {
  const unused = new Set(regions);
  const sheets: Sheet[] = [];
  for (const first of unused) {
    const group = new Set([first]);
    for (const member of group) {
      unused.delete(member);
      for (const other of unused) if (shareTiles(member, other, z)) group.add(other);
    }
    const tiles = [...group].flatMap(({ bounds }) => tilesTouching(boxOfBounds(bounds), z));
    sheets.push({
      z,
      regions: regions.filter((region) => group.has(region)),
      tiles: [...new Map(tiles.map((tile) => [`${tile.x} ${tile.y}`, tile])).values()],
    });
  }
  return sheets;
}

/** Downloads are often all called "map", so a newer edition must also be of the same place. */
function isSamePlace(a: TileRegion, b: TileRegion): boolean {
  const holdsMiddle = ({ bounds }: TileRegion, { bounds: other }: TileRegion): boolean =>
    holds(
      boxOfBounds(bounds),
      project({ lat: (other.south + other.north) / 2, lon: (other.west + other.east) / 2 }),
    );
  return a.name === b.name && holdsMiddle(a, b) && holdsMiddle(b, a);
}

/** Draws an extract's streets into the tiles. If it fails, they stay as they were. */
export async function addRegion(
  file: string,
  folders: TileFolders,
  report: ReportProgress,
): Promise<TileRegion> {
  await refuseIfPlainlyTooLarge(file);
  const features = await readMapFeatures(file, report);
  const added: TileRegion = {
    name: basename(file).replace(/(\.osm)?\.pbf$/i, ""),
    bounds: streetBounds(file, features),
  };
  const shapes: RegionShapes = { ...added, features };

  const before = await readManifest(folders.output);
  const replaced = before.regions.filter((region) => isSamePlace(region, added));
  const regions = [...before.regions.filter((region) => !replaced.includes(region)), added];
  const sheets = zoomsOf(STREET_LAYER).flatMap((z) => sheetsAt(z, regions));
  const pathIn = (folder: string, tile: TileAddress): string =>
    join(folder, tilePath(STREET_LAYER, tile));
  const isStale = ({ z, regions: members, tiles }: Sheet): boolean =>
    members.some((member) => [added, ...replaced].some((other) => shareTiles(member, other, z))) ||
    tiles.some((tile) => !existsSync(pathIn(folders.output, tile)));
  const stale = sheets.filter(isStale);

  await withDraft(folders.work, async (draft) => {
    for (const { tiles } of sheets.filter((sheet) => !stale.includes(sheet))) {
      for (const tile of tiles) await cp(pathIn(folders.output, tile), pathIn(draft, tile));
    }

    const total = stale.reduce((sum, { tiles }) => sum + tiles.length, 0);
    let drawn = 0;
    const onTile = (): void => report("Drawing streets", (drawn += 1) / total);
    let map: { of: TileRegion[]; sceneAt(z: number): Scene } | undefined;
    for (const { z, regions: members, tiles } of stale) {
      if (!map || !isDeepStrictEqual(map.of, members)) {
        const all = members.map((member) =>
          member === added ? shapes : loadShapes(folders, member),
        );
        map = { of: members, sceneAt: streetMap(await Promise.all(all)) };
      }
      await renderTiles({
        scene: map.sceneAt(z),
        tiles,
        layer: STREET_LAYER,
        folder: draft,
        colours: 256,
        onTile,
      });
    }

    await keepShapes(folders.work, shapes);
    if (!isDeepStrictEqual(await readManifest(folders.output), before)) {
      throw new Error("Another run changed the tiles meanwhile. Run this one again.");
    }
    await publish(draft, folders.output, { regions });
  });

  for (const region of replaced) {
    if (!isDeepStrictEqual(region, added)) await forgetShapes(folders.work, region);
  }
  return added;
}

async function publish(draft: string, output: string, manifest: TileManifest): Promise<void> {
  const streets = layerFolder(output, STREET_LAYER);
  await writeFile(join(draft, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
  await mkdir(output, { recursive: true });
  if (existsSync(streets)) await rename(streets, join(draft, "replaced"));
  await rename(layerFolder(draft, STREET_LAYER), streets);
  await rename(join(draft, MANIFEST_FILE), join(output, MANIFEST_FILE));
}
