import { constants, existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rm, rmdir } from "node:fs/promises";
import path from "node:path";

import pLimit from "p-limit";

import { flush } from "../flush";
import { PHOTO_VARIANTS, photoFileName } from "../photos/folder";
import type { Snapshot } from "./snapshot";

const FILES_AT_ONCE = 4;

/** Every photo file that the snapshot names, as a path within the photo folder. */
export async function photoFilesOf(snapshot: Snapshot): Promise<string[]> {
  const photos = await snapshot.rows<{ id: string; couple_id: string }>(
    "select id, couple_id from photo_files",
  );
  return photos.flatMap(({ id, couple_id: coupleId }) =>
    PHOTO_VARIANTS.map((variant) => photoFileName(coupleId, id, variant)),
  );
}

/** A growing copy of the photo folder. A stored file never changes, so each is copied once. */
export class PhotoCopy {
  private readonly copied = new Set<string>();

  constructor(
    private readonly from: string,
    private readonly to: string,
  ) {}

  /** Copies those of `files` that it lacks, and gives those that were not there to copy. */
  async add(files: string[]): Promise<string[]> {
    const lacking = (): string[] => files.filter((file) => !this.copied.has(file));
    const limit = pLimit(FILES_AT_ONCE);
    let failure: unknown;
    // Every copy must have ended before a failure clears the folder away.
    const attempt = async (file: string): Promise<void> => {
      if (!failure) await this.copy(file).catch((error: unknown) => (failure ??= error));
    };
    await Promise.all(lacking().map((file) => limit(attempt, file)));
    if (failure) throw failure;
    return lacking();
  }

  /** Drops photos that were deleted since they were copied, and makes the folders durable. */
  async keepOnly(files: string[]): Promise<void> {
    const wanted = new Set(files);
    for (const file of this.copied) if (!wanted.has(file)) await rm(path.join(this.to, file));
    for (const coupleId of await readdir(this.to)) {
      const dir = path.join(this.to, coupleId);
      await ((await readdir(dir)).length > 0 ? flush(dir) : rmdir(dir));
    }
    await flush(this.to);
  }

  private async copy(file: string): Promise<void> {
    const [source, target] = [path.join(this.from, file), path.join(this.to, file)];
    await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
    try {
      await copyFile(source, target, constants.COPYFILE_FICLONE);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === "ENOENT" && !existsSync(source)) return;
      throw error;
    }
    await flush(target);
    this.copied.add(file);
  }
}
