import { fork } from "node:child_process";
import { once } from "node:events";

import { PHOTO_LIMITS } from "@date-record/core/limits";

import { Refusal } from "../http/refusal";

export interface DecodedHeic {
  /** The size before shrinking. */
  width: number;
  height: number;
  /** Upright and all but lossless, still in the file's own colour space. */
  jpeg: Buffer;
}

/** With the process itself and the file, this comes to about the memory that photos may use. */
const DECODER_MEGABYTES = 540;
const WASM_PAGE_BYTES = 65_536;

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
    execArgv: [`--wasm-max-mem-pages=${Math.floor((DECODER_MEGABYTES * 1e6) / WASM_PAGE_BYTES)}`],
    serialization: "advanced",
    // The decoder prints its complaints about damaged files to standard output.
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const replies: { image: DecodedHeic | null; ranOutOfMemory: boolean }[] = [];
  worker.on("message", (reply: (typeof replies)[number]) => replies.push(reply));
  const [code, signal] = await once(worker, "close");
  if (!replies[0]) throw new Error(`The HEIC decoder ended with ${signal ?? code}.`);
  const { image, ranOutOfMemory } = replies[0];
  if (image || !ranOutOfMemory) return image;
  throw new Refusal(
    "too_large",
    `A HEIC photo can unpack to at most ${DECODER_MEGABYTES} MB. Save it as an ordinary JPEG.`,
  );
}
