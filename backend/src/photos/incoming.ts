import {
  mkdir,
  mkdtemp,
  open,
  readdir,
  rename,
  rm,
  stat,
  utimes,
  writeFile,
} from "node:fs/promises";
import path from "node:path";

import type { Sql } from "../db/database";
import { flush } from "../flush";
import { Journal } from "../journal/journal";
import type { Services } from "../services";
import { PHOTO_VARIANTS, type PhotoVariant } from "./folder";

const OWNER_ONLY = { folder: 0o700, file: 0o600 };

// Servers may share the photo folder. Each keeps touching its uploads' folders, and one that nobody
// has touched for long is a dead server's. The margin allows for clocks that disagree.
const TOUCH_EVERY_MS = 30_000;
const ABANDONED_AFTER_MS = 10 * 60_000;

const unlessMissing = (error: NodeJS.ErrnoException): Promise<null> | null =>
  error.code === "ENOENT" ? null : Promise.reject(error);

type Storage = Pick<Services, "db" | "photoFolder">;

/** Beside the couples' folders, because a rename is atomic only within one disk. */
const incomingDir = ({ photoFolder }: Storage): string => path.join(photoFolder.root, "incoming");

async function hasStoredFiles(sql: Sql, coupleId: string, photoId: string): Promise<boolean> {
  const row = await sql
    .selectFrom("photo_files")
    .select("id")
    .where("id", "=", photoId)
    .where("couple_id", "=", coupleId)
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * One upload's files, in a folder of their own until the photo's row is about to commit. The
 * folder's name says whose they are and it goes last, so a crash leaves a trail to every stray file.
 */
export class IncomingPhoto {
  private touching?: NodeJS.Timeout;

  private constructor(
    private readonly storage: Storage,
    private readonly dir: string,
    private readonly coupleId: string,
    private readonly photoId: string,
    private mayHaveMoved: boolean,
  ) {}

  static async begin(storage: Storage, coupleId: string, photoId: string): Promise<IncomingPhoto> {
    const parent = incomingDir(storage);
    const isFirst = await mkdir(parent, { recursive: true, mode: OWNER_ONLY.folder });
    if (isFirst) await flush(path.dirname(storage.photoFolder.root));
    const dir = await mkdtemp(path.join(parent, `${coupleId}.${photoId}.`));
    const incoming = new IncomingPhoto(storage, dir, coupleId, photoId, false);
    // A folder that can't be touched can't be written either, which the upload reports.
    const touch = (): unknown => utimes(dir, new Date(), new Date()).catch(() => {});
    incoming.touching = setInterval(touch, TOUCH_EVERY_MS).unref();
    return incoming;
  }

  /** Clears up after uploads that were left unfinished, and harms none that is under way. */
  static async sweep(storage: Storage): Promise<void> {
    const parent = incomingDir(storage);
    for (const name of (await readdir(parent).catch(unlessMissing)) ?? []) {
      const dir = path.join(parent, name);
      const touched = await stat(dir).catch(unlessMissing);
      if (!touched) continue;
      const [coupleId = "", photoId = ""] = name.split(".");
      const found = new IncomingPhoto(storage, dir, coupleId, photoId, true);
      if (Date.now() - touched.mtimeMs > ABANDONED_AFTER_MS) await found.abandon();
      else await found.removeStrays();
    }
  }

  pathOf(variant: PhotoVariant): string {
    return path.join(this.dir, variant);
  }

  /** Resolves once the bytes are on the disk. */
  async write(variant: PhotoVariant, content: Buffer | AsyncIterable<Buffer>): Promise<void> {
    const file = await open(this.pathOf(variant), "wx", OWNER_ONLY.file);
    try {
      await writeFile(file, content);
      await file.sync();
    } finally {
      await file.close();
    }
  }

  /** Call under the journal's lock, having seen that the photo is not stored yet. */
  async moveIntoPlace(): Promise<void> {
    const { photoFolder } = this.storage;
    const coupleDir = photoFolder.coupleDir(this.coupleId);
    const isNew = await mkdir(coupleDir, { recursive: true, mode: OWNER_ONLY.folder });
    if (isNew) await flush(photoFolder.root);
    this.mayHaveMoved = true;
    for (const variant of PHOTO_VARIANTS)
      await rename(this.pathOf(variant), this.lastingPathOf(variant));
    await flush(coupleDir);
  }

  /** Call once the photo's row has committed. */
  finish(): Promise<void> {
    clearInterval(this.touching);
    return rm(this.dir, { recursive: true, force: true });
  }

  /** Removes every file of this upload that no committed photo owns. */
  async abandon(): Promise<void> {
    // If the database is out of reach, a later sweep must find this folder untouched.
    clearInterval(this.touching);
    if (this.mayHaveMoved) await this.removeStrays();
    await this.finish();
  }

  /** Removes files that were moved into place for a row that never committed. */
  private removeStrays(): Promise<void> {
    const { coupleId, photoId } = this;
    return this.storage.db.write(async (tx) => {
      // A couple that is gone had its whole folder erased.
      const couple = tx.sql.selectFrom("couples").select("id").where("id", "=", coupleId);
      if (!(await couple.executeTakeFirst())) return;
      // Under the lock, so that no upload can be storing these same names.
      await Journal.edit(tx, coupleId, async () => {
        if (await hasStoredFiles(tx.sql, coupleId, photoId)) return;
        for (const variant of PHOTO_VARIANTS)
          await rm(this.lastingPathOf(variant), { force: true });
      });
    });
  }

  private lastingPathOf(variant: PhotoVariant): string {
    return this.storage.photoFolder.pathOf(this.coupleId, this.photoId, variant);
  }
}
