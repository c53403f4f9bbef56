import { randomUUID } from "node:crypto";
import { open, unlink, writeFile, type FileHandle } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import path from "node:path";
import type { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { FastifyRequest, RouteShorthandOptions } from "fastify";

import { collectAfterParsing, sweptAlong } from "../garbage";
import { whenThereIsRoom } from "../turns";
import { Refusal } from "./refusal";

/** Up to this a body never waits. */
export const SHORT_BODY_BYTES = 128 * 1024;
/** Measured: the most memory that one byte of JSON takes while it is parsed. */
const PARSED_BYTES_EACH = 70;

const arrivals = new WeakMap<FastifyRequest, number>();

/** For a route's handler: when its request arrived, however long the body then waited. */
export const arrivalOf = (request: FastifyRequest): number => arrivals.get(request) ?? Date.now();

/** A body to its end, or until it is long enough for Fastify to refuse. */
async function* chunksOf(body: IncomingMessage, limit: number): AsyncGenerator<Buffer> {
  let length = 0;
  try {
    for await (const chunk of sweptAlong(body.iterator({ destroyOnReturn: false }))) {
      yield chunk;
      if ((length += chunk.length) > limit) return;
    }
  } catch {
    throw new Refusal("invalid", "The request was cut off.");
  } finally {
    body.resume();
  }
}

/** The file loses its name before it holds a byte, so not even a crash leaves private text in it. */
async function withNamelessFile(
  dir: string,
  work: (file: FileHandle) => Promise<void>,
): Promise<void> {
  const name = path.join(dir, `body-${randomUUID()}`);
  const file = await open(name, "wx+", 0o600);
  try {
    await unlink(name);
    await work(file);
  } finally {
    await file.close();
  }
}

/**
 * The options of a route whose JSON may be as long as `bodyLimit`. A long body is received on the
 * disk, in `dir`, so a slow sender holds up nobody. It is parsed once there is room beside the photos.
 */
export function longBodies(
  bodyLimit: number,
  dir: string,
): Pick<RouteShorthandOptions, "bodyLimit" | "preParsing" | "onSend"> {
  const onAnswer = new WeakMap<FastifyRequest, () => void>();

  async function takeTurn(
    request: FastifyRequest,
    file: FileHandle,
    parse: (body: Readable) => void,
  ): Promise<void> {
    await writeFile(file, chunksOf(request.raw, bodyLimit));
    const { size } = await file.stat();
    const answer = (): Promise<void> =>
      new Promise((answered) => {
        onAnswer.set(request, answered);
        parse(file.createReadStream({ start: 0, autoClose: false }));
      });
    // Only one that came without its length can be short.
    if (size <= SHORT_BODY_BYTES) return answer();
    await whenThereIsRoom(size * PARSED_BYTES_EACH, async () => {
      await answer();
      request.body = undefined;
      await nextTurn();
      collectAfterParsing(size);
    });
  }

  return {
    bodyLimit,
    preParsing(request, _reply, body, done) {
      const length = Number(request.headers["content-length"]);
      // Fastify refuses a length past the limit unread.
      if (length <= SHORT_BODY_BYTES || length > bodyLimit) return done(null, body);
      arrivals.set(request, Date.now());
      withNamelessFile(dir, (file) =>
        takeTurn(request, file, (received) => done(null, received)),
      ).catch(done);
    },
    onSend(request, _reply, _payload, done) {
      onAnswer.get(request)?.();
      done();
    },
  };
}
