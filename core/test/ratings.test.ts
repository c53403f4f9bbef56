import { expect, test } from "vitest";

import { tasteMatch } from "../src/ratings";

test.each([
  [5, 3, 50],
  [3, 5, 50],
  [4, 4, 100],
  [1, 5, 0],
  [5, null, null],
  [null, 2, null],
])("ratings of %s and %s match %s", (a, b, match) => {
  expect(tasteMatch(a, b)).toBe(match);
});
