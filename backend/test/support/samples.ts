import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import type { Client } from "./client";
import { upload } from "./photos";

export const SPOT = { lat: 37.55, lon: 127 };
export const CAFE = { name: "Café Brisa", category: "cafe", ...SPOT };
export const NOTE = { title: "Look up", body: "I love this corner.", ...SPOT };
export const DINNER = {
  title: "Dinner",
  start: "2027-05-20T18:00:00.000Z",
  end: "2027-05-20T20:00:00.000Z",
  allDay: false,
};
export const SPECIAL_DAY = {
  kind: "custom",
  title: "Keys",
  date: "2026-03-01",
  repeatsYearly: true,
};
export const QUESTION = { questionKey: "cafe.order", questionText: "What did you order?" };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export async function createMemory(author: Client, text = "Window seat.") {
  const placeId = await author.create("place", CAFE);
  const memoryId = await author.create("memory", { placeId, visitDate: "2027-01-05", text });
  return { placeId, memoryId };
}

/** A record of every type that can be created, each with `words` in its text. */
export async function fillJournal(author: Client, words: string) {
  const place = await author.create("place", { ...CAFE, name: words });
  const memory = await author.create("memory", {
    placeId: place,
    visitDate: "2027-01-05",
    text: words,
  });
  const entry = await author.create("entry", { ...DINNER, title: words });
  const [photo, notePhoto] = [randomUUID(), randomUUID()];
  const note = await author.create("note", { ...NOTE, body: words, photoId: notePhoto });
  expect((await upload(author, { id: photo, memoryId: memory, position: 0 })).status).toBe(200);
  expect((await upload(author, { id: notePhoto, noteId: note })).status).toBe(200);
  const ids = {
    place,
    memory,
    entry,
    note,
    photo,
    answer: await author.create("answer", { memoryId: memory, ...QUESTION, answer: words }),
    rating: await author.create("rating", { placeId: place, stars: 5 }),
    comment: await author.create("comment", { entryId: entry, text: words }),
    specialDay: await author.create("specialDay", { ...SPECIAL_DAY, title: words }),
  };
  return { ids, notePhoto };
}
