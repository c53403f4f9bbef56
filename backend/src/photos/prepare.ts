import { access, readFile } from "node:fs/promises";

import { readPhotoMetadata, type PhotoMetadata } from "@date-record/core/photos/metadata";
import pLimit from "p-limit";

import { makeCopies } from "./copies";
import type { IncomingPhoto } from "./incoming";
import { checkFileType, inspectImage } from "./inspect";

export interface PreparedPhoto extends PhotoMetadata {
  width: number;
  height: number;
  /** The original and its copies together. */
  bytes: number;
}

/** EXIF may lie anywhere in a file, so the file is read whole, one at a time. */
const oneAtATime = pLimit(1);

async function skim(path: string): Promise<{ size: number; metadata: PhotoMetadata }> {
  const bytes = await readFile(path);
  checkFileType(bytes);
  return {
    size: bytes.length,
    metadata: readPhotoMetadata(new Uint8Array(bytes).buffer),
  };
}

/** Checks a received original and writes its copies beside it. */
export async function preparePhoto(incoming: IncomingPhoto): Promise<PreparedPhoto> {
  const path = incoming.pathOf("original");
  const { size, metadata } = await oneAtATime(() => skim(path));
  const { width, height, full, thumb } = await inspectImage(path)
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
