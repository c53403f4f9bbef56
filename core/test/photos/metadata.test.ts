import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  firstLocated,
  metadataFromPickerExif,
  NO_METADATA,
  readPhotoMetadata,
  visitDateOf,
} from "../../src/photos/metadata";
import { plainDateAt } from "../../src/time";

const TODAY = "2027-06-10";
const gps = (GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef) =>
  metadataFromPickerExif({ GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef });

describe("where a photo was taken", () => {
  test("wiped GPS is no location, so the next photo is used", () => {
    const photos = [gps(0, "N", 0, "E"), gps(37.55, "N", 127, "E"), gps(1, "N", 1, "E")];
    expect(photos[0]).toEqual(NO_METADATA);
    expect(firstLocated(photos)).toBe(photos[1]);
    expect(firstLocated([{ takenAt: null, lat: 0, lon: 0 }])).toBeNull();
  });

  test.each([null, undefined, NaN, Infinity, 90.1, "", "12"])("latitude %s is none", (lat) => {
    expect(gps(lat, "N", 127, "E")).toEqual(NO_METADATA);
    expect(firstLocated([{ takenAt: null, lat, lon: 127 }])).toBeNull();
  });

  test.each([null, undefined, "text", 3, []])("exif %s has nothing", (exif) => {
    expect(metadataFromPickerExif(exif)).toEqual(NO_METADATA);
  });

  test("iOS and Android agree on the south and west", () => {
    const expected = { takenAt: null, lat: -34.6, lon: -58.38 };
    expect(gps(34.6, "S", 58.38, "W")).toEqual(expected);
    expect(gps(-34.6, "S", -58.38, "W")).toEqual(expected);
    expect(gps(-34.6, undefined, -58.38, undefined)).toEqual(expected);
  });

  test("the equator and the prime meridian are real places", () => {
    expect(gps(0, "S", 36, "E")).toMatchObject({ lat: 0, lon: 36 });
    expect(gps(51.5, "N", 0, "W")).toMatchObject({ lat: 51.5, lon: 0 });
  });
});

describe("the visit date", () => {
  const dateOf = (exif) => visitDateOf([metadataFromPickerExif(exif)], TODAY);
  const ZERO = "0000:00:00 00:00:00";

  test("an evening photo keeps its own wall-clock date", () => {
    expect(dateOf({ DateTimeOriginal: "2027:03:31 22:30:00", OffsetTimeOriginal: "-07:00" })).toBe(
      "2027-03-31",
    );
  });

  test("a photo without GPS still gives its date", () => {
    const photos = [metadataFromPickerExif({ DateTimeOriginal: "2027:05:20 12:00:00" })];
    expect([firstLocated(photos), visitDateOf(photos, TODAY)]).toEqual([null, "2027-05-20"]);
  });

  test("an all-zero tag does not hide a valid one", () => {
    expect(dateOf({ DateTime: ZERO, DateTimeOriginal: "2026:11:08 13:05:00" })).toBe("2026-11-08");
    expect(dateOf({ DateTimeOriginal: ZERO, DateTimeDigitized: "2026:11:08 13:05:00" })).toBe(
      "2026-11-08",
    );
  });

  test.each([ZERO, "2027:02:30 10:00:00", "2027:01:05 25:00:00", "    :  :     :  :  ", 7])(
    "%s falls back to today",
    (tag) => expect(dateOf({ DateTime: ZERO, DateTimeOriginal: tag })).toBe(TODAY),
  );

  test("without photos it is the date on the wall where the memory was saved", () => {
    const morningInSeoul = Date.parse("2027-06-10T07:30:00+09:00");
    expect(visitDateOf([], plainDateAt(morningInSeoul, "Asia/Seoul"))).toBe("2027-06-10");
  });

  test("the photo that places the visit also dates it", () => {
    const screenshot = { takenAt: "2027-01-01T09:00:00", lat: null, lon: null };
    const located = { takenAt: "2027-02-02T09:00:00", lat: 1, lon: 2 };
    expect(visitDateOf([screenshot, located], TODAY)).toBe("2027-02-02");
    expect(visitDateOf([{ ...located, takenAt: null }, screenshot], TODAY)).toBe("2027-01-01");
  });
});

test("junk bytes have no metadata, whatever they start like", () => {
  const starts = [
    "",
    "\xff\xd8\xff\xe1\0\x40Exif\0\0MM\0*",
    "\x89PNG\r\n\x1a\n",
    "\0\0\0\x18ftypheic",
  ];
  fc.assert(
    fc.property(fc.constantFrom(...starts), fc.uint8Array({ maxLength: 200 }), (start, rest) => {
      const bytes = new Uint8Array([...Buffer.from(start, "latin1"), ...rest]);
      expect(readPhotoMetadata(bytes.buffer)).toEqual(NO_METADATA);
    }),
    { seed: 1, numRuns: 400 },
  );
});
