// Decodes one image and sends it back shrunk. Plain JavaScript, so it needs no loader.
import { once } from "node:events";

import sharp from "sharp";

const [{ source, heicPage, options, longSide, encoding }] = await once(process, "message");
sharp.cache(false);
sharp.concurrency(1);

const shrunk = (image) =>
  image
    .flatten({ background: "white" })
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
    .jpeg(encoding)
    .toBuffer();

async function fromHeic() {
  const { heicPixels } = await import("./heicPixels.js");
  const { data, raw, ranOutOfMemory } = await heicPixels(
    source,
    heicPage,
    options.limitInputPixels,
  );
  if (!data) return { image: null, ranOutOfMemory };
  const jpeg = await shrunk(sharp(data, { raw }));
  return { image: { width: raw.width, height: raw.height, jpeg } };
}

async function fromOther() {
  const image = sharp(source, options);
  try {
    return { image: { ...(await image.metadata()).autoOrient, jpeg: await shrunk(image) } };
  } catch {
    return { image: null };
  }
}

process.send(await (heicPage === undefined ? fromOther() : fromHeic()));
