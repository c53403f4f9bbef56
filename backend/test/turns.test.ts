import { setTimeout as pause } from "node:timers/promises";

import fc from "fast-check";
import { expect, test } from "vitest";

import { ROOM_BYTES, whenThereIsRoom } from "../src/turns";

test("all work gets its turn, failed or not, and together never passes the budget", async () => {
  const job = fc.record({ percent: fc.integer({ min: 1, max: 100 }), fails: fc.boolean() });
  const property = fc.asyncProperty(fc.array(job, { maxLength: 8 }), async (jobs) => {
    let [held, most] = [0, 0];
    const turns = jobs.map(({ percent, fails }) =>
      whenThereIsRoom((ROOM_BYTES * percent) / 100, async () => {
        most = Math.max(most, (held += percent));
        await pause(percent % 3);
        held -= percent;
        if (fails) throw new Error("Damaged");
      }),
    );
    const outcomes = (await Promise.allSettled(turns)).map(({ status }) => status === "rejected");
    expect(outcomes).toEqual(jobs.map(({ fails }) => fails));
    expect(most).toBeLessThanOrEqual(100);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
