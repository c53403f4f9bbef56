import fc from "fast-check";
import { expect, test } from "vitest";

import { cameraInto, fitCamera, scaleBar } from "../../src/map/camera";
import { hasStreetTile, MAX_ZOOM } from "../../src/map/coverage";
import { longitudeNear, project, worldSize } from "../../src/map/projection";

const PHONE = { width: 390, height: 660 };
const PORTO = { name: "porto", bounds: { west: -8.63, south: 41.12, east: -8.58, north: 41.16 } };
const COVERAGE = { regions: [PORTO], bareZoomLimit: 13 };
const [IN_PORTO, IN_LISBON] = [
  { lat: 41.15, lon: -8.61 },
  { lat: 38.71, lon: -9.14 },
];

const north = ({ lat, lon }, metres) => ({ lat: lat + metres / 111_195, lon });

test("a fitted view holds every position, at any spread and anywhere on the globe", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const offsets = fc.array(fc.tuple(between(-1, 1), between(-1, 1)), { minLength: 1 });
  fc.assert(
    fc.property(between(-180, 180), between(-4, 0), offsets, (lon, exponent, around) => {
      const positions = around.map(([up, along]) => ({
        lat: up * 90 * 10 ** exponent,
        lon: longitudeNear(lon + along * 180 * 10 ** exponent, 0),
      }));
      const camera = fitCamera(positions, PHONE, COVERAGE);
      const [centre, world] = [project(camera), worldSize(camera.zoom)];
      for (const position of positions) {
        const { x, y } = project({ ...position, lon: longitudeNear(position.lon, camera.lon) });
        expect(Math.abs(x - centre.x) * world).toBeLessThan(PHONE.width / 2);
        expect(Math.abs(y - centre.y) * world).toBeLessThan(PHONE.height / 2);
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});

test("neighbours across the 180th meridian are fitted the short way round", () => {
  const pair = [179.9, -179.7].map((lon) => ({ lat: -16.8, lon }));
  const camera = fitCamera(pair, PHONE, COVERAGE);
  expect(camera.lon).toBeCloseTo(-179.9);
  expect(camera.zoom).toBe(9);
});

test("one place opens on its streets, or where there are none on its coasts and borders", () => {
  expect(fitCamera([IN_PORTO], PHONE, COVERAGE).zoom).toBe(16);
  expect(fitCamera([IN_LISBON], PHONE, COVERAGE).zoom).toBe(5);
  expect(fitCamera([IN_LISBON], PHONE, COVERAGE, 16).zoom).toBe(13);
});

test.each([
  ["in one building", IN_PORTO, 10, 12, null],
  ["a street apart", IN_PORTO, 100, 12, MAX_ZOOM],
  ["a street apart, with no closer zoom left", IN_PORTO, 30, MAX_ZOOM, null],
  ["a street apart, where the map can't zoom that far", IN_LISBON, 100, 5, null],
  ["across town", IN_LISBON, 3000, 5, 13],
])("a cluster of two pins %s", (_what, spot, metres, zoomNow, zoom) => {
  const closer = cameraInto([spot, north(spot, metres)], zoomNow, PHONE, COVERAGE);
  expect(closer && closer.zoom).toBe(zoom);
});

test("the scale is a round distance of the right length", () => {
  // On the equator, a point at zoom 16 is 2.386 m; at 60° half that.
  const [equator, oslo] = [0, 60].map((lat) => scaleBar({ lat, lon: 0, zoom: 16 }, 96));
  expect([equator.metres, oslo.metres]).toEqual([200, 100]);
  expect(equator.width).toBeCloseTo(200 / 2.386, 1);
  expect(oslo.width).toBeCloseTo(equator.width);
});

test("street tiles exist where they touch a region, and not beside it", () => {
  const has = (x, y) => hasStreetTile({ z: 12, x, y }, [PORTO]);
  expect([1948, 1949, 1950, 1951].map((x) => has(x, 1533))).toEqual([false, true, true, false]);
  expect([1532, 1533, 1534].map((y) => has(1950, y))).toEqual([false, true, false]);
});
