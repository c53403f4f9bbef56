import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { cafeNode, writeExtract, type ExtractElement } from "../../backend/test/support/osmExtract";
import { realData } from "../../backend/test/support/realData";
import { ROOT } from "../run";
import { addRegion } from "../tiles/addRegion";
import { readManifest, type TileFolders } from "../tiles/folders";
import { copyTilesIfStale } from "../webExport";
import { contentsOf, scratchFolders } from "./support/files";
import { colorAt, foldersIn, letteringIn, square, tileCoordinates, way } from "./support/tiles";
import type { Spot } from "./support/tiles";

const scratch = scratchFolders();
const STREET = { highway: "residential" };
const COAST = { natural: "coastline" };

/** A ring road that makes the region's bounds, about 900 m across. */
const town = (middle: Spot = [0, 0]) => way(STREET, ...square(middle, 0.004));

function add(folders: TileFolders, elements: ExtractElement[], name = "town") {
  return addRegion(writeExtract(join(scratch(), `${name}.osm.pbf`), elements), folders, () => {});
}

async function drawn(elements: ExtractElement[]) {
  const folders = foldersIn(scratch());
  const region = await add(folders, elements);
  const colors = (...spots: Spot[]) =>
    Promise.all(spots.map((spot) => colorAt(folders.output, spot)));
  return { ...folders, region, colors };
}

async function expectEveryTile(output: string) {
  const expected = new Set<string>();
  for (const { bounds } of (await readManifest(output)).regions) {
    for (let z = 6; z <= 16; z += 1) {
      const [left, top] = tileCoordinates([bounds.north, bounds.west], z).map(Math.floor);
      const [right, bottom] = tileCoordinates([bounds.south, bounds.east], z).map(Math.floor);
      for (let x = left; x <= right; x += 1) {
        for (let y = top; y <= bottom; y += 1) expected.add(`${z}/${x}/${y}.png`);
      }
    }
  }
  expect(Object.keys(contentsOf(join(output, "streets"))).sort()).toEqual([...expected].sort());
}

test("streets, parks and rivers are drawn where they are, and nothing outside the region", async () => {
  const { output, region, colors } = await drawn([
    ...town(),
    ...way({ highway: "primary" }, [0.001, -0.004], [0.001, 0.004]),
    ...way({ leisure: "park" }, ...square([0.003, 0.003], 0.0005)),
    ...way({ waterway: "river" }, [-0.002, -0.01], [-0.002, 0.01]),
  ]);
  expect(region.name).toBe("town");
  expect(region.bounds.west).toBeCloseTo(-0.004, 6);
  expect(region.bounds.north).toBeCloseTo(0.004, 6);
  expect(
    await colors([0.001, 0.002], [0.003, 0.003], [-0.002, 0.001], [-0.001, 0.001], [-0.002, 0.005]),
  ).toEqual(["mainRoad", "park", "water", "land", "clear"]);
  await expectEveryTile(output);
});

test("a name that crosses a tile's edge is drawn on both sides", async () => {
  const avenue = way({ ...STREET, name: "Meridian Avenue" }, [0.002, -0.002], [0.002, 0.002]);
  const { output } = await drawn([...town(), ...avenue]);
  for (const x of [32767, 32768]) {
    expect(await letteringIn(join(output, `streets/16/${x}/32767.png`))).toBeGreaterThan(200);
  }
});

test("a lake made of several ways keeps its island", async () => {
  const [a, b, c, d] = square([0, 0], 0.003);
  const parts = [way({}, a, b, c), way({}, a, d, c), way({}, ...square([0, 0], 0.001))];
  const tags = { type: "multipolygon", natural: "water" };
  const lake = { id: 1, tags, ways: parts.map((part) => part.at(-1)!.id) };
  const { colors } = await drawn([...town(), ...parts.flat(), lake]);
  expect(await colors([0.002, 0.001], [0.0005, 0.0005], [0.0035, 0.001])).toEqual([
    "water",
    "land",
    "land",
  ]);
});

