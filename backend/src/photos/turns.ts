import pLimit from "p-limit";

/** What all the photos being worked on may hold together, so that the server stays within 1 GB. */
export const PHOTO_MEMORY_BYTES = 640_000_000;

// sharp shares Node's four pool threads with file reads and password hashing, so two stay free.
const halves = pLimit(2);
/** Two that each held one half would wait for the other for ever. */
const bothHalves = pLimit(1);

/** Runs `work`, which holds about `bytes` of memory, once there is room for it. */
export function whenThereIsRoom<T>(bytes: number, work: () => Promise<T>): Promise<T> {
  if (bytes <= PHOTO_MEMORY_BYTES / 2) return halves(work);
  return bothHalves(() => halves(() => halves(work)));
}
