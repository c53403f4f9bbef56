import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { expect, test } from "vitest";

import { change, Client, newCouple, pair, PASSWORD } from "../support/client";
import { listen } from "../support/live";
import { upload } from "../support/photos";
import { CAFE, DINNER, NOTE, SPOT } from "../support/samples";
import { serverForFile } from "../support/server";

const server = serverForFile();
const MARKER = /MARK-\d+/g;
let notesHidden = 0;

/** Keeps everything that the server ever said to this user. */
class Witness extends Client {
  heard: string[] = [];

  override async call(...request: Parameters<Client["call"]>) {
    const reply = await super.call(...request);
    this.heard.push(JSON.stringify([...reply.headers]) + reply.bytes.toString("latin1"));
    return reply;
  }
}

const send = (user, ...changes) =>
  user.post("/sync", { coupleId: user.coupleId, sentAt: new Date().toISOString(), changes });

async function hide(world, author, { withPhoto = false, atPlace = false, isStored = true }) {
  const marker = `MARK-${++notesHidden}`;
  const note = { id: randomUUID(), photoId: randomUUID(), withPhoto, marker, author, opener: null };
  world.notes.push(note);
  const placeId = randomUUID();
  const fields = {
    title: marker,
    body: `Dear ${marker}.`,
    ...(atPlace ? { placeId } : SPOT),
    ...(withPhoto && { photoId: note.photoId }),
  };
  await send(author, change("put", "place", placeId, CAFE), change("put", "note", note.id, fields));
  if (withPhoto && isStored) await upload(author, { id: note.photoId, noteId: note.id });
}

// Each gets the acting user, one of the notes so far, and the world.
const STEPS = {
  hide: (user, _, world) => hide(world, user, {}),
  hideAtPlace: (user, _, world) => hide(world, user, { atPlace: true, withPhoto: true }),
  hideUnfinished: (user, _, world) => hide(world, user, { withPhoto: true, isStored: false }),
  hideInvalid: (user, note) =>
    user === note.author &&
    send(user, change("put", "note", randomUUID(), { title: note.marker.repeat(20) })),
  async open(user, note, world) {
    const { status } = await user.openNote(note.id, SPOT);
    const isRecipient = world.partnerOf.get(note.author) === user;
    if (status === 200 && isRecipient) note.opener = user;
  },
  openFar: (user, note) => user.openNote(note.id, { ...SPOT, lat: 37.5572 }),
  openStale: (user, note) => user.openNote(note.id, { ...SPOT, fixAt: Date.now() - 31_000 }),
  openRough: (user, note) => user.openNote(note.id, { ...SPOT, accuracy: 2500 }),
  openMalformed: (user, note) => user.openNote(note.id, { lat: null, status: "opened" }),
  overwrite: (user, note) => send(user, change("put", "note", note.id, NOTE)),
  forceOpen: (user, note) => send(user, change("put", "note", note.id, { status: "opened" })),
  remove: (user, note) => send(user, change("delete", "note", note.id)),
  borrowPhoto: (user, note) =>
    send(user, change("put", "note", randomUUID(), { ...NOTE, photoId: note.photoId })),
  cover: (user, note) =>
    send(user, change("put", "couple", user.coupleId, { albumCoverPhotoId: note.photoId })),
  referTo: (user, note) =>
    send(
      user,
      change("put", "comment", randomUUID(), { entryId: note.id, text: "Hm" }),
      change("put", "entry", randomUUID(), { ...DINNER, placeId: note.id }),
      change("put", "entry", note.id, DINNER),
      change("put", "entry", randomUUID(), DINNER),
    ),
  upload: (user, note) => upload(user, { id: note.photoId, noteId: note.id }),
  async uploadToAlbum(user, note) {
    const [placeId, memoryId] = [randomUUID(), randomUUID()];
    const memory = { placeId, visitDate: "2027-01-05" };
    await send(
      user,
      change("put", "place", placeId, CAFE),
      change("put", "memory", memoryId, memory),
    );
    await upload(user, { id: note.photoId, memoryId, position: 0 });
  },
  async pullSince(user) {
    user.cursor = (await user.get(`/sync?since=${user.cursor ?? "unusable"}`)).body.cursor;
  },
  look: (user) =>
    Promise.all(
      ["/me", "/health", "/places/nearby?lat=37.55&lon=127", "/places/search?q=MARK-"].map((path) =>
        user.get(path),
      ),
    ),
  async signInAgain(user) {
    const { token } = (await user.post("/auth/signin", { email: user.email, password: PASSWORD }))
      .body;
    await Object.assign(new Witness(server, token), { heard: user.heard }).post("/auth/signout");
  },
  async partAndReturn(user, _, world) {
    await user.post("/pair/leave");
    await checkEveryone(world);
    await pair(user, world.partnerOf.get(user));
  },
};

async function checkEveryone({ users, notes, sockets }, about = notes[0]) {
  const checks = users.map(async (user) => {
    const mayRead = (note) => note.author === user || note.opener === user;
    await user.get("/sync");
    for (const size of about.withPhoto && !mayRead(about) ? ["thumb", "full"] : []) {
      expect((await user.get(`/photos/${about.photoId}?size=${size}`)).status).toBe(404);
    }
    const allowed = notes.filter(mayRead).map(({ marker }) => marker);
    const seen = user.heard.splice(0).join().match(MARKER) ?? [];
    expect(seen.filter((marker) => !allowed.includes(marker))).toEqual([]);
    return seen.length;
  });
  const sightings = await Promise.all(checks);
  expect(
    sockets.flatMap((live) => live.messages).filter((text) => text !== '{"changed":true}'),
  ).toEqual([]);
  expect(server.logLines.join()).not.toMatch(MARKER);
  return sightings;
}

test("no sequence of calls shows a note's words or photo before a valid open", async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(2), fc.nat());
  const stepsTaken = new Set();
  let validOpens = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
      const couples = await Promise.all([newCouple(server), newCouple(server)]);
      const [ana, ben, cy, di] = couples
        .flat()
        .map((user) => Object.assign(new Witness(server), user));
      const users = [ana, ben, cy];
      const partnerOf = new Map([
        [ana, ben],
        [ben, ana],
        [cy, di],
      ]);
      const world = {
        users,
        partnerOf,
        notes: [] as any[],
        sockets: await Promise.all(users.map(listen)),
      };
      await hide(world, ana, { withPhoto: true });
      // The markers can be seen at all: the author's own pull has them.
      expect(await checkEveryone(world)).toEqual([2, 0, 0]);

      for (const [name, actor, pick] of steps) {
        const note = world.notes[pick % world.notes.length];
        await STEPS[name](users[actor], note, world);
        await checkEveryone(world, note);
        stepsTaken.add(name);
      }
      validOpens += world.notes.filter((note) => note.opener).length;
      await ana.call("DELETE", "/me", { password: PASSWORD });
      await checkEveryone({ ...world, users: [ben, cy] });
      for (const { socket } of world.sockets) socket.close();
    }),
    { seed: 20270106, numRuns: 24, endOnFailure: true },
  );
  expect(stepsTaken.size).toBe(Object.keys(STEPS).length);
  expect(validOpens).toBeGreaterThan(0);
});
