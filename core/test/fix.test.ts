import fc from "fast-check";
import geodesic from "geographiclib-geodesic";
import { describe, expect, test } from "vitest";

import { checkFix } from "../src/fix";
import { bearingDegrees, distanceM } from "../src/geo";

const { Geodesic } = geodesic;
const SPHERE = new Geodesic.Geodesic(6_371_000, 0);
const NOW = Date.parse("2027-04-10T12:00:00Z");
const SPOT = { lat: 37.55, lon: 127, radiusM: 100 };
const verdictOf = (fix, spot = SPOT) =>
  checkFix({ ...spot, accuracy: 20, fixAt: NOW, ...fix }, spot, NOW).code;

describe("checkFix", () => {
  test.each([
    [{ fixAt: NOW - 30_000 }, "ok"],
    [{ fixAt: NOW - 30_000.5 }, "fix_stale"],
    [{ fixAt: NOW + 5_000 }, "ok"],
    [{ fixAt: NOW + 5_000.5 }, "fix_stale"],
    [{ fixAt: Date.parse("2007-08-25T12:00:00Z") }, "fix_stale"],
    [{ accuracy: 0 }, "ok"],
    [{ accuracy: 50 }, "ok"],
    [{ accuracy: 50.000001 }, "fix_inaccurate"],
    [{ accuracy: -1 }, "fix_inaccurate"],
    [{ lat: 37.568, accuracy: 2500 }, "fix_inaccurate"],
    [{ lat: 37.55107 }, "ok"],
    [{ lat: 37.55109 }, "too_far"],
    [{ lat: 0, accuracy: 99, fixAt: 0 }, "fix_stale"],
  ])("%j is %s", (fix, expected) => {
    expect(verdictOf(fix)).toBe(expected);
  });

  test.each(["lat", "lon", "accuracy", "fixAt"])("a %s that is no number never opens", (field) => {
    for (const value of [NaN, Infinity, -Infinity, undefined]) {
      expect(verdictOf({ [field]: value })).not.toBe("ok");
    }
  });

  test("exactly radius plus accuracy is inside", () => {
    const fix = { lat: 37.5512, lon: 127 };
    const accuracy = distanceM(fix, SPOT) - 100;
    expect(verdictOf({ ...fix, accuracy })).toBe("ok");
    expect(verdictOf({ ...fix, accuracy: accuracy - 1e-9 })).toBe("too_far");
  });

  test.each([
    [0, 179.9999],
    [-16.8, -180],
    [89.9999, 10],
    [-90, 0],
  ])("the edge holds in every direction from %d, %d", (lat, lon) => {
    const spot = { lat, lon, radiusM: 100 };
    for (let bearing = 0; bearing < 360; bearing += 30) {
      const [inside, outside] = [119.999, 120.001].map((metres) => {
        const { lat2, lon2 } = SPHERE.Direct(lat, lon, bearing, metres);
        return verdictOf({ lat: lat2, lon: lon2 }, spot);
      });
      expect([inside, outside]).toEqual(["ok", "too_far"]);
    }
  });
});

test("distances agree with the WGS84 geodesic to 0.6%, and nearby bearings to half a degree", () => {
  const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
  const metres = between(0, 7.25).map((exponent) => 10 ** exponent);
  fc.assert(
    fc.property(
      between(-90, 90),
      between(-180, 180),
      between(0, 360),
      metres,
      (lat, lon, bearing, length) => {
        const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lon, bearing, length);
        const [from, to] = [
          { lat, lon },
          { lat: lat2!, lon: lon2! },
        ];
        expect(Math.abs(distanceM(from, to) / length - 1)).toBeLessThan(0.006);
        if (length > 100_000 || Math.abs(lat) === 90) return;
        expect(Math.abs(((bearingDegrees(from, to) - bearing + 540) % 360) - 180)).toBeLessThan(
          0.5,
        );
      },
    ),
    { seed: 20270106, numRuns: 5000 },
  );
});