describe("the sea", () => {
  const sides: Spot[] = [
    [0.001, -0.003],
    [0.001, 0.003],
  ];
  const northward = way(COAST, [-0.01, 0], [0.01, 0]);

  test.each([
    ["lies to the right of the coastline", northward, ["land", "water"]],
    ["follows the coastline's direction", way(COAST, [0.01, 0], [-0.01, 0]), ["water", "land"]],
    [
      "leaves an island dry",
      [...northward, ...way(COAST, ...square(sides[1], 0.0005))],
      ["land", "land"],
    ],
    ["surrounds an island", way(COAST, ...square(sides[0], 0.0005)), ["land", "water"]],
    ["reaches the edge past a cut coast", way(COAST, [-0.0035, 0], [0.0035, 0]), ["land", "water"]],
    ["floods nothing when the coast is a scrap", way(COAST, [0, 0], [0.001, 0]), ["land", "land"]],
  ])("%s", async (_rule, coast, expected) => {
    const { colors } = await drawn([...town(), ...coast]);
    expect(await colors(...sides)).toEqual(expected);
  });
});

test("a street breaks where its nodes are missing", async () => {
  const road = way(
    { highway: "primary" },
    [0.001, -0.003],
    [0.001, -0.001],
    null,
    [0.001, 0.001],
    [0.001, 0.003],
  );
  const { colors } = await drawn([...town(), ...road]);
  expect(await colors([0.001, -0.002], [0.001, 0.0002], [0.001, 0.002])).toEqual([
    "mainRoad",
    "land",
    "mainRoad",
  ]);
});

test("a stray street, a misplaced node and a far-off park leave the bounds alone", async () => {
  const { region } = await drawn([
    ...[1, 2, 3, 4, 5, 6].flatMap(() => town([41, -8])),
    ...way(STREET, [48, 2], [48.001, 2]),
    ...way(STREET, [41, -8], [41.001, -8], [0, 0]),
    ...way({ leisure: "park" }, ...square([10, 10], 1)),
  ]);
  expect(region.bounds.north - region.bounds.south).toBeCloseTo(0.008, 6);
  expect(region.bounds.east - region.bounds.west).toBeCloseTo(0.008, 6);
});

test("overlapping, neighbouring and distant regions all stay whole, even under one name", async () => {
  const folders = foldersIn(scratch());
  const middles: Spot[] = [
    [0, 0],
    [0.001, 0.005],
    [0, -0.0085],
    [41, -8],
  ];
  const parks = middles.map(([lat, lon]): Spot => [lat + 0.002, lon + 0.003]);
  for (const [at, middle] of middles.entries()) {
    await add(
      folders,
      [...town(middle), ...way({ leisure: "park" }, ...square(parks[at], 0.0006))],
      "map",
    );
  }
  expect((await readManifest(folders.output)).regions).toHaveLength(4);
  for (const z of [13, 16]) {
    for (const park of parks) expect(await colorAt(folders.output, park, z)).toBe("park");
  }
  await expectEveryTile(folders.output);
});

test("a repeat changes nothing, and a newer edition replaces the old", async () => {
  const elements = [...town(), ...way({ leisure: "park" }, ...square([0.001, 0.001], 0.0005))];
  const { colors, ...folders } = await drawn(elements);
  const first = contentsOf(folders.output);
  await add(folders, elements);
  expect(contentsOf(folders.output)).toEqual(first);

  await add(folders, town([0.003, 0.003]));
  expect((await readManifest(folders.output)).regions).toHaveLength(1);
  expect(readdirSync(join(folders.work, "regions"))).toHaveLength(1);
  expect(await colors([0.001, 0.001])).toEqual(["land"]);
  await expectEveryTile(folders.output);
});

