import { PHOTO_LIMITS } from "@date-record/core/limits";
import pLimit from "p-limit";
import sharp, { type Metadata, type Sharp } from "sharp";

import { decodeApart, type Job } from "./decodeApart";
import { damagedImage, decodingBytes } from "./inspect";
import { whenThereIsRoom } from "./turns";

export interface Copies {
  /** The original's size, as displayed upright. */
  width: number;
  height: number;
  full: Buffer;
  thumb: Buffer;
}

const LONG_SIDE = { full: 2560, thumb: 480 };
/** Most of what a PNG's decoding took stays with the process, so a larger one gets its own. */
const LIGHT_PNG_BYTES = 30_000_000;

// Many cameras write harmless oddities that the default, "warning", refuses.
const READING = {
  autoOrient: true,
  failOn: "error",
  limitInputPixels: PHOTO_LIMITS.pixels,
} as const;

// Each file is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);
// Each further thread would hold rows of its own, which the estimates of memory leave out.
sharp.concurrency(1);

const oneHeicAtATime = pLimit(1);

const shrunk = (image: Sharp, side: number): Sharp =>
  image
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });

/** sharp converts to sRGB and writes no metadata unless asked to. */
async function copiesOf(source: string | Buffer): Promise<Pick<Copies, "full" | "thumb">> {
  const full = await shrunk(sharp(source, READING), LONG_SIDE.full)
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(damagedImage()));
  return { full, thumb: await shrunk(sharp(full), LONG_SIDE.thumb).jpeg().toBuffer() };
}

/** Labels a JPEG's pixels with a colour profile. sharp can convert to one, but not assign one. */
function withProfile(jpeg: Buffer, profile: Buffer | undefined): Buffer {
  const header = Buffer.from("\xff\xe2..ICC_PROFILE\0\x01\x01", "latin1");
  const segmentLength = header.length - 2 + (profile?.length ?? 0);
  if (!profile || segmentLength > 0xffff) return jpeg;
  header.writeUInt16BE(segmentLength, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

async function copiesMadeApart(job: Omit<Job, "longSide">, profile?: Buffer): Promise<Copies> {
  const decoded = await decodeApart({ ...job, longSide: LONG_SIDE.full });
  if (!decoded) throw damagedImage();
  const { width, height, jpeg } = decoded;
  return { width, height, ...(await copiesOf(withProfile(jpeg, profile))) };
}

function copiesOfHeic(path: string, { pagePrimary = 0, icc }: Metadata): Promise<Copies> {
  const options = { limitInputPixels: PHOTO_LIMITS.heicPixels };
  // An iPhone's pixels are Display P3, which looks dull when taken for sRGB.
  return copiesMadeApart({ path, heicPage: pagePrimary, options }, icc);
}

/** Upright JPEG copies without metadata. Photos that need much memory take turns. */
export function makeCopies(path: string, image: Metadata): Promise<Copies> {
  const bytes = decodingBytes(image);
  if (image.format === "heif") {
    return oneHeicAtATime(() => whenThereIsRoom(bytes, () => copiesOfHeic(path, image)));
  }
  if (image.format === "png" && bytes > LIGHT_PNG_BYTES) {
    return whenThereIsRoom(bytes, () => copiesMadeApart({ path, options: READING }));
  }
  return whenThereIsRoom(bytes, async () => ({ ...image.autoOrient, ...(await copiesOf(path)) }));
}
