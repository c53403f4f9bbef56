import { rm } from "node:fs/promises";
import path from "node:path";

import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { cataloguePath } from "../../src/places/catalogueFile";
import { importPlaces } from "../../src/places/importPlaces";
import { Client, newCouple, outcome, signUp } from "../support/client";
import { cafeNode, writeExtract } from "../support/osmExtract";
import { CAFE, SPOT } from "../support/samples";
import { startTestServer } from "../support/server";

let server, ana, ben;
const add = (...nodes) =>
  importPlaces(server.dataDir, writeExtract(path.join(server.dataDir, "in.osm.pbf"), nodes));
const ask = async (route, query, client = ana) =>
  (await client.get(`/places/${route}?${new URLSearchParams(query)}`)).body.places;
const names = (places) => places.map(({ name }) => name);

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  [ana, ben] = await newCouple(server);
  for (const end of ["", "-wal", "-shm"])
    await rm(cataloguePath(server.dataDir) + end, { force: true });
});

test("a running server sees each import", async () => {
  expect(await ask("nearby", SPOT)).toEqual([]);
  await add(cafeNode(1, "Brisa", 37.5505, 127));
  expect(await ask("nearby", SPOT)).toEqual([
    {
      name: "Brisa",
      category: "cafe",
      lat: 37.5505,
      lon: 127,
      sourceRef: "node/1",
      distanceM: expect.closeTo(55.6, 1),
    },
  ]);
  await add(cafeNode(2, "Onda", 37.5501, 127));
  expect(names(await ask("nearby", SPOT))).toEqual(["Onda", "Brisa"]);
});

test("a saved place stands in for its twin, for that couple alone and until it is deleted", async () => {
  await add(cafeNode(1, "Quxcafe", 37.5505, 127));
  const id = await ana.create("place", { ...CAFE, name: "Our qux", sourceRef: "node/1" });
  await ana.create("place", { ...CAFE, name: "OUR QUX" });
  const [stranger] = await newCouple(server);
  const seenBy = async (client) =>
    [...(await ask("nearby", SPOT, client)), ...(await ask("search", { q: "qux" }, client))]
      .filter(({ category }) => category === "cafe")
      .map((place) => place.id ?? place.name);

  expect(await seenBy(ben)).toEqual([id, id]);
  expect(await seenBy(stranger)).toEqual(["Quxcafe", "Quxcafe"]);
  await ana.remove("place", id);
  expect(await seenBy(ben)).toEqual(["Quxcafe", "Quxcafe"]);
});

test("a place is found by any part of either name, in any script", async () => {
  await add(
    cafeNode(1, "ცისფერი ბაღი", 37.55, 127, { "name:en": "Blue Garden" }),
    cafeNode(2, "だるま寿司", 37.55, 127),
    cafeNode(3, 'Zoë’s "100%" *_Café', 37.55, 127),
    cafeNode(4, "🍜𠮷野家", 37.55, 127),
  );
  for (const [ref, queries] of Object.entries({
    "node/1": ["ბაღი", "blue gar", " BLUE  GARDEN ", "ი ბ"],
    "node/2": ["寿", "司", "寿司", "るま寿", "だるま寿司".normalize("NFD")],
    "node/3": ["zoe's", '"100%"', "%", "*_", "_", '" *', "CAFE"],
    "node/4": ["🍜", "𠮷野", "🍜𠮷野家"],
  })) {
    for (const q of queries) {
      for (const from of [SPOT, {}]) {
        const found = (await ask("search", { q, ...from })).filter(
          ({ category }) => category === "cafe",
        );
        expect(
          found.map(({ sourceRef }) => sourceRef),
          q,
        ).toEqual([ref]);
      }
    }
  }
  for (const q of ["ბაღი blue", "blue OR x", "name:*", "\u0301", "x".repeat(200)]) {
    expect(await ask("search", { q }), q).toEqual([]);
  }
});

test("towns are there with no import, by name only", async () => {
  const [paris, ...others] = await ask("search", { q: "PARIS", lat: "", lon: "" });
  expect(paris).toEqual({
    name: "Paris",
    category: "travel",
    lat: 48.85341,
    lon: 2.3488,
    sourceRef: "geonames/2988507",
    distanceM: null,
    region: "France",
  });
  expect(others[0]).toMatchObject({ name: "Paris", region: "TX, United States" });
  expect(others).toHaveLength(19);
  expect((await ask("search", { q: "paris", lat: 33, lon: -96 }))[0].lon).toBeCloseTo(-95.56, 1);
  expect(names(await ask("search", { q: "sao paul", lat: -23.55, lon: -46.63 }))[0]).toBe(
    "São Paulo",
  );
  expect(await ask("nearby", { lat: paris.lat, lon: paris.lon })).toEqual([]);
});

test("a whole name far away comes before parts of names nearby", async () => {
  const near = Array.from({ length: 30 }, (_, n) =>
    cafeNode(n + 1, `Lisbon ${n}`, 37.55 + n / 1e4, 127),
  );
  await add(...near);
  const found = await ask("search", { q: "lisbon", ...SPOT });
  const towns = found.filter(({ name }) => name === "Lisbon").length;
  expect(towns).toBeGreaterThan(0);
  expect(names(found.slice(towns))).toEqual(near.slice(0, 20 - towns).map(({ tags }) => tags.name));
});

test.each([
  ["nearby", "lat"],
  ["nearby?lat=&lon=", "lat"],
  ["nearby?lat=1", "lon"],
  ["nearby?lat=90.1&lon=0", "lat"],
  ["nearby?lat=0&lon=1e999", "lon"],
  ["nearby?lat=NaN&lon=0", "lat"],
  ["nearby?lat=1&lat=2&lon=0", "lat"],
  ["search", "q"],
  ["search?q=%20", "q"],
  ["search?q=a%00", "NUL"],
  ["search?q=a&q=b", "q"],
  [`search?q=${"a".repeat(201)}`, "200"],
  ["search?q=a&lat=1", "lon"],
  ["search?q=a&lat=x&lon=1", "lat"],
])("%s is refused, naming %s", async (query, cause) => {
  const reply = await ana.get(`/places/${query}`);
  expect(outcome(reply)).toBe("400 invalid");
  expect(reply.body.error.message).toContain(cause);
});

test.each(["nearby?lat=1&lon=1", "search?q=a"])("%s needs a paired user", async (query) => {
  expect(outcome(await new Client(server).get(`/places/${query}`))).toBe("401 unauthorized");
  expect(outcome(await (await signUp(server)).get(`/places/${query}`))).toBe("403 not_paired");
});
