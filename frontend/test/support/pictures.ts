import sharp from "sharp";

function rationals(degrees) {
  const seconds = Math.round(Math.abs(degrees) * 3600 * 1000);
  const [whole, minutes] = [Math.floor(seconds / 3_600_000), Math.floor(seconds / 60_000) % 60];
  return `${whole}/1 ${minutes}/1 ${seconds % 60_000}/1000`;
}

const gpsTags = ({ lat, lon }) => ({
  GPSLatitude: rationals(lat),
  GPSLatitudeRef: lat < 0 ? "S" : "N",
  GPSLongitude: rationals(lon),
  GPSLongitudeRef: lon < 0 ? "W" : "E",
});

/** A plain JPEG. `takenAt` is as a camera writes it, `YYYY:MM:DD HH:MM:SS`. */
export function picture({ at = undefined, takenAt = undefined, width = 64 } = {}) {
  return sharp({ create: { width, height: 48, channels: 3, background: "teal" } })
    .withExif({
      ...(takenAt && { IFD2: { DateTimeOriginal: takenAt } }),
      ...(at && { IFD3: gpsTags(at) }),
    })
    .jpeg()
    .toBuffer();
}

/** A copy of a camera's file with its coordinates replaced and its other tags kept. */
export function movedTo(path, at) {
  return sharp(path)
    .withExifMerge({ IFD3: gpsTags(at) })
    .jpeg()
    .toBuffer();
}
