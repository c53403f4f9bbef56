import type { Client } from "./client";

export const SPOT = { lat: 37.55, lon: 127 };
export const CAFE = { name: "Café Brisa", category: "cafe", ...SPOT };
export const NOTE = { title: "Look up", body: "I love this corner.", ...SPOT };
export const DINNER = {
  title: "Dinner",
  start: "2027-05-20T18:00:00.000Z",
  end: "2027-05-20T20:00:00.000Z",
  allDay: false,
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
