import { describe, expect, test } from "vitest";

import { enoughCandidates, rankByName, rankNearby } from "../../src/places/ranking";
import { searchText } from "../../src/places/searchText";

const HERE = { lat: -34.6, lon: -58.38 };
const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const place = (name, metresSouth, extra = {}) => ({
  name,
  category: "cafe" as const,
  lat: HERE.lat - metresSouth / METRES_PER_DEGREE,
  lon: HERE.lon,
  ...extra,
});
const names = (places) => places.map(({ name }) => name);

describe("nearby", () => {
  test("a cafe in the south-west comes with its distance", () => {
    const [brisa] = rankNearby(HERE, [], [place("Café Brisa", 0, { lat: -34.6005 })]);
    expect(Math.round(brisa.distanceM)).toBe(56);
    expect(brisa).not.toHaveProperty("id");
    expect(brisa.sourceRef).toBeNull();
  });

  test("ends at 300 m", () => {
    const found = rankNearby(HERE, [place("out", 300.1, { id: "a" })], [place("in", 299.9)]);
    expect(names(found)).toEqual(["in"]);
  });

  test("lists the ten nearest, saved or not", () => {
    const catalogue = [12, 3, 7, 1, 9, 11, 5, 2, 8, 10, 6].map((n) => place(`${n}`, n * 10));
    const found = rankNearby(HERE, [place("4", 40, { id: "a" })], catalogue);
    expect(names(found).join(" ")).toBe("1 2 3 4 5 6 7 8 9 10");
  });

  test("a saved place replaces its twin, by reference or by name within 50 m", () => {
    const saved = [
      place("Our cafe", 200, { id: "a", sourceRef: "node/1" }),
      place("BRISA", 60, { id: "b" }),
    ];
    const catalogue = [
      place("Majestic", 10, { sourceRef: "node/1" }),
      place("Brisa", 20, { sourceRef: "node/2" }),
      place("Brisa", 120, { sourceRef: "node/3" }),
    ];
    const found = rankNearby(HERE, saved, catalogue);
    expect(found.map(({ id, sourceRef }) => id ?? sourceRef)).toEqual(["b", "node/3", "a"]);
  });

  test.each([
    [49.9, 1],
    [50.1, 2],
  ])("a saved namesake %f m away leaves %i in the list", (metres, count) => {
    const mapped = place("Brisa", 0, { sourceRef: "node/1" });
    expect(rankNearby(HERE, [place("Brisa", metres, { id: "a" })], [mapped])).toHaveLength(count);
    expect(rankByName("bri", HERE, [place("Brisa", metres, { id: "a" })], [mapped])[0].id).toBe(
      count === 1 ? "a" : undefined,
    );
  });

  test("a place mapped as both a point and a building is listed once", () => {
    const twins = [
      place("Brisa", 9, { sourceRef: "way/1" }),
      place("Brisa", 5, { sourceRef: "node/1" }),
    ];
    expect(rankNearby(HERE, [], twins)).toMatchObject([{ sourceRef: "node/1" }]);
  });

  test("the server's suggestions can be ranked again with places not yet synced", () => {
    const synced = place("Synced", 30, { id: "a" });
    const fromServer = rankNearby(HERE, [synced], [place("Brisa", 10), place("Other", 90)]);
    const found = rankNearby(HERE, [synced, place("brisa", 12, { id: "b" })], fromServer);
    expect(found.map(({ id, name }) => id ?? name)).toEqual(["b", "a", "Other"]);
  });
});

describe("search", () => {
  const garden = place("ცისფერი ბაღი", 10, { englishName: "Blue Garden", sourceRef: "node/1" });

  test.each(["ბაღი", "blue gar", "  BLUE   Gar "])("%s finds a place by either name", (query) => {
    expect(names(rankByName(query, null, [], [garden]))).toEqual([garden.name]);
  });

  test("the catalogue's English name finds the saved twin", () => {
    const saved = [place("Ours", 10, { id: "a", sourceRef: "node/1" })];
    expect(rankByName("blue", null, saved, [garden])).toMatchObject([{ id: "a", distanceM: null }]);
  });

  test("whole names come first, then nearer ones, twenty at most", () => {
    const parts = Array.from({ length: 30 }, (_, n) => place(`Porto ${30 - n}`, 30 - n));
    const found = rankByName(
      "porto",
      HERE,
      [],
      [...parts, place("PORTO", 9000), place("Pôrto", 800)],
    );
    expect(names(found).slice(0, 4)).toEqual(["Pôrto", "PORTO", "Porto 1", "Porto 2"]);
    expect(found).toHaveLength(20);
  });

  test.each(["", "  ", "\u0301"])("%j finds nothing", (query) => {
    expect(rankByName(query, HERE, [place("Brisa", 1, { id: "a" })])).toEqual([]);
  });

  test.each([
    ["Café São João", "cafe sao joao"],
    ["Cafe\u0301", "CAFÉ"],
    ["Straße", "STRASSE"],
    ["STRAẞE", "straße"],
    ["İstanbul Kadıköy", "istanbul kadikoy"],
    ["Łódź Tromsø", "lodz tromso"],
    ["ΟΔΟΣ", "οδόσ"],
    ["ｽﾀｰﾊﾞｯｸｽ", "スターバックス"],
    ["카페".normalize("NFD"), "카페"],
    ["Joe’s\u00a0Bar", "joe's bar"],
  ])("%s reads as %s", (a, b) => expect(searchText(a)).toBe(searchText(b)));

  test.each([
    ["バス", "ハス"],
    ["칵테일", "카"],
    ["ข้าว", "ขาว"],
  ])("%s is not found by %s", (name, query) => {
    expect(rankByName(query, null, [place(name, 0, { id: "a" })])).toEqual([]);
  });
});

test("twins do not count towards the candidates read from a catalogue", () => {
  const catalogue = ["a", "a", "b", "c", "d"].map((name, n) => place(name, n));
  const read = enoughCandidates(catalogue, [place("b", 0, { id: "x" })], 2);
  expect(names(read).sort()).toEqual(["a", "b", "c"]);
});
