// Decodes one image and sends it back shrunk. Plain JavaScript, so it needs no loader.
import sharp from "sharp";

const { path, heicPage, options, longSide } = JSON.parse(process.argv[2]);
sharp.cache(false);
sharp.concurrency(1);

const shrunk = (image) =>
  image
    .flatten({ background: "white" })
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 100, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toBuffer();

async function fromHeic() {
  const { heicPixels } = await import("./heicPixels.js");
  const { data, raw, ranOutOfMemory } = await heicPixels(path, heicPage, options.limitInputPixels);
  if (!data) return { image: null, ranOutOfMemory };
  const jpeg = await shrunk(sharp(data, { raw }));
  return { image: { width: raw.width, height: raw.height, jpeg } };
}

async function fromOther() {
  const source = sharp(path, options);
  try {
    return { image: { ...(await source.metadata()).autoOrient, jpeg: await shrunk(source) } };
  } catch {
    return { image: null };
  }
}

process.send(await (heicPage === undefined ? fromOther() : fromHeic()));
