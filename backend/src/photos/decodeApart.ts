import { fork } from "node:child_process";
import { once } from "node:events";

import type { JpegOptions, SharpOptions } from "sharp";

import { keepingLean } from "../garbage";
import { Refusal } from "../http/refusal";

export interface Job {
  /** A path, or the bytes of anything but a HEIC file. */
  source: string | Buffer;
  /** Which image of a HEIC file. Left out for any other kind. */
  heicPage?: number;
  options: SharpOptions;
  longSide: number;
  encoding: JpegOptions;
}

export interface Decoded {
  /** The size before shrinking. */
  width: number;
  height: number;
  /** Upright and in sRGB, but for a HEIC's, which is still in the file's own colour space. */
  jpeg: Buffer;
}

/** The HEIC decoder's ceiling. A 50 MB file of 48 megapixels at 10 bits needs nearly all of it. */
const DECODER_MEGABYTES = 600;
const WASM_PAGE_BYTES = 65_536;

/**
 * Shrinks an image in a process of its own, or gives null if it is damaged. A thread would not do:
 * its memory stays with the allocator long after its work has ended.
 */
export async function decodeApart(job: Job): Promise<Decoded | null> {
  const worker = fork(new URL("./decodeWorker.js", import.meta.url), [], {
    execArgv: [`--wasm-max-mem-pages=${Math.floor((DECODER_MEGABYTES * 1e6) / WASM_PAGE_BYTES)}`],
    serialization: "advanced",
    // The decoder prints its complaints about damaged files to standard output.
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const replies: { image: Decoded | null; ranOutOfMemory?: boolean }[] = [];
  worker.on("message", (reply: (typeof replies)[number]) => replies.push(reply));
  // A worker that is gone before it hears is reported below.
  worker.send(job, () => {});
  const [code, signal] = await keepingLean(once(worker, "close"));
  if (!replies[0]) throw new Error(`The decoder ended with ${signal ?? code}.`);
  const { image, ranOutOfMemory } = replies[0];
  if (image || !ranOutOfMemory) return image;
  throw new Refusal(
    "too_large",
    `A HEIC photo can unpack to at most ${DECODER_MEGABYTES} MB. Save it as an ordinary JPEG.`,
  );
}
