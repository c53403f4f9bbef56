import { fork } from "node:child_process";
import { once } from "node:events";

import { PHOTO_LIMITS } from "@date-record/core/limits";

export interface DecodedHeic {
  /** The size before shrinking. */
  width: number;
  height: number;
  /** Upright and all but lossless, still in the file's own colour space. */
  jpeg: Buffer;
}

/**
 * One image of a HEIC file, or null if it is damaged. sharp's build has no HEVC decoder, and this
 * one blocks for seconds. It runs in a process of its own: a thread's memory stays with the
 * allocator long after the thread has ended.
 */
export async function decodeHeic(
  path: string,
  page: number,
  longSide: number,
): Promise<DecodedHeic | null> {
  const job = JSON.stringify({ path, page, longSide, maxPixels: PHOTO_LIMITS.heicPixels });
  const worker = fork(new URL("./heicWorker.js", import.meta.url), [job], {
    execArgv: [],
    serialization: "advanced",
    // The decoder prints its complaints about damaged files to standard output.
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const replies: { image: DecodedHeic | null }[] = [];
  worker.on("message", (reply: (typeof replies)[number]) => replies.push(reply));
  const [code, signal] = await once(worker, "close");
  if (!replies[0]) throw new Error(`The HEIC decoder ended with ${signal ?? code}.`);
  return replies[0].image;
}
