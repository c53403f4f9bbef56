import { readFile } from "node:fs/promises";
import { crc32, createDeflate } from "node:zlib";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { PHOTO_LIMITS } from "@date-record/core/limits";

import { picture } from "../support/photos";

function chunk(type: string, data = Buffer.alloc(0)) {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

/** A blank PNG with transparency, written directly because sharp would need gigabytes. */
export async function png(width: number, height: number, { bits = 8, isInterlaced = false } = {}) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, bits, 6, 0, 0, Number(isInterlaced)]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  // Every row starts with a filter byte, and interlacing has under twice as many rows.
  const length = height * (width * (bits / 2) + (isInterlaced ? 2 : 1));
  function* zeros() {
    for (let left = length; left > 0; left -= 2 ** 20) yield Buffer.alloc(Math.min(left, 2 ** 20));
  }
  const pixels = await buffer(Readable.from(zeros()).pipe(createDeflate({ level: 1 })));
  const signature = Buffer.from("\x89PNG\r\n\x1a\n", "latin1");
  return Buffer.concat([signature, chunk("IHDR", header), chunk("IDAT", pixels), chunk("IEND")]);
}

export const jpeg = (width: number, height: number, options = {}, orientation = 1) =>
  picture(width, height)
    .withMetadata({ orientation })
    .jpeg({ optimiseCoding: false, ...options })
    .toBuffer();

export const webp = (width: number, height: number) =>
  picture(width, height).webp({ lossless: true, effort: 0 }).toBuffer();

export const heic = (name: string) =>
  readFile(new URL(`../photos/fixtures/${name}.heic`, import.meta.url));

/** The same picture in a file of the largest size allowed. */
export const padded = (bytes: Buffer) => Buffer.concat([bytes], PHOTO_LIMITS.bytes);
