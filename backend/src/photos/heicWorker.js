// Plain JavaScript, so that a worker thread can load it with no TypeScript loader.
import { readFile } from "node:fs/promises";
import { parentPort, workerData } from "node:worker_threads";

import decode from "heic-decode";

const { path, page, maxPixels } = workerData;

/** Null when the file cannot be decoded. Any other failure is the server's and is thrown. */
async function pixelsOf(buffer) {
  try {
    const image = (await decode.all({ buffer }))[page];
    return image.width * image.height <= maxPixels ? await image.decode() : null;
  } catch {
    return null;
  }
}

const pixels = await pixelsOf(await readFile(path));
parentPort.postMessage(pixels, pixels ? [pixels.data.buffer] : []);
