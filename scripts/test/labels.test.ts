import fc from "fast-check";
import { expect, test } from "vitest";

import { gap, GLOBE, type Line } from "../tiles/grid";
import { LabelBoard } from "../tiles/labels";
import { drawableName } from "../tiles/lettering";
import { tileDrawer } from "../tiles/scene";

const STYLE = { size: 10, color: "white" };
/** At zoom 0 the map is one tile of 256 points. */
const inPoints = (...points: [number, number][]): Line =>
  points.map(([x, y]) => [x / 256, y / 256]);

test.each([
  [["Lönnrotinkatu", "Lonnrot Street"], "Lönnrotinkatu"],
  [["  Rua  Cha\u0303\n"], "Rua Chã"],
  [["明治通り", "Meiji-dori"], "Meiji-dori"],
  [["Тверская улица", "Tverskaya Street"], "Tverskaya Street"],
  [["Тверская улица"], "Tverskaya ulitsa"],
  [["Phố Huế"], "Pho Hue"],
  [["明治通り"], undefined],
  [[undefined, " "], undefined],
])("of the names %j, %j is drawn", (names, drawn) => {
  expect(drawableName(names)).toBe(drawn);
});

test("markup in a name is drawn as letters and never reaches the SVG", () => {
  const name = `<image href="x"/>&amp;`;
  const board = new LabelBoard(0, [GLOBE]);
  board.placeAt(drawableName([name])!, [0.5, 0.5], STYLE);
  const svg = tileDrawer({ areas: [GLOBE], coats: [], labels: board.labels })({ z: 0, x: 0, y: 0 });
  expect(board.labels[0].letters).toHaveLength(name.length);
  expect(svg).toContain(board.labels[0].letters[0].outline);
  expect(svg).not.toMatch(/<image|&|<text/);
});

test("a name reads from left to right whichever way its street runs", () => {
  const board = new LabelBoard(0, [GLOBE]);
  board.placeAlong("Westward", inPoints([200, 100], [50, 110]), STYLE);
  const { letters } = board.labels[0];
  expect(letters[0].at[0]).toBeLessThan(letters.at(-1)!.at[0]);
  expect(Math.abs(letters[0].turn)).toBeLessThan(0.1);
});

test.each([
  ["is too short", inPoints([100, 100], [130, 100])],
  ["doubles back", inPoints([106, 100], [100, 100], [190, 100])],
  ["runs off the region", inPoints([210, 100], [310, 100])],
])("no name is squeezed onto a street that %s", (_problem, line) => {
  const board = new LabelBoard(0, [GLOBE]);
  board.placeAlong("Aldersgate Street", line, STYLE);
  expect(board.labels).toEqual([]);
});

test("names never touch, however streets cross", () => {
  const point = fc.tuple(fc.integer({ min: 0, max: 256 }), fc.integer({ min: 0, max: 256 }));
  let compared = 0;
  fc.assert(
    fc.property(fc.array(fc.tuple(point, point), { minLength: 10, maxLength: 30 }), (streets) => {
      const board = new LabelBoard(0, [GLOBE]);
      streets.forEach((ends, at) => board.placeAlong(`Street ${at}`, inPoints(...ends), STYLE));
      for (const [at, a] of board.labels.entries()) {
        for (const b of board.labels.slice(0, at)) {
          const gaps = a.letters.flatMap((one) => b.letters.map((other) => gap(one.at, other.at)));
          expect(Math.min(...gaps) * 256).toBeGreaterThan(STYLE.size);
          compared += 1;
        }
      }
    }),
    { seed: 7, numRuns: 40 },
  );
  expect(compared).toBeGreaterThan(200);
});
