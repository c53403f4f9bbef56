import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { checkFix, isFresh } from "../../src/fix";
import { steadyDistance } from "../../src/notes/finder";
import { onServerClock } from "../../src/notes/reading";
import { signalOf, withReading } from "../../src/notes/signal";

const NOW = Date.parse("2027-04-10T12:00Z");
const SPOT = { lat: 37.55, lon: 127, radiusM: 100 };
const HOUR = 3_600_000;

const reading = (fields = {}) => ({
  ...SPOT,
  accuracy: 20,
  fixAt: NOW,
  isMocked: false,
  ...fields,
});
const clocksAt = (ms, offsetMs = 0) => ({ now: NOW + ms, offsetMs });

/** Plays `[ms, fields]` readings, and gives the signal's kind at `ms`. */
function kindAt(ms, ...readings) {
  const track = readings.reduce(
    (before, [at, fields]) =>
      withReading(before, reading({ fixAt: NOW + at, ...fields }), clocksAt(at)),
    { startedAt: NOW },
  );
  return signalOf(track, clocksAt(ms)).kind;
}

describe("a fix's time", () => {
  test("is fresh on the server whatever the phone's clock says, on either kind of stamp", () => {
    const skew = fc.oneof(fc.integer({ min: -60_000, max: 60_000 }), fc.integer());
    const property = fc.property(skew, fc.nat(30_000), fc.boolean(), (ms, age, isSatellite) => {
      const fix = reading({ fixAt: NOW - age + (isSatellite ? 0 : ms) });
      return isFresh(onServerClock(fix, clocksAt(ms, -ms)).fixAt, NOW);
    });
    fc.assert(property, { seed: 3, numRuns: 1000 });
  });

  test("stays stale when it is old on both clocks", () => {
    const clocks = clocksAt(HOUR, -HOUR);
    for (const fixAt of [NOW + HOUR - 30_001, Date.parse("2007-08-25T12:00Z")]) {
      expect(checkFix(onServerClock(reading({ fixAt }), clocks), SPOT, NOW).code).toBe("fix_stale");
    }
  });

  test("is sent in whole milliseconds, with nothing but the four fields", () => {
    const sent = onServerClock(reading({ fixAt: NOW + 0.4 }), clocksAt(0, 250));
    expect(sent).toEqual({ lat: SPOT.lat, lon: SPOT.lon, accuracy: 20, fixAt: NOW + 250 });
  });
});

describe("the signal", () => {
  test("turns silent 20 s after the start, or after the last reading", () => {
    expect([kindAt(19_999), kindAt(20_000)]).toEqual(["searching", "silent"]);
    expect([kindAt(24_999, [5_000]), kindAt(25_000, [5_000])]).toEqual(["good", "silent"]);
  });

  test("holds a good fix through 10 s of weak ones", () => {
    const readings = [[0], [9_000, { accuracy: 51 }]];
    expect([kindAt(9_999, ...readings), kindAt(10_000, ...readings)]).toEqual(["good", "weak"]);
  });

  test("holds nothing through a mocked fix", () => {
    expect(kindAt(1_000, [0], [1_000, { isMocked: true }])).toBe("mocked");
  });

  test("drops a good fix once it is 30 s old", () => {
    const aged = [0, { fixAt: NOW - 25_000 }];
    expect([kindAt(5_000, aged), kindAt(5_001, aged)]).toEqual(["good", "searching"]);
  });

  test("gives a cached first fix 3 s to be replaced", () => {
    const cached = [0, { fixAt: NOW - HOUR }];
    expect([kindAt(2_999, cached), kindAt(3_000, cached)]).toEqual(["searching", "wrongTime"]);
  });

  test("accepts satellite time once the clock's offset is learned", () => {
    const track = withReading({ startedAt: NOW }, reading({ fixAt: NOW + HOUR }), clocksAt(0));
    expect(signalOf(track, clocksAt(4_000)).kind).toBe("wrongTime");
    expect(signalOf(track, clocksAt(4_000, HOUR)).kind).toBe("good");
  });

  test("a noisy walk never flickers, and its distance only falls", () => {
    const step = fc.record({
      noise: fc.integer({ min: -7, max: 7 }),
      accuracy: fc.integer({ min: 15, max: 50 }),
      poorRun: fc.nat(6),
      isMisdated: fc.boolean(),
    });
    const walk = fc.property(fc.array(step, { minLength: 110, maxLength: 110 }), (steps) => {
      let [track, shown, second]: any = [{ startedAt: NOW }, null, 0];
      for (const { noise, accuracy, poorRun, isMisdated } of steps) {
        const poor = isMisdated ? { fixAt: 0 } : { accuracy: 400, lon: 127.003 };
        for (const fields of [{}, ...Array(poorRun).fill(poor)]) {
          const clocks = clocksAt(1000 * second++);
          const metres = 1200 - 1.4 * second;
          const lat = SPOT.lat - (metres + noise) / 111_195;
          track = withReading(
            track,
            reading({ lat, accuracy, fixAt: clocks.now, ...fields }),
            clocks,
          );
          const signal: any = signalOf(track, clocks);
          expect(signal.kind).toBe("good");
          const next = steadyDistance(shown, signal.fix, SPOT);
          expect(next).toBeLessThanOrEqual(shown ?? Infinity);
          expect(Math.abs(next - metres)).toBeLessThan(20);
          shown = next;
        }
      }
    });
    fc.assert(walk, { seed: 7, numRuns: 20 });
  });
});
