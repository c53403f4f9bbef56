import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { openDatabase } from "../../src/db/open";
import { SavedPlaces } from "../../src/places/saved";
import { newCouple, pair } from "../support/client";
import { CAFE } from "../support/samples";
import { serverForFile } from "../support/server";

const server = serverForFile();

/** Kept on a connection of its own, as by a second server. */
async function watchedCouple() {
  const [ana, ben] = await newCouple(server);
  const db = await openDatabase(server.config);
  onTestFinished(() => db.close());
  const saved = new SavedPlaces(db.read);
  const listOf = (places) => places.map(({ id, name }) => `${name} ${id}`).sort();
  async function expectCurrent() {
    const pulled = listOf(await ana.all("place"));
    const asked = await Promise.all([1, 2].map(() => saved.of(ana.coupleId)));
    expect(asked.map(listOf)).toEqual([pulled, pulled]);
  }
  return { ana, ben, db, expectCurrent };
}

test("the kept places follow every addition, merge, edit, deletion and return", async () => {
  const { ana, ben, expectCurrent } = await watchedCouple();
  const ids = Array.from({ length: 12 }, () => randomUUID());
  const steps = {
    put: (id, name) => ana.put("place", id, { ...CAFE, name }),
    remove: (id) => ben.remove("place", id),
    async bringBack(placeId) {
      const { id } = await ben.put("memory", randomUUID(), { placeId, visitDate: "2027-01-05" });
      await ben.remove("memory", id);
    },
    async partAndReturn() {
      await ana.post("/pair/leave");
      await pair(ben, ana);
    },
  };
  const step = fc.tuple(
    fc.constantFrom("put", "put", "remove", "bringBack", "partAndReturn"),
    fc.constantFrom(...ids),
    fc.constantFrom(..."ABCDEF"),
    fc.boolean(),
  );
  for (const [kind, id, name, isAsked] of fc.sample(step, { seed: 1, numRuns: 80 })) {
    await steps[kind](id, name);
    if (isAsked) await expectCurrent();
  }
});

test("places that a restore took away are gone, although the journal has grown past them", async () => {
  const { ana, db, expectCurrent } = await watchedCouple();
  const lost = await ana.create("place", CAFE);
  await expectCurrent();
  await db.write(async ({ sql }) => {
    await sql.deleteFrom("records").where("id", "=", lost).execute();
    await sql.updateTable("journal_marks").set({ stamp: "0123456789ab" }).execute();
  });
  await ana.create("place", { ...CAFE, name: "Since" });
  await expectCurrent();
});
