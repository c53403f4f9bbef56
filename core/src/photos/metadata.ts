import ExifReader from "exifreader";

import type { Position } from "../geo";
import { latitudeSchema, longitudeSchema, plainDateSchema, type PlainDate } from "../scalars";

export interface PhotoMetadata {
  /** The camera's wall clock, `YYYY-MM-DDTHH:mm:ss`, never converted between zones. */
  takenAt: string | null;
  lat: number | null;
  lon: number | null;
}

export const NO_METADATA: PhotoMetadata = { takenAt: null, lat: null, lon: null };

const EXIF_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;

function wallClock(tag: unknown): string | null {
  const parts = typeof tag === "string" ? EXIF_TIME.exec(tag.trim()) : null;
  if (!parts) return null;
  const date = parts.slice(1, 4).join("-");
  return plainDateSchema.safeParse(date).success ? `${date}T${parts[4]}` : null;
}

/** Null unless both are real coordinates. Wiped GPS reads as 0/0, so that counts as none. */
export function photoPosition(lat: unknown, lon: unknown): Position | null {
  const [latitude, longitude] = [latitudeSchema.safeParse(lat), longitudeSchema.safeParse(lon)];
  if (!latitude.success || !longitude.success) return null;
  if (latitude.data === 0 && longitude.data === 0) return null;
  return { lat: latitude.data, lon: longitude.data };
}

/** iOS gives unsigned degrees and Android signed ones, both with the hemisphere beside them. */
function signed(degrees: unknown, hemisphere: unknown, negative: "S" | "W"): unknown {
  const isNegative = typeof hemisphere === "string" && hemisphere.toUpperCase()[0] === negative;
  return isNegative && typeof degrees === "number" ? 0 - Math.abs(degrees) : degrees;
}

/** Reads the flat `exif` object of an expo-image-picker asset, from either phone system. */
export function metadataFromPickerExif(exif: unknown): PhotoMetadata {
  if (typeof exif !== "object" || exif === null) return NO_METADATA;
  const tags = exif as Record<string, unknown>;
  return {
    ...NO_METADATA,
    // The plain DateTime tag is left out: it says when the file was last edited.
    takenAt: wallClock(tags.DateTimeOriginal) ?? wallClock(tags.DateTimeDigitized),
    ...photoPosition(
      signed(tags.GPSLatitude, tags.GPSLatitudeRef, "S"),
      signed(tags.GPSLongitude, tags.GPSLongitudeRef, "W"),
    ),
  };
}

/** Reads a JPEG, PNG, WebP or HEIC file's own EXIF. Anything unreadable has no metadata. */
export function readPhotoMetadata(bytes: ArrayBuffer): PhotoMetadata {
  try {
    const { exif, gps } = ExifReader.load(bytes, {
      expanded: true,
      includeTags: { exif: ["DateTimeOriginal", "DateTimeDigitized"], gps: true },
    });
    return metadataFromPickerExif({
      DateTimeOriginal: exif?.DateTimeOriginal?.description,
      DateTimeDigitized: exif?.DateTimeDigitized?.description,
      GPSLatitude: gps?.Latitude,
      GPSLongitude: gps?.Longitude,
    });
  } catch {
    return NO_METADATA;
  }
}

/** The first photo, in the order picked, that knows where it was taken. */
export function firstLocated<T extends PhotoMetadata>(photos: readonly T[]): (T & Position) | null {
  return (
    photos.find((photo): photo is T & Position => !!photoPosition(photo.lat, photo.lon)) ?? null
  );
}

/** The date of the photo that places the visit, else of the first dated one, else today. */
export function visitDateOf(photos: readonly PhotoMetadata[], today: PlainDate): PlainDate {
  const takenAt = firstLocated(photos)?.takenAt ?? photos.find((photo) => photo.takenAt)?.takenAt;
  return takenAt?.slice(0, "YYYY-MM-DD".length) ?? today;
}
