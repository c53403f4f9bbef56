import { expect, it } from "vitest";

import { mergeSearch } from "../../src/places/mergeSearch";

const place = (name, more = {}) =>
  ({ name, category: "cafe", lat: 1, lon: 1, sourceRef: null, distanceM: null, ...more }) as const;

it("leads with unsent places, swaps in saved twins, and keeps the server's order", () => {
  const [unsent, twin] = [place("Blue Door", { id: "1" }), place("blue cup", { id: "2" })];
  const renamed = place("Blue Hour", { id: "3" });
  const foundByEnglishName = place("ცისფერი ბაღი");
  const served = [foundByEnglishName, place("Blue Cup"), place("Blue Moon", { id: "3" })];

  expect(mergeSearch([renamed, twin, unsent], served)).toEqual([
    unsent,
    foundByEnglishName,
    twin,
    renamed,
  ]);
});
