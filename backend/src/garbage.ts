import { getHeapStatistics, setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

// Left to itself, V8 keeps what a long request is done with while a photo needs the same room.

setFlagsFromString("--expose-gc");
const gc = runInNewContext("gc") as (options?: { type: "minor" }) => void;

const SWEEP_EVERY_BYTES = 2_000_000;
let unsweptBytes = 0;

/** Holds the server up for some tens of milliseconds. */
const collectGarbage = (): void => gc();

const COLLECT_EVERY_BYTES = 1_000_000;
let uncollectedBytes = 0;

/** Call once a body of this length has been answered. */
export function collectAfterParsing(bytes: number): void {
  uncollectedBytes += bytes;
  if (uncollectedBytes < COLLECT_EVERY_BYTES) return;
  uncollectedBytes = 0;
  collectGarbage();
}

const LEAN = { growthBytes: 24_000_000, lookEveryMs: 20 };

function heldBytes(): number {
  const { used_heap_size: heap, external_memory: buffers } = getHeapStatistics();
  return heap + buffers;
}

/** Until `work` is done, lets other requests leave only a little garbage. */
export function keepingLean<T>(work: Promise<T>): Promise<T> {
  let least = heldBytes();
  const timer = setInterval(() => {
    least = Math.min(least, heldBytes());
    if (heldBytes() < least + LEAN.growthBytes) return;
    collectGarbage();
    least = heldBytes();
  }, LEAN.lookEveryMs);
  return work.finally(() => clearInterval(timer));
}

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
