import { PHOTO_LIMITS } from "@date-record/core/limits";
import sharp, { type Metadata } from "sharp";

import { Refusal } from "../http/refusal";
import { ROOM_BYTES } from "../turns";

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s,
};
const SIGNATURE_BYTES = 12;
/** A real HEIC file has a handful of top-level boxes. */
const MAX_BOXES = 1000;

const MEGAPIXEL = 1_000_000;
// Measured: shrinking a PNG holds up to this many rows, and working space worth some more.
const PNG_ROWS = { held: 2000, workingSpace: 250 };
// Measured, for the decoder's process. A file's header does not tell what it will really take.
const HEIC_BYTES = { always: 100_000_000, perPixel: 17 };

const unsupportedImage = (): Refusal =>
  new Refusal("unsupported_image", "That file is not a JPEG, PNG, WebP or HEIC photo.");

export const damagedImage = (): Refusal =>
  new Refusal("unsupported_image", "That photo is damaged or incomplete, and can't be read.");

/** Memory that decoding will take. Most files are shrunk as they stream past, some unpacked whole. */
export function decodingBytes(image: Metadata): number {
  const { width, height, channels, isProgressive } = image;
  const pixels = width * height;
  switch (image.format) {
    case "heif":
      return HEIC_BYTES.always + pixels * HEIC_BYTES.perPixel;
    case "webp":
      return pixels * 4;
    case "png": {
      const streamed = Math.min(height + PNG_ROWS.workingSpace, PNG_ROWS.held);
      const rowBytes = width * channels * (image.depth === "ushort" ? 2 : 1);
      return rowBytes * (streamed + (isProgressive ? height : 0));
    }
    default:
      if (!isProgressive) return 0;
      return pixels * channels * (channels === 3 && image.chromaSubsampling === "4:2:0" ? 1 : 2);
  }
}

/** Names what would fit of a photo like this one. */
function tooCostly(image: Metadata): Refusal {
  const widest = (image.width * ROOM_BYTES) / decodingBytes(image);
  const most =
    image.format === "png"
      ? `${Math.floor(widest)} pixels wide at this height`
      : `${Math.floor((widest * image.height) / MEGAPIXEL)} megapixels`;
  return new Refusal(
    "too_large",
    `A photo saved this way can be at most ${most}. Save it as an ordinary JPEG.`,
  );
}

/** Whether a HEIC file ends inside its pixel data. The decoder would leave the rest blank. */
function isCutOff(bytes: Buffer): boolean {
  for (let [at, boxes] = [0, 0]; at + 16 <= bytes.length && boxes < MAX_BOXES; boxes += 1) {
    const shortSize = bytes.readUInt32BE(at);
    const size = shortSize === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : shortSize;
    if (bytes.toString("latin1", at + 4, at + 8) === "mdat" && at + size > bytes.length)
      return true;
    at += size;
  }
  return false;
}

/** Run before sharp sees a file, so that none of its other decoders (SVG, TIFF) is ever used. */
export function checkFileType(bytes: Buffer): void {
  const start = bytes.toString("latin1", 0, SIGNATURE_BYTES);
  if (!Object.values(SIGNATURES).some((signature) => signature.test(start)))
    throw unsupportedImage();
  if (SIGNATURES.heic.test(start) && isCutOff(bytes)) throw damagedImage();
}

/** Reads only the file's header, and refuses what cannot or should not be decoded. */
export async function inspectImage(path: string): Promise<Metadata> {
  const image = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damagedImage()));
  const isHeic = image.format === "heif";
  if (isHeic && image.compression !== "hevc") throw unsupportedImage();

  const maxPixels = isHeic ? PHOTO_LIMITS.heicPixels : PHOTO_LIMITS.pixels;
  if (image.width * image.height > maxPixels) {
    const kind = isHeic ? "A HEIC photo" : "A photo";
    throw new Refusal("too_large", `${kind} can be at most ${maxPixels / MEGAPIXEL} megapixels.`);
  }
  // The HEIC decoder has a ceiling of its own.
  if (!isHeic && decodingBytes(image) > ROOM_BYTES) throw tooCostly(image);
  return image;
}
