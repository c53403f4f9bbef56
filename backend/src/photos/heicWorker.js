// Decodes one HEIC image and sends it back shrunk. Plain JavaScript, so it needs no loader.
import { readFile } from "node:fs/promises";

import libheif from "libheif-js/wasm-bundle.js";
import sharp from "sharp";

const { path, page, maxPixels, longSide } = JSON.parse(process.argv[2]);
const { heif_chroma: CHROMA, heif_colorspace: COLOUR_SPACE } = libheif;

// The decoder reports a want of memory in many ways, some of them like a damaged file.
let ranOutOfMemory = false;
const { grow } = WebAssembly.Memory.prototype;
WebAssembly.Memory.prototype.grow = function (pages) {
  ranOutOfMemory = true;
  const size = grow.call(this, pages);
  ranOutOfMemory = false;
  return size;
};

/** The pixels stay in the decoder's memory: its `display` would copy them, 200 MB at the limit. */
async function decode(image) {
  const hasAlpha = image.has_alpha_channel();
  const layout = hasAlpha
    ? CHROMA.heif_chroma_interleaved_RGBA
    : CHROMA.heif_chroma_interleaved_RGB;
  const decoded = await libheif.heif_js_decode_image2(
    image.handle,
    COLOUR_SPACE.heif_colorspace_RGB,
    layout,
  );
  const { data, stride, width, height } = decoded.channels[0];
  const channels = hasAlpha ? 4 : 3;
  const rowBytes = width * channels;
  for (let row = 1; row < height; row += 1) {
    data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
  }
  return { data: data.subarray(0, height * rowBytes), raw: { width, height, channels } };
}

/** Null when the file cannot be decoded. Any other failure is the server's and is thrown. */
async function pixelsOf(buffer) {
  try {
    const image = new libheif.HeifDecoder().decode(buffer)[page];
    return image.get_width() * image.get_height() <= maxPixels ? await decode(image) : null;
  } catch {
    return null;
  }
}

async function shrunk({ data, raw }) {
  const jpeg = await sharp(data, { raw })
    .flatten({ background: "white" })
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 100, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toBuffer();
  return { width: raw.width, height: raw.height, jpeg };
}

const pixels = await pixelsOf(await readFile(path));
process.send({ image: pixels && (await shrunk(pixels)), ranOutOfMemory });
