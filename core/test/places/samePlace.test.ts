import { expect, test } from "vitest";

import { isSamePlace } from "../../src/places/samePlace";

const at = (name, lat = 0, sourceRef: string | null = null) => ({ name, lat, lon: 0, sourceRef });

test.each([
  [at("Café Brisa"), at(" CAFE\u0301  brisa", 0.000449), true],
  [at("Café Brisa"), at("Café Brisa", 0.00045), false],
  [at("Café Brisa"), at("Cafe Brisa"), false],
  [at("Straße"), at("STRASSE"), true],
  [at("ΚΉΠΟΣ"), at("κήπος"), true],
  [at("ｶﾌｪ"), at("カフェ"), true],
  [at("Brisa", 0, "node/1"), at("Lua", 5, "node/1"), true],
  [at("Brisa"), at("Lua"), false],
])("%j and %j: %s", (a, b, expected) => {
  expect([isSamePlace(a, b), isSamePlace(b, a)]).toEqual([expected, expected]);
});
