import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

// Left to itself, V8 keeps what a long request is done with while a photo needs the same room.

setFlagsFromString("--expose-gc");
const gc = runInNewContext("gc") as (options?: { type: "minor" }) => void;

const SWEEP_EVERY_BYTES = 2_000_000;
let unsweptBytes = 0;

/** Holds the server up for some tens of milliseconds. */
export const collectGarbage = (): void => gc();

/** Passes chunks on, and frees spent ones early: what piles up, the allocator never gives back. */
export async function* sweptAlong(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    yield chunk;
    unsweptBytes += chunk.length;
    if (unsweptBytes < SWEEP_EVERY_BYTES) continue;
    unsweptBytes = 0;
    gc({ type: "minor" });
  }
}
