// Decodes one HEIC image and sends it back shrunk. Plain JavaScript, so it needs no loader.
import { readFile } from "node:fs/promises";

import decode from "heic-decode";
import sharp from "sharp";

const { path, page, maxPixels, longSide } = JSON.parse(process.argv[2]);

/** Null when the file cannot be decoded. Any other failure is the server's and is thrown. */
async function pixelsOf(buffer) {
  try {
    const image = (await decode.all({ buffer }))[page];
    return image.width * image.height <= maxPixels ? await image.decode() : null;
  } catch {
    return null;
  }
}

async function shrunk({ width, height, data }) {
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: "white" })
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 100, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toBuffer();
  return { width, height, jpeg };
}

const pixels = await pixelsOf(await readFile(path));
process.send({ image: pixels && (await shrunk(pixels)) });