test("a file that cannot be drawn is refused by its cause, and nothing changes", async () => {
  const folders = await drawn(town());
  const before = [contentsOf(folders.output), contentsOf(folders.work)];
  const extract = (elements: ExtractElement[]) => writeExtract(join(scratch(), "x.pbf"), elements);
  const [cut, text] = [extract(town()), join(scratch(), "notes.txt")];
  truncateSync(cut, readFileSync(cut).length - 20);
  writeFileSync(text, "Not a map at all");
  const wide = [0, 0.2, 0.4].flatMap((at) => town([at, at]));

  for (const [file, cause] of [
    [cut, "is truncated"],
    [text, "is not an OpenStreetMap extract"],
    [join(scratch(), "absent.pbf"), "There is no file"],
    [extract([cafeNode(1, "Alone", 0, 0)]), "has no streets"],
    [extract(way(STREET, null, null)), "has no streets"],
    [extract(wide), "The limit is 4096 tiles"],
  ]) {
    await expect(addRegion(file, folders, () => {})).rejects.toThrow(cause);
  }
  expect([contentsOf(folders.output), contentsOf(folders.work)]).toEqual(before);
});

test("a country is refused before it is read", async () => {
  const nodes = Array.from({ length: 40_000 }, (_, id) => ({
    id,
    lat: (id % 200) / 50,
    lon: Math.floor(id / 200) / 50,
  }));
  const folders = foldersIn(scratch());
  const file = writeExtract(join(scratch(), "country.pbf"), nodes);
  await expect(addRegion(file, folders, () => expect.unreachable())).rejects.toThrow(
    "too large an area",
  );
  expect(existsSync(folders.output)).toBe(false);
});

test("a failure while drawing leaves the tiles as they were", async () => {
  const folders = await drawn(town());
  const before = contentsOf(folders.output);
  const file = writeExtract(join(scratch(), "next.pbf"), town([0.001, 0.001]));
  const failLate = (step: string, done: number) => {
    if (step === "Drawing streets" && done > 0.5) throw new Error("No space left");
  };
  await expect(addRegion(file, folders, failLate)).rejects.toThrow("No space left");
  expect(contentsOf(folders.output)).toEqual(before);
  expect(readdirSync(folders.work)).toEqual(["regions"]);
});

test("the command looks for its file where the user stood, and fails with the cause", () => {
  const here = scratch();
  writeFileSync(join(here, "notes.txt"), "Not a map at all");
  const args = ["--import", "tsx", "scripts/tiles/main.ts", "notes.txt"];
  const env = { ...process.env, INIT_CWD: here };
  const { status, stderr } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    env,
    encoding: "utf8",
  });
  expect(stderr).toContain(`${join(here, "notes.txt")} is not an OpenStreetMap extract`);
  expect(status).toBe(1);
});

test("the web app's copy follows the tiles", async () => {
  const [folders, web] = [await drawn(town()), scratch()];
  copyTilesIfStale(folders.output, web);
  await add(folders, town([0.003, 0.003]));
  copyTilesIfStale(folders.output, web);
  expect(contentsOf(join(web, "tiles"))).toEqual(contentsOf(folders.output));
});

const osm = realData("osm");
if (osm) {
  test("Porto has the Douro and named streets, and Helsinki, with missing nodes, its bay", async () => {
    const folders = foldersIn(scratch());
    const addReal = (name: string) => addRegion(join(osm, `${name}.osm.pbf`), folders, () => {});
    await addReal("porto");
    await addReal("helsinki");
    await expect(addReal("tokyo-nodes-only")).rejects.toThrow("has no streets");

    await expectEveryTile(folders.output);
    expect(await colorAt(folders.output, [41.1398, -8.6065])).toBe("water");
    expect(await colorAt(folders.output, [60.1782, 24.9425])).toBe("water");
    const [x, y] = tileCoordinates([41.147, -8.607], 16).map(Math.floor);
    expect(await letteringIn(join(folders.output, `streets/16/${x}/${y}.png`))).toBeGreaterThan(
      2000,
    );
  });
}
