import type { WritableFields } from "@date-record/core/records/fields";

import type { Scene } from "./pictures/draw";

// The names in Porto are invented.

export const PLACES = {
  lookout: { name: "Varanda do Sol", category: "attraction", lat: 41.1409, lon: -8.6094 },
  cafe: { name: "Café Maré Alta", category: "cafe", lat: 41.147, lon: -8.6066 },
  tavern: { name: "Tasca do Gato Azul", category: "restaurant", lat: 41.1432, lon: -8.6151 },
  garden: { name: "Jardim das Cartas", category: "park", lat: 41.1478, lon: -8.6251 },
  bar: { name: "Adega Meia-Lua", category: "bar", lat: 41.1502, lon: -8.6147 },
  paris: { name: "Paris", category: "travel", lat: 48.8566, lon: 2.3522 },
  amsterdam: { name: "Amsterdam", category: "travel", lat: 52.3676, lon: 4.9041 },
  lisbon: { name: "Lisbon", category: "travel", lat: 38.7223, lon: -9.1393 },
  tuscany: { name: "Vigna dei Due", category: "restaurant", lat: 43.3188, lon: 11.3308 },
  lighthouse: { name: "Far de la Sirena", category: "attraction", lat: 39.9611, lon: 3.2122 },
} satisfies Record<string, WritableFields<"place">>;

export type PlaceKey = keyof typeof PLACES;
export type Who = "ana" | "ben";
type Stars = WritableFields<"rating">["stars"];

export interface SampleMemory {
  place: PlaceKey;
  author: Who;
  daysAgo: number;
  pictures: Scene[];
  text: string;
  stars: Partial<Record<Who, Stars>>;
  /** By question key. */
  answers: Record<string, Partial<Record<Who, string>>>;
}

export const MEMORIES: SampleMemory[] = [
  {
    place: "lookout",
    author: "ana",
    daysAgo: 1,
    pictures: ["bridge"],
    text: "We meant to stay five minutes, and stayed until the lamps came on.",
    stars: { ana: 5, ben: 5 },
    answers: {
      "attraction.laugh": { ana: "The gull that took Ben's pastry.", ben: "I gave it willingly." },
      "attraction.photo": { ana: "The whole terrace clapping for the sunset." },
      "attraction.tip": { ben: "Take the stairs, and one big scarf." },
    },
  },
  {
    place: "cafe",
    author: "ben",
    daysAgo: 2,
    pictures: ["coffee"],
    text: "Rain outside, the crossword inside. We got eleven across.",
    stars: { ana: 5, ben: 4 },
    answers: {
      "cafe.order": { ben: "Two milky coffees and a tart each.", ana: "And then half of his." },
      "cafe.seat": { ben: "The tiled table by the window." },
    },
  },
  {
    place: "bar",
    author: "ana",
    daysAgo: 3,
    pictures: ["wine"],
    text: "One candle, two glasses, and a guitarist who knew our song.",
    stars: { ana: 4, ben: 5 },
    answers: {
      "bar.toast": { ana: "To the new keys.", ben: "To never carrying that sofa again." },
    },
  },
  {
    place: "tavern",
    author: "ben",
    daysAgo: 5,
    pictures: ["sardines", "riverside"],
    text: "Six tables and no menu. The owner decided for us.",
    stars: { ana: 3, ben: 5 },
    answers: { "restaurant.bite": { ben: "The first sardine.", ana: "The bread, honestly." } },
  },
  {
    place: "amsterdam",
    author: "ana",
    daysAgo: 24,
    pictures: ["canal"],
    text: "We counted bridges on the way back, and lost count at nineteen.",
    stars: { ana: 5, ben: 4 },
    answers: { "travel.mishap": { ana: "The tandem." } },
  },
  {
    place: "lisbon",
    author: "ben",
    daysAgo: 33,
    pictures: ["tram"],
    text: "Rode the tram to the end of the line, just to see what was there.",
    stars: { ben: 4 },
    answers: { "travel.lost": { ben: "A shop that sells only gloves." } },
  },
  {
    place: "tuscany",
    author: "ana",
    daysAgo: 96,
    pictures: ["vineyards"],
    text: "Lunch began at one and ended at sunset.",
    stars: { ana: 5, ben: 5 },
    answers: { "restaurant.home": { ana: "The pici, if we can roll them." } },
  },
  {
    place: "lighthouse",
    author: "ben",
    daysAgo: 150,
    pictures: ["lighthouse"],
    text: "Salt on everything. Worth every hairpin bend.",
    stars: { ana: 4, ben: 5 },
    answers: { "attraction.stare": { ben: "The sea, turning from green to gold." } },
  },
  {
    place: "garden",
    author: "ana",
    daysAgo: 270,
    pictures: ["garden"],
    text: "Petals in the picnic, and neither of us minded.",
    stars: { ana: 5, ben: 4 },
    answers: { "park.spot": { ana: "Under the biggest camellia." } },
  },
  {
    place: "paris",
    author: "ben",
    daysAgo: 320,
    pictures: ["tower"],
    text: "We pretended not to be waiting for it to sparkle.",
    stars: { ana: 5, ben: 4 },
    answers: { "travel.taste": { ben: "Warm bread at midnight." } },
  },
];

export const ALBUM_COVER: Scene = "riverside";

export interface SampleNote {
  place: PlaceKey;
  author: Who;
  daysAgo: number;
  title: string;
  body: string;
  picture?: Scene;
}

/** Already found. */
export const OPENED_NOTE: SampleNote = {
  place: "garden",
  author: "ben",
  daysAgo: 12,
  picture: "garden",
  title: "Our bench",
  body: "This is where I first thought: I'd like a great many more afternoons like this one. I still think it every day.",
};

/** The one that the demo says how to open. */
export const NOTE_TO_FIND: SampleNote = {
  place: "cafe",
  author: "ben",
  daysAgo: 2,
  picture: "coffee",
  title: "Order two",
  body: "If you're reading this, you came here without me. Order two anyway. I'm on my way.",
};

export const LOCKED_NOTES: SampleNote[] = [
  NOTE_TO_FIND,
  {
    place: "lookout",
    author: "ben",
    daysAgo: 1,
    title: "Look left",
    body: "The yellow house with the crooked balcony. One day?",
  },
  {
    place: "tavern",
    author: "ana",
    daysAgo: 4,
    title: "A confession",
    body: "I don't like sardines. I like watching you eat them.",
  },
];

export interface SamplePlan {
  author: Who;
  title: string;
  inDays: number;
  /** Two hours from this local hour; all day without it. */
  hour?: number;
  place?: PlaceKey;
  /** The partner's. */
  comment?: string;
}

export const PLANS: SamplePlan[] = [
  {
    author: "ben",
    title: "Dinner at our table",
    inDays: 0,
    hour: 20,
    place: "tavern",
    comment: "I'll come straight from work.",
  },
  { author: "ana", title: "Flower market", inDays: 0, hour: 10 },
  { author: "ana", title: "Fado night", inDays: 3, hour: 21, place: "bar", comment: "Booked!" },
  { author: "ben", title: "Picnic, if it's dry", inDays: 10, hour: 13, place: "garden" },
  { author: "ana", title: "Train to Lisbon", inDays: 17, place: "lisbon" },
  { author: "ben", title: "Crossword and coffee", inDays: -2, hour: 11, place: "cafe" },
];

export const SPECIAL_DAYS = [
  { kind: "anniversary", title: "Our first date", inDays: 8 },
  { kind: "custom", title: "The day we got the keys", inDays: 21 },
] as const;
