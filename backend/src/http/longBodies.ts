/// <reference lib="es2024.arraybuffer" />
import type { IncomingMessage } from "node:http";
import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { FastifyRequest, RouteShorthandOptions } from "fastify";
import pLimit from "p-limit";

import { collectGarbage, sweptAlong } from "../garbage";
import { whenThereIsRoom } from "../turns";
import { Refusal } from "./refusal";

/** Up to this a body never waits. */
export const SHORT_BODY_BYTES = 128 * 1024;
export const LONG_BODIES_AT_ONCE = 2;
/** Measured: the most memory that one byte of JSON takes while it is parsed. */
const PARSED_BYTES_EACH = 70;
/** A slower sender loses its connection, but only while another waits for its place. */
const SLOWEST = { bytes: 32 * 1024, inMs: 4000 };

/** Those beyond it are not read, which leaves their bytes with their senders. */
const receiving = pLimit(LONG_BODIES_AT_ONCE);

/** Reads a body into `memory`, to its end or as far as that can grow. */
async function receive(body: IncomingMessage, memory: ArrayBuffer): Promise<void> {
  let lengthBefore = 0;
  const pace = setInterval(() => {
    const isSlow = memory.byteLength - lengthBefore < SLOWEST.bytes;
    if (isSlow && receiving.pendingCount > 0) body.destroy();
    lengthBefore = memory.byteLength;
  }, SLOWEST.inMs);
  try {
    for await (const chunk of sweptAlong(body.iterator({ destroyOnReturn: false }))) {
      const at = memory.byteLength;
      memory.resize(Math.min(at + chunk.length, memory.maxByteLength));
      chunk.copy(Buffer.from(memory, at, memory.byteLength - at));
      if (memory.byteLength === memory.maxByteLength) break;
    }
  } catch {
    throw new Refusal("invalid", "The request was cut off.");
  } finally {
    clearInterval(pace);
    body.resume();
  }
}

/**
 * The options of a route whose JSON may be as long as `bodyLimit`. Long bodies arrive a few at a
 * time, and each is parsed and answered only once there is room beside the photos.
 */
export function longBodies(
  bodyLimit: number,
): Pick<RouteShorthandOptions, "bodyLimit" | "preParsing" | "onSend"> {
  const onAnswer = new WeakMap<FastifyRequest, () => void>();

  async function takeTurn(request: FastifyRequest, parse: (body: Readable) => void): Promise<void> {
    // With one byte too many, for Fastify to refuse. Shrinking it gives its memory back at once.
    const memory = new ArrayBuffer(0, { maxByteLength: bodyLimit + 1 });
    const answer = (): Promise<void> =>
      new Promise((answered) => {
        onAnswer.set(request, answered);
        parse(Readable.from(Buffer.from(memory, 0, memory.byteLength)));
      });
    try {
      await receive(request.raw, memory);
      // Only one that came without its length can be short.
      if (memory.byteLength <= SHORT_BODY_BYTES) return await answer();
      await whenThereIsRoom(memory.byteLength * PARSED_BYTES_EACH, async () => {
        await answer();
        request.body = undefined;
        await nextTurn();
        collectGarbage();
      });
    } finally {
      memory.resize(0);
    }
  }

  return {
    bodyLimit,
    preParsing(request, _reply, body, done) {
      const length = Number(request.headers["content-length"]);
      // Fastify refuses a length past the limit unread.
      if (length <= SHORT_BODY_BYTES || length > bodyLimit) return done(null, body);
      receiving(takeTurn, request, (received) => done(null, received)).catch(done);
    },
    onSend(request, _reply, _payload, done) {
      onAnswer.get(request)?.();
      done();
    },
  };
}
