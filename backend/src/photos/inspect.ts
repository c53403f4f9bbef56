import { PHOTO_LIMITS } from "@date-record/core/limits";
import sharp, { type Metadata } from "sharp";

import { Refusal } from "../http/refusal";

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
/** What one photo's decoding may hold at once, so that the server stays within 1 GB. */
const MAX_DECODING_BYTES = 640_000_000;

const unsupportedImage = (): Refusal =>
  new Refusal("unsupported_image", "That file is not a JPEG, PNG, WebP or HEIC photo.");

export const damagedImage = (): Refusal =>
  new Refusal("unsupported_image", "That photo is damaged or incomplete, and can't be read.");

/** Most files are shrunk as they stream past. These kinds must be unpacked whole first. */
export function decodingBytes(image: Metadata): number {
  const samples = image.width * image.height * image.channels;
  if (image.format === "webp") return image.width * image.height * 4;
  if (!image.isProgressive) return 0;
  if (image.format === "png") return samples * (image.depth === "ushort" ? 2 : 1);
  return samples * (image.channels === 3 && image.chromaSubsampling === "4:2:0" ? 1 : 2);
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
  if (decodingBytes(image) > MAX_DECODING_BYTES) {
    const most = Math.floor(
      (image.width * image.height * MAX_DECODING_BYTES) / decodingBytes(image) / MEGAPIXEL,
    );
    throw new Refusal(
      "too_large",
      `A photo saved this way can be at most ${most} megapixels. Save it as an ordinary JPEG.`,
    );
  }
  return image;
}
