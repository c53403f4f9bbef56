import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { WRITABLE_FIELDS } from "@date-record/core/records/fields";
import { afterEach, beforeEach, expect, test } from "vitest";

import { Catalogue } from "../../src/places/catalogue";
import { cataloguePath } from "../../src/places/catalogueFile";
import { importPlaces } from "../../src/places/importPlaces";
import { cafeNode, writeExtract } from "../support/osmExtract";

let dir, dataDir, catalogue;
beforeEach(() => {
  dir = mkdtempSync(path.join(tmpdir(), "date-record-"));
  dataDir = path.join(dir, "data");
  catalogue = new Catalogue(dataDir);
});
afterEach(() => {
  catalogue.close();
  rmSync(dir, { recursive: true });
});

const extract = (elements, features?) =>
  writeExtract(path.join(dir, "city.osm.pbf"), elements, features);
const named = (wanted) => catalogue.read((view) => [...view.named(wanted, null)]);
const near = (lat, lon) => catalogue.read((view) => [...view.nearby({ lat, lon })]);

test("nodes, ways and multipolygons become places, in whatever order the file has them", async () => {
  const park = { leisure: "park", type: "multipolygon" };
  const { found } = await importPlaces(
    dataDir,
    extract([
      { id: 1, ways: [11, 12, 99], tags: { ...park, name: "x park" } },
      { id: 2, ways: [99], tags: { ...park, name: "x outside" } },
      { id: 3, ways: [11], tags: { ...park, type: "route", name: "x route" } },
      { id: 10, nodes: [1, 2, 999, 1], tags: { amenity: "pub", name: "x pub" } },
      { id: 11, nodes: [1, 2] },
      { id: 12, nodes: [2, 3, 1] },
      { id: 13, nodes: [999], tags: { amenity: "bar", name: "x gone" } },
      { id: 14, nodes: [4, 5], tags: { tourism: "museum", "name:en": "x museum" } },
      ...Array.from({ length: 9000 }, (_, n) => ({ id: 1000 + n, lat: 0, lon: 0 })),
      { id: 1, lat: 10, lon: 20 },
      { id: 2, lat: 10, lon: 20.002 },
      { id: 3, lat: 10.004, lon: 20 },
      { id: 4, lat: -16, lon: 179.999 },
      { id: 5, lat: -16, lon: -179.997 },
      cafeNode(12_000_000_000, "x cafe", 1, 2, { tourism: "attraction" }),
      { id: 7, lat: 1, lon: 2, tags: { amenity: "cafe" } },
      { id: 8, lat: 1, lon: 2, tags: { amenity: "bank", name: "x bank" } },
    ]),
  );
  expect(found).toEqual({ attraction: 1, bar: 1, cafe: 1, park: 1 });
  expect(
    named("x")
      .map((p) => `${p.sourceRef} ${p.category} ${p.lat.toFixed(4)} ${p.lon.toFixed(4)}`)
      .sort(),
  ).toEqual([
    "node/12000000000 cafe 1.0000 2.0000",
    "relation/1 park 10.0020 20.0010",
    "way/10 bar 10.0000 20.0010",
    "way/14 attraction -16.0000 -179.9990",
  ]);
});

test("every imported name can be saved as a place", async () => {
  const names = ["🍜".repeat(100), " two\nlines\0 ", "  "];
  await importPlaces(dataDir, extract(names.map((name, at) => cafeNode(at + 1, name, 1, 2))));
  const saved = near(1, 2).map(({ name }) => WRITABLE_FIELDS.place.shape.name.parse(name));
  expect(saved.sort()).toEqual(["two lines", "🍜".repeat(80)]);
});

test("a repeat changes nothing, and a newer extract renames and moves", async () => {
  const first = extract([
    cafeNode(1, "Old name", 1, 2),
    cafeNode(2, "Stays", 1, 2),
    cafeNode(3, "Moves", 1, 2),
  ]);
  expect((await importPlaces(dataDir, first)).changed).toBe(3);
  expect((await importPlaces(dataDir, first)).changed).toBe(0);
  const newer = extract([
    cafeNode(1, "New name", 1, 2),
    cafeNode(2, "Stays", 1, 2),
    cafeNode(3, "Moves", 5, 6),
  ]);
  expect((await importPlaces(dataDir, newer)).changed).toBe(2);
  expect(
    near(1, 2)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(["New name", "Stays"]);
  expect([named("old"), named("new"), named("mov")]).toMatchObject([
    [],
    [{ lat: 1 }],
    [{ lat: 5 }],
  ]);
});

test("a file that is cut off, damaged or no extract changes nothing and says why", async () => {
  await importPlaces(dataDir, extract([cafeNode(1, "Kept", 1, 2)]));
  const before = readFileSync(cataloguePath(dataDir));
  const whole = readFileSync(
    extract(Array.from({ length: 9000 }, (_, n) => cafeNode(n + 1, `New ${n}`, 3, 4))),
  );
  const flipped = Buffer.from(whole).fill(0x55, whole.length - 40, whole.length - 20);
  const file = path.join(dir, "bad.osm.pbf");

  for (const [bytes, reason] of [
    ...[6, 30, whole.length / 2, whole.length - 1].map((length) => [
      whole.subarray(0, length),
      "is truncated",
    ]),
    [readFileSync(extract([])), "holds no map data"],
    [flipped, "is damaged"],
    [
      readFileSync(extract([cafeNode(2, "Old", 1, 2)], ["HistoricalInformation"])),
      'needs "HistoricalInformation"',
    ],
    ...["", '<?xml version="1.0"?><osm/>', "\0".repeat(100)].map((text) => [
      text,
      "is not an OpenStreetMap extract",
    ]),
  ]) {
    writeFileSync(file, bytes);
    await expect(importPlaces(dataDir, file)).rejects.toThrow(`${file} ${reason}`);
  }
  await expect(importPlaces(dataDir, dir)).rejects.toThrow("is not an OpenStreetMap extract");
  expect(readFileSync(cataloguePath(dataDir)).equals(before)).toBe(true);
});

test("readers get the old places, at once, until an import commits", async () => {
  const seenWhileIndexing = [];
  const watch = (step, done) => {
    if (step === "Indexing" && done === 1) seenWhileIndexing.push(near(1, 2).length);
  };
  await importPlaces(dataDir, extract([cafeNode(1, "One", 1, 2)]), watch);
  await importPlaces(dataDir, extract([cafeNode(2, "Two", 1, 2)]), watch);
  expect([...seenWhileIndexing, near(1, 2).length]).toEqual([0, 1, 2]);
});

test("the command takes a path from where npm was run, shows progress and reports failure", () => {
  const root = fileURLToPath(new URL("../../..", import.meta.url));
  const admin = (...args) =>
    spawnSync("npm", ["--prefix", root, "run", "-s", "admin", "--", ...args], {
      cwd: dir,
      env: { ...process.env, DATA_DIR: dataDir },
      encoding: "utf8",
    });
  expect(admin("import-places")).toMatchObject({
    status: 2,
    stderr: expect.stringContaining("import-places FILE"),
  });
  expect(admin("import-places", "none.pbf")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("There is no file"),
  });
  expect(existsSync(dataDir)).toBe(false);

  extract([cafeNode(1, "Brisa", 1, 2)]);
  const { status, stdout } = admin("import-places", "city.osm.pbf");
  expect(stdout).toMatch(/Reading points: 100%.*cafe: 1.*OpenStreetMap contributors/s);
  expect([status, near(1, 2).length]).toEqual([0, 1]);
});
