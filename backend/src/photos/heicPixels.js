// Only for decodeWorker.js: this blocks for seconds, and never gives its memory back.
import { readFile } from "node:fs/promises";

import libheif from "libheif-js/wasm-bundle.js";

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

/** Without `data` when the file cannot be decoded. Any other failure is the server's and is thrown. */
export async function heicPixels(path, page, maxPixels) {
  const bytes = await readFile(path);
  try {
    const image = new libheif.HeifDecoder().decode(bytes)[page];
    return image.get_width() * image.get_height() <= maxPixels ? await decode(image) : {};
  } catch {
    return { ranOutOfMemory };
  }
}
