import { expect, test } from "vitest";

import {
  closeness,
  compassPoint,
  isPinOff,
  nearestFirst,
  nearestTurn,
  steadyDistance,
} from "../../src/notes/finder";

const SPOT = { lat: 0, lon: 0 };
const fixAt = (metres, accuracy = 20) => ({ lat: metres / 111_195, lon: 0, accuracy, fixAt: 0 });

test("the shown distance rises once the walker has truly turned away", () => {
  expect(steadyDistance(300, fixAt(319), SPOT)).toBe(300);
  expect(steadyDistance(300, fixAt(321), SPOT)).toBeCloseTo(321, 1);
});

test("the ring is empty from 2 km and full from the radius", () => {
  const shares = [50_000, 2_000, 447.2, 100, 0].map((metres) => closeness(metres, 100).toFixed(2));
  expect(shares).toEqual(["0.00", "0.00", "0.50", "1.00", "1.00"]);
});

test("bearings are named, on both sides of north", () => {
  expect([0, 23, 180, 337, 359].map(compassPoint).join()).toBe(
    "north,north-east,south,north-west,north",
  );
});

test("the needle crosses north the short way", () => {
  expect([nearestTurn(350, 10), nearestTurn(10, 350), nearestTurn(725, -20)]).toEqual([
    370, -10, 700,
  ]);
});

test("a pin is not called off by less than the fix could be", () => {
  expect([isPinOff(fixAt(45, 50), SPOT), isPinOff(fixAt(45, 10), SPOT)]).toEqual([false, true]);
});

test("without a position, the order is kept and no distance is given", () => {
  const items = [fixAt(900), fixAt(5)];
  expect(nearestFirst(items, null)).toEqual(items.map((item) => ({ item, metres: null })));
});
