import pLimit from "p-limit";

/** What the photos and long requests in work may hold together, so that the server fits 1 GB. */
export const ROOM_BYTES = 640_000_000;
/** What a second decoder's process holds beside its photo: about 100 MB, and a margin. */
const DECODER_BYTES = 140_000_000;

// sharp shares Node's four pool threads with file reads and password hashing, so two stay free.
const halves = pLimit(2);
/** Two that each held one half would wait for the other for ever. */
const bothHalves = pLimit(1);

/** Runs `work`, which holds about `bytes` of memory, once there is room for it. */
export function whenThereIsRoom<T>(bytes: number, work: () => Promise<T>): Promise<T> {
  if (2 * bytes + DECODER_BYTES <= ROOM_BYTES) return halves(work);
  return bothHalves(() => halves(() => halves(work)));
}
