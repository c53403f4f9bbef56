import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { selectRefusedChanges, selectUploads } from "@/store/view/queue";

import { signUpCouple } from "../../support/apiUser";
import { standIn, tinyJpeg } from "../phones";
import { DEEDS } from "./deeds";
import { faultyPhone } from "./faultyPhone";
import { createLedger } from "./ledger";
import { MISHAPS } from "./mishaps";
import { seededChoices } from "./random";

// SEEDS=1-5000 runs more, and SEEDS=17-17 replays one.
const [FIRST_SEED, LAST_SEED] = (process.env.SEEDS ?? "1-200").split("-").map(Number);
const STEPS = 45;
const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [0, -300_000, 7 * HOUR_MS, -400 * 24 * HOUR_MS];

const backend = standIn();
beforeAll(() => void vi.useFakeTimers({ toFake: ["Date"], now: Date.UTC(2030, 0, 1) }));
afterAll(() => void vi.useRealTimers());

/** Does what a person would to get back to the tabs, which the faults may not allow. */
async function reopen(phone) {
  if (!phone.isAlive()) phone.boot();
  else if (phone.state().session.phase === "blocked") void phone.journal.start();
  await phone.idle();
  if (phone.state().session.phase === "signedOut") {
    const { email, password } = phone.user;
    phone.journal.signIn({ email, password }).catch(() => {});
    await phone.idle();
  }
}

async function tryToOpenNote({ phone, space, random }, ledger) {
  const note = random.pick(phone.all("note").filter((each) => each.recipientId === phone.user.id));
  if (!note) return;
  const fix = { lat: 41, lon: -8, accuracy: 10, fixAt: Date.now() };
  await space.api.openNote(note.id, fix).then(
    (reply) => {
      ledger.opened.add(note.id);
      space.receive([reply.note]);
    },
    () => {},
  );
}

async function takeStep(scene, ledger) {
  const { phone, random } = scene;
  if (random.chance(25)) phone.heal();
  await reopen(phone);
  const space = phone.journal.space();
  const roll = random.below(100);
  if (roll < 25 || !space) {
    await random.pick(Object.values(MISHAPS))(scene);
  } else if (roll < 30) {
    await tryToOpenNote({ ...scene, space }, ledger);
  } else if (roll < 45) {
    phone.fireTimers();
    void phone.journal.sync();
  } else {
    const save = await random.pick(Object.values(DEEDS))({ ...scene, space });
    const wasSaved =
      save &&
      (await space.save(save).then(
        () => true,
        () => false,
      ));
    if (wasSaved) ledger.note(phone.user.id, save);
  }
  await phone.runFor(random.chance(15) ? 1 + random.below(8) : Infinity);
}

async function calmDown(phones) {
  for (const phone of phones) {
    phone.heal();
    phone.boot();
  }
  // The first round finds revoked tokens, the second sends, and the third hears the others.
  for (const phone of [...phones, ...phones, ...phones]) {
    await reopen(phone);
    const space = phone.journal.space();
    for (const { photo } of selectUploads(phone.state())) await space.retryUpload(photo.id);
    for (const { changeId } of selectRefusedChanges(phone.state()))
      await space.discardRefused(changeId);
    void phone.journal.sync();
    await phone.idle();
  }
}

const sorted = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
const cached = (phone) =>
  sorted(
    Object.values<Map<string, any>>(phone.state().cache.tables).flatMap((table) => [
      ...table.values(),
    ]),
  );
const sameNews = (a) => (b) =>
  a.kind === b.kind && a.subjectId === b.subjectId && a.text === b.text;

async function expectMatchesServer(phone) {
  const records = await phone.user.records();
  const notifications = records.filter(({ type }) => type === "notification");
  const journal = sorted(records.filter(({ type }) => type !== "notification"));
  expect(phone.state().work.batches).toEqual([]);
  expect(cached(phone)).toEqual(journal);
  for (const shown of phone.seen.notifications) {
    const times = phone.seen.notifications.filter(sameNews(shown)).length;
    expect(times, shown.text).toBeLessThanOrEqual(notifications.filter(sameNews(shown)).length);
  }

  // What is on disk must be the same, with no help from the server.
  Object.assign(phone.switches, { offline: true, only: () => true });
  phone.boot();
  await phone.idle();
  expect(phone.state().work.batches).toEqual([]);
  expect(cached(phone)).toEqual(journal);
  expect([...phone.files.keys()].filter((path) => path.startsWith("work/"))).toEqual([]);
  return journal;
}

const seeds = Array.from({ length: LAST_SEED - FIRST_SEED + 1 }, (_, index) => FIRST_SEED + index);

it.each(seeds)("three devices agree and nothing is lost, seed %i", async (seed) => {
  const random = seededChoices(seed);
  const { ana, ben } = await signUpCouple(backend.url());
  const phones = [ana, ana, ben].map((user) =>
    faultyPhone(backend.url(), user, random.pick(CLOCK_ERRORS_MS)),
  );
  const ledger = createLedger();
  const image = await tinyJpeg();

  for (let step = 0; step < STEPS; step++) {
    await takeStep({ phone: random.pick(phones), random, image, word: `word ${step}` }, ledger);
    vi.setSystemTime(Date.now() + 60_000);
  }
  await calmDown(phones);

  const aliases = Object.assign({}, ...phones.map((phone) => phone.learnedAliases));
  const [anas, , bens] = await Promise.all(phones.map(expectMatchesServer));
  const shared = (records) =>
    records
      .filter(({ type }) => type !== "user")
      .map(({ title, body, photoId, openedAt, ...rest }) =>
        rest.type === "note" ? rest : { title, ...rest },
      );
  expect(shared(anas)).toEqual(shared(bens));
  const bensNotes = bens.filter((record) => record.type === "note" && record.authorId === ben.id);
  ledger.check([...anas, ...bensNotes], (id) => aliases[id] ?? id);
});
