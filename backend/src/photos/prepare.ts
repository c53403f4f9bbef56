/// <reference lib="es2024.arraybuffer" />
import { access, open } from "node:fs/promises";

import { PHOTO_LIMITS } from "@date-record/core/limits";
import { readPhotoMetadata, type PhotoMetadata } from "@date-record/core/photos/metadata";

import { makeCopies } from "./copies";
import type { IncomingPhoto } from "./incoming";
import { checkFileType, inspectImage } from "./inspect";
import { whenThereIsRoom } from "../turns";

export interface PreparedPhoto extends PhotoMetadata {
  width: number;
  height: number;
  /** The original and its copies together. */
  bytes: number;
}

/** EXIF may lie anywhere in a file, so the file is read whole. */
async function skim(path: string): Promise<{ size: number; metadata: PhotoMetadata }> {
  const file = await open(path);
  // Shrinking this gives its memory back at once. A plain buffer would wait for a collection.
  const memory = new ArrayBuffer(0, { maxByteLength: PHOTO_LIMITS.bytes });
  try {
    const { size } = await file.stat();
    memory.resize(size);
    const bytes = Buffer.from(memory, 0, size);
    const { bytesRead } = await file.read(bytes, 0, size, 0);
    if (bytesRead < size) throw new Error("A received photo could not be read back.");
    checkFileType(bytes);
    return { size, metadata: readPhotoMetadata(memory) };
  } finally {
    memory.resize(0);
    await file.close();
  }
}

/** Checks a received original and writes its copies beside it. */
export async function preparePhoto(incoming: IncomingPhoto): Promise<PreparedPhoto> {
  const path = incoming.pathOf("original");
  const { size, metadata } = await whenThereIsRoom(PHOTO_LIMITS.bytes, () => skim(path));
  const { width, height, full, thumb } = await whenThereIsRoom(PHOTO_LIMITS.bytes, () =>
    inspectImage(path),
  )
    .then((image) => makeCopies(path, image))
    .catch(async (error: unknown) => {
      // sharp reports a vanished file like a damaged one, but that is the server's fault.
      await access(path);
      throw error;
    });
  await incoming.write("full", full);
  await incoming.write("thumb", thumb);
  return { ...metadata, width, height, bytes: size + full.length + thumb.length };
}
