import { readFileSync } from "node:fs";
import path from "node:path";
import { crc32 } from "node:zlib";

import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { newCouple, outcome } from "../support/client";
import { picture, upload } from "../support/photos";
import { realData } from "../support/realData";
import { createMemory } from "../support/samples";
import { startTestServer } from "../support/server";

let server, ana;
beforeAll(async () => {
  server = await startTestServer();
  [ana] = await newCouple(server);
});
afterAll(() => server.close());

const send = async (bytes) =>
  upload(ana, { memoryId: (await createMemory(ana)).memoryId, position: 0 }, bytes);
const copyOf = async ({ body }, size = "thumb") =>
  sharp((await ana.get(`/photos/${body.photo.id}?size=${size}`)).bytes);
async function colourAt(image, left, top) {
  return [...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}
const near = (colour) => colour.map((value) => expect.closeTo(value, -1));

async function expectNoMetadata(image) {
  const metadata = await image.metadata();
  expect(metadata.format).toBe("jpeg");
  expect(
    ["exif", "xmp", "iptc", "orientation", "comments"].filter((key) => key in metadata),
  ).toEqual([]);
}

/** A small JPEG whose header claims another size. */
async function claiming(width, height, options = {}) {
  const jpeg = await picture().jpeg(options).toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, options.progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

// Where each EXIF orientation puts the stored top-left corner, in a picture 80 by 40 when stored.
test.each([
  [1, 80, 5, 5],
  [2, 80, 75, 5],
  [3, 80, 75, 35],
  [4, 80, 5, 35],
  [5, 40, 5, 5],
  [6, 40, 35, 5],
  [7, 40, 35, 75],
  [8, 40, 5, 75],
])("orientation %i is served upright", async (orientation, width, left, top) => {
  const corner = await picture(16, 16, "black").png().toBuffer();
  const marked = picture(80, 40, "white").composite([{ input: corner, left: 0, top: 0 }]);
  const reply = await send(await marked.withMetadata({ orientation }).jpeg().toBuffer());
  expect(reply.body.photo).toMatchObject({ width, height: 120 - width });
  expect(await colourAt(await copyOf(reply), left, top)).toEqual(near([0, 0, 0]));
});

test.each(["jpeg", "png", "webp"])(
  "a %s gives its time and position, and its copies do not",
  async (format) => {
    const tagged = picture().withExif({
      IFD2: { DateTimeOriginal: "2027:03:31 22:30:00" },
      IFD3: {
        GPSLatitudeRef: "S",
        GPSLatitude: "34/1 36/1 0/1",
        GPSLongitudeRef: "W",
        GPSLongitude: "58/1 30/1 0/1",
      },
    });
    const reply = await send(await tagged.toFormat(format).toBuffer());
    expect(reply.body.photo).toMatchObject({
      takenAt: "2027-03-31T22:30:00",
      lat: -34.6,
      lon: -58.5,
    });
    for (const size of ["thumb", "full"]) await expectNoMetadata(await copyOf(reply, size));
  },
);

test("transparency turns white", async () => {
  const reply = await send(await picture().ensureAlpha(0).png().toBuffer());
  expect(await colourAt(await copyOf(reply), 0, 0)).toEqual(near([255, 255, 255]));
});

test("a sliver of a picture keeps at least one pixel", async () => {
  const reply = await send(await picture(9000, 1).jpeg().toBuffer());
  expect(await (await copyOf(reply)).metadata()).toMatchObject({ width: 480, height: 1 });
});

test("other kinds of file are refused by their bytes, whatever they are called", async () => {
  const others = await Promise.all(
    ["gif", "tiff", "avif"].map((format) => picture().toFormat(format).toBuffer()),
  );
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [...others, Buffer.from(svg), Buffer.from("words"), Buffer.alloc(0)]) {
    const reply = await send(bytes);
    expect(outcome(reply)).toBe("415 unsupported_image");
    expect(reply.body.error.message).toContain("JPEG, PNG, WebP or HEIC");
  }
});

test.each(["jpeg", "png", "webp"])("half a %s is refused as damaged", async (format) => {
  const noise = { type: "gaussian", mean: 128, sigma: 30 };
  const whole = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
  for (const length of [14, whole.length / 2]) {
    const { error } = (await send(whole.subarray(0, length))).body;
    expect(error).toEqual({
      code: "unsupported_image",
      message: expect.stringContaining("damaged"),
    });
  }
});

test("too many pixels are refused from the header alone", async () => {
  const errorFor = async (bytes) => (await send(await bytes)).body.error;
  expect(await errorFor(claiming(15_000, 14_001))).toEqual({
    code: "too_large",
    message: expect.stringContaining("210 megapixels"),
  });
  expect(
    await errorFor(claiming(15_000, 14_000, { progressive: true, chromaSubsampling: "4:4:4" })),
  ).toEqual({
    code: "too_large",
    message: expect.stringContaining("106 megapixels"),
  });
});

test("a PNG that is decoded apart is turned, converted to sRGB, and refused when cut off", async () => {
  const png = await picture(8000, 1200, "rgb(200, 40, 40)")
    .withMetadata({ orientation: 6 })
    .withIccProfile("p3")
    .png({ compressionLevel: 1 })
    .toBuffer();
  const reply = await send(png);
  expect(reply.body.photo).toMatchObject({ width: 1200, height: 8000 });
  const thumb = await copyOf(reply);
  await expectNoMetadata(thumb);
  expect(await thumb.metadata()).toMatchObject({ width: 72, height: 480 });
  expect(await colourAt(thumb, 10, 10)).toEqual(near([200, 40, 40]));
  expect(outcome(await send(png.subarray(0, png.length / 2)))).toBe("415 unsupported_image");
});

test("a small PNG whose rows would fill the memory is refused", async () => {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(4_000_000, png.indexOf("IHDR") + 4);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect((await send(png)).body.error).toEqual({
    code: "too_large",
    message: expect.stringMatching(/at most \d+ pixels wide/),
  });
});

describe("HEIC", () => {
  const fixture = (name) => readFileSync(new URL(`fixtures/${name}.heic`, import.meta.url));

  test("is turned once, keeps its colours and gives its time and position", async () => {
    const reply = await send(fixture("turned-p3"));
    expect(reply.body.photo).toMatchObject({
      width: 3024,
      height: 4032,
      takenAt: "2027-03-31T22:30:00",
      lat: -34.6,
      lon: -58.5,
    });
    const thumb = await copyOf(reply);
    await expectNoMetadata(thumb);
    expect(await colourAt(thumb, 350, 10)).toEqual(near([0, 0, 0]));
    expect(await colourAt(thumb, 10, 10)).toEqual(near([200, 40, 40]));
  });

  test("is refused when cut off or scrambled", async () => {
    const whole = fixture("turned-p3");
    const scrambled = Buffer.from(whole).fill(0xff, whole.indexOf("mdat") + 4);
    for (const bytes of [whole.subarray(0, 100), whole.subarray(0, -50), scrambled]) {
      expect(outcome(await send(bytes))).toBe("415 unsupported_image");
    }
  });

  test("is refused past 51 megapixels", async () => {
    const { error } = (await send(fixture("52-megapixels"))).body;
    expect(error).toEqual({ code: "too_large", message: expect.stringContaining("51 megapixels") });
  });
});

const photosDir = realData("photos");
if (photosDir) {
  describe("real camera files", () => {
    const read = (file) => readFileSync(path.join(photosDir, file));
    const degrees = (value) => (value === null ? null : expect.closeTo(value, 6));

    test.each(JSON.parse(String(read("expected.json"))))(
      "$file gives what exiftool reads",
      async (expected) => {
        const reply = await send(read(expected.file));
        const [width, height] = [expected.displayedWidth, expected.displayedHeight];
        expect(reply.body.photo).toMatchObject({
          width,
          height,
          takenAt: expected.dateTimeOriginal,
          lat: degrees(expected.lat),
          lon: degrees(expected.lon),
        });
        const full = await copyOf(reply, "full");
        await expectNoMetadata(full);
        const served = await full.metadata();
        expect(Math.max(served.width, served.height)).toBe(Math.min(2560, Math.max(width, height)));
        expect(served.width / served.height).toBeCloseTo(width / height, 2);
      },
    );
  });
}
