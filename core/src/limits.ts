const MEGABYTE = 1024 * 1024;

/** Longest allowed texts, in code points. */
export const TEXT_LIMITS = {
  nickname: 20,
  email: 254,
  password: 256,
  placeName: 80,
  sourceRef: 100,
  memoryText: 2000,
  questionKey: 100,
  questionText: 500,
  answer: 500,
  noteTitle: 40,
  noteBody: 1000,
  entryTitle: 60,
  comment: 500,
  specialDayTitle: 100,
  searchQuery: 200,
} as const;

export const MIN_PASSWORD_LENGTH = 8;

export const PHOTO_LIMITS = {
  bytes: 50 * MEGABYTE,
  pixels: 210_000_000,
  heicPixels: 51_000_000,
  perMemory: 10,
} as const;

export const SYNC_LIMITS = { changes: 500, bytes: 8 * MEGABYTE } as const;

export const PAIR_CODE_LENGTH = 6;
export const PAIR_CODE_LIFETIME_HOURS = 24;
export const DAYS_KEPT_AFTER_UNPAIRING = 30;
