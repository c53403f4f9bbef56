import { PHOTO_LIMITS } from "@date-record/core/limits";
import pLimit from "p-limit";
import sharp, { type Metadata, type Sharp } from "sharp";

import { decodeApart, type Decoded, type Job } from "./decodeApart";
import { damagedImage, decodingBytes } from "./inspect";
import { whenThereIsRoom } from "../turns";

export interface Copies {
  /** The original's size, as displayed upright. */
  width: number;
  height: number;
  full: Buffer;
  thumb: Buffer;
}

const LONG_SIDE = { full: 2560, thumb: 480 };
const FULL_ENCODING = { quality: 85 };
const ALL_BUT_LOSSLESS = { quality: 100, chromaSubsampling: "4:4:4", optimiseCoding: false };
/** Much of what a decoding took stays with the process, so a larger photo gets its own. */
const SMALL = { pixels: 2_000_000, decodingBytes: 10_000_000 };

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

// sharp converts to sRGB and writes no metadata unless asked to.
async function withThumb({ width, height, jpeg: full }: Decoded): Promise<Copies> {
  const thumb = await shrunk(sharp(full), LONG_SIDE.thumb).jpeg().toBuffer();
  return { width, height, full, thumb };
}

async function shrunkHere(path: string, image: Metadata): Promise<Decoded> {
  const jpeg = await shrunk(sharp(path, READING), LONG_SIDE.full)
    .jpeg(FULL_ENCODING)
    .toBuffer()
    .catch(() => Promise.reject(damagedImage()));
  return { ...image.autoOrient, jpeg };
}

async function shrunkApart(source: Job["source"], job: Partial<Job> = {}): Promise<Decoded> {
  const usual = { options: READING, longSide: LONG_SIDE.full, encoding: FULL_ENCODING };
  const decoded = await decodeApart({ source, ...usual, ...job });
  if (!decoded) throw damagedImage();
  return decoded;
}

/** Labels a JPEG's pixels with a colour profile. sharp can convert to one, but not assign one. */
function withProfile(jpeg: Buffer, profile: Buffer | undefined): Buffer {
  const header = Buffer.from("\xff\xe2..ICC_PROFILE\0\x01\x01", "latin1");
  const segmentLength = header.length - 2 + (profile?.length ?? 0);
  if (!profile || segmentLength > 0xffff) return jpeg;
  header.writeUInt16BE(segmentLength, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

async function shrunkHeic(path: string, { pagePrimary = 0, icc }: Metadata): Promise<Decoded> {
  const decoded = await shrunkApart(path, {
    heicPage: pagePrimary,
    options: { limitInputPixels: PHOTO_LIMITS.heicPixels },
    encoding: ALL_BUT_LOSSLESS,
  });
  // An iPhone's pixels are Display P3, which looks dull when taken for sRGB.
  const { jpeg } = await shrunkApart(withProfile(decoded.jpeg, icc));
  return { ...decoded, jpeg };
}

/** Upright JPEG copies without metadata. Photos that need much memory take turns. */
export function makeCopies(path: string, image: Metadata): Promise<Copies> {
  const bytes = decodingBytes(image);
  const inTurn = (shrink: () => Promise<Decoded>): Promise<Copies> =>
    whenThereIsRoom(bytes, () => shrink().then(withThumb));
  if (image.format === "heif") return oneHeicAtATime(() => inTurn(() => shrunkHeic(path, image)));
  const isSmall = image.width * image.height <= SMALL.pixels && bytes <= SMALL.decodingBytes;
  return inTurn(() => (isSmall ? shrunkHere(path, image) : shrunkApart(path)));
}
