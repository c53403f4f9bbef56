import { randomUUID } from "node:crypto";
import { readdir, rm, unlink } from "node:fs/promises";
import path from "node:path";

import type { Database, Transaction } from "../db/database";

export const PHOTO_VARIANTS = ["original", "full", "thumb"] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export const photoRoot = (dataDir: string): string => path.join(dataDir, "photos");

/** A photo's path within `photoRoot`. */
export const photoFileName = (coupleId: string, photoId: string, variant: PhotoVariant): string =>
  path.join(coupleId, `${photoId}.${variant}`);

/**
 * Forgets a photo's files, or with a null id all of a couple's, in the transaction that deletes
 * them. `PhotoFolder.erasePending` erases them after the commit, or after a crash at the next start.
 */
export async function discardPhotoFiles(
  tx: Transaction,
  coupleId: string,
  photoId: string | null,
): Promise<void> {
  await tx.sql
    .deleteFrom("photo_files")
    .where("couple_id", "=", coupleId)
    .$if(photoId !== null, (query) => query.where("id", "=", photoId))
    .execute();
  await tx.sql
    .insertInto("pending_erasures")
    .values({ id: randomUUID(), couple_id: coupleId, photo_id: photoId })
    .execute();
}

const ERASED_AT_ONCE = 32;

/** `rm` alone starts on every file at once, at 2 KB of memory each, and all other reads wait. */
async function eraseFolder(dir: string): Promise<void> {
  const names = await readdir(dir).catch(() => []);
  while (names.length > 0) {
    const some = names.splice(-ERASED_AT_ONCE);
    await Promise.allSettled(some.map((name) => unlink(path.join(dir, name))));
  }
  // This reports whatever could not be erased.
  await rm(dir, { recursive: true, force: true });
}

/** Photos lie at `DATA_DIR/photos/<coupleId>/<photoId>.<variant>`. */
export class PhotoFolder {
  readonly root: string;

  constructor(
    dataDir: string,
    private readonly db: Database,
    private readonly reportFailure: (error: unknown) => void,
  ) {
    this.root = photoRoot(dataDir);
  }

  coupleDir(coupleId: string): string {
    return path.join(this.root, coupleId);
  }

  pathOf(coupleId: string, photoId: string, variant: PhotoVariant): string {
    return path.join(this.root, photoFileName(coupleId, photoId, variant));
  }

  /** Never fails: the deletion has committed, and what is left is tried again at the next purge. */
  async erasePending(): Promise<void> {
    try {
      const pending = await this.db.read.selectFrom("pending_erasures").selectAll().execute();
      const erased: string[] = [];
      for (const { id, couple_id: coupleId, photo_id: photoId } of pending) {
        await this.erase(coupleId, photoId).then(() => erased.push(id), this.reportFailure);
      }
      if (erased.length === 0) return;
      await this.db.write(async (tx) => {
        for (const id of erased) {
          await tx.sql.deleteFrom("pending_erasures").where("id", "=", id).execute();
        }
      });
    } catch (error) {
      this.reportFailure(error);
    }
  }

  private async erase(coupleId: string, photoId: string | null): Promise<void> {
    if (!photoId) return eraseFolder(this.coupleDir(coupleId));
    const targets = PHOTO_VARIANTS.map((variant) => this.pathOf(coupleId, photoId, variant));
    await Promise.all(targets.map((target) => rm(target, { recursive: true, force: true })));
  }
}
