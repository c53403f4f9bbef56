import { randomBytes, randomUUID } from "node:crypto";

import type { PairCodeReply } from "@date-record/core/api/replies";
import { chooseQuestions } from "@date-record/core/questions/choose";
import type { Couple } from "@date-record/core/records/types";

import { Partner } from "./partner";
import { drawPicture } from "./pictures/draw";
import {
  ALBUM_COVER,
  LOCKED_NOTES,
  MEMORIES,
  OPENED_NOTE,
  PLACES,
  PLANS,
  SPECIAL_DAYS,
  type PlaceKey,
  type SampleMemory,
  type SampleNote,
  type SamplePlan,
  type Who,
} from "./samples";

export type DemoCouple = Record<Who, Partner>;

interface Journal extends DemoCouple {
  placeIds: Record<PlaceKey, string>;
}

const BOTH = ["ana", "ben"] as const;
const OTHER = { ana: "ben", ben: "ana" } as const;
const DAYS_TOGETHER = 1400;

/** On this machine's clock, which is also the browser's. */
function localTime(inDays: number, hour: number): Date {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + inDays, hour);
}

/** Sweden writes its dates as YYYY-MM-DD. */
const localDate = (inDays: number): string => localTime(inDays, 12).toLocaleDateString("sv-SE");

async function pairUp(serverUrl: string): Promise<DemoCouple> {
  const password = randomBytes(5).toString("hex");
  const ana = new Partner(serverUrl, "Ana", password);
  const ben = new Partner(serverUrl, "Ben", password);
  await Promise.all([ana.signUp(), ben.signUp()]);
  const startDate = localDate(-DAYS_TOGETHER);
  const { code } = await ana.post<PairCodeReply>("/pair/code", { startDate });
  const { couple } = await ben.post<{ couple: Couple }>("/pair/join", { code });
  ana.coupleId = ben.coupleId = couple.id;
  return { ana, ben };
}

async function remember(journal: Journal, sample: SampleMemory): Promise<void> {
  const { author, daysAgo, text, answers } = sample;
  const placeId = journal.placeIds[sample.place];
  const visitDate = localDate(-daysAgo);
  const memoryId = await journal[author].create("memory", { placeId, visitDate, text }, daysAgo);
  for (const [position, scene] of sample.pictures.entries()) {
    const id = randomUUID();
    await journal[author].upload({ id, memoryId, position }, await drawPicture(scene));
    if (scene === ALBUM_COVER) {
      await journal[author].put("couple", journal[author].coupleId, { albumCoverPhotoId: id });
    }
  }

  const history = { asked: [], turn: 0, keep: Object.keys(answers) };
  for (const who of BOTH) {
    for (const question of chooseQuestions(PLACES[sample.place], history)) {
      const answer = answers[question.questionKey]?.[who] ?? "";
      // The author's skipped questions are stored too, so that the partner gets the same three.
      if (!answer && who !== author) continue;
      await journal[who].create("answer", { memoryId, ...question, answer }, daysAgo);
    }
    const stars = sample.stars[who];
    if (stars) await journal[who].create("rating", { placeId, stars }, daysAgo);
  }
}

async function hide(journal: Journal, sample: SampleNote): Promise<string> {
  const { title, body, picture } = sample;
  const author = journal[sample.author];
  const photoId = randomUUID();
  const fields = { title, body, placeId: journal.placeIds[sample.place] };
  const noteId = await author.create(
    "note",
    { ...fields, ...(picture && { photoId }) },
    sample.daysAgo,
  );
  if (picture) await author.upload({ id: photoId, noteId }, await drawPicture(picture));
  return noteId;
}

async function plan(journal: Journal, sample: SamplePlan): Promise<void> {
  const { author, title, inDays, hour, place, comment } = sample;
  const edge = (hoursLater: number): string =>
    hour === undefined ? localDate(inDays) : localTime(inDays, hour + hoursLater).toISOString();
  const entryId = await journal[author].create("entry", {
    title,
    start: edge(0),
    end: edge(2),
    allDay: hour === undefined,
    placeId: place && journal.placeIds[place],
    isAppointment: place !== undefined,
  });
  if (comment) await journal[OTHER[author]].create("comment", { entryId, text: comment });
}

/** Fills an empty server with a couple and their journal, through the public API alone. */
export async function seed(serverUrl: string): Promise<DemoCouple> {
  const couple = await pairUp(serverUrl);
  const placeIds = await Promise.all(
    Object.entries(PLACES).map(async ([key, place]) => [
      key,
      await couple.ana.create("place", place),
    ]),
  );
  const journal: Journal = { ...couple, placeIds: Object.fromEntries(placeIds) };

  await Promise.all(MEMORIES.map((memory) => remember(journal, memory)));
  for (const sample of PLANS) await plan(journal, sample);
  for (const { kind, title, inDays } of SPECIAL_DAYS) {
    // Four years back, so that 29 February is a date then too.
    const date = localDate(inDays).replace(/^\d+/, (year) => String(Number(year) - 4));
    await couple.ana.create("specialDay", { kind, title, date, repeatsYearly: true });
  }

  const found = await hide(journal, OPENED_NOTE);
  const { lat, lon } = PLACES[OPENED_NOTE.place];
  const fix = { lat, lon, accuracy: 10, fixAt: Date.now() };
  await journal[OTHER[OPENED_NOTE.author]].post(`/notes/${found}/open`, fix);
  for (const note of LOCKED_NOTES) await hide(journal, note);
  return couple;
}
