import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { NAMELESS_WORLD_LAYER, WORLD_LAYER } from "@date-record/core/tiles";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";

import { readManifest } from "../tiles/folders";
import { buildWorldIfMissing, cityLabels, largestCitiesFirst } from "../tiles/world";
import { contentsOf, scratchFolders } from "./support/files";
import { colorAt, foldersIn, letteringIn, type Spot } from "./support/tiles";

const folders = foldersIn(scratchFolders()());
const world = join(folders.output, "world");
let wasSeenUnfinished = false;

beforeAll(() =>
  buildWorldIfMissing(folders, () => {
    wasSeenUnfinished ||= existsSync(folders.output);
  }),
);

test("the whole globe appears at once, as 512 px tiles, with an empty list of regions", async () => {
  const files = Object.keys(contentsOf(world));
  expect(files.filter((file) => /^[0-5]\//.test(file))).toHaveLength(1365);
  expect(await sharp(join(world, "5/31/31.png")).metadata()).toMatchObject({
    format: "png",
    width: 512,
    height: 512,
  });
  expect(existsSync(join(folders.output, "regions.json"))).toBe(true);
  expect(await readManifest(folders.output)).toEqual({ regions: [] });
  expect(wasSeenUnfinished).toBe(false);
  expect(readdirSync(folders.work)).toEqual([]);
});

test.each<[string, Spot, string]>([
  ["the Sahara", [23, 5], "land"],
  ["central Australia", [-25, 130], "land"],
  ["Chukotka, past the antimeridian", [67, -177], "land"],
  ["Antarctica", [-84, 90], "land"],
  ["the Atlantic", [30, -40], "water"],
  ["the sea at Chukotka's latitude", [67, 0], "water"],
  ["the Caspian", [42, 51], "water"],
])("%s is drawn as it is", async (_name, spot, color) => {
  for (const z of [0, 3, 5])
    expect(await colorAt(folders.output, spot, z, WORLD_LAYER)).toBe(color);
  expect(await colorAt(folders.output, spot, 5, NAMELESS_WORLD_LAYER)).toBe(color);
});

test("large cities are named, except in the copy that is enlarged", async () => {
  const names = cityLabels(await largestCitiesFirst(), 5).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(["Porto", "London", "Tokyo", "São Paulo"]));
  expect(await letteringIn(join(world, "5/16/10.png"))).toBeGreaterThan(1000);
  expect(await letteringIn(join(world, "nameless/5/16/10.png"))).toBe(0);
});

test("a world that is there is not drawn again", async () => {
  const { mtimeMs } = statSync(join(world, "0/0/0.png"));
  await buildWorldIfMissing(folders, () => expect.unreachable());
  expect(statSync(join(world, "0/0/0.png")).mtimeMs).toBe(mtimeMs);
});
