import { existsSync } from "node:fs";
import { chmod, mkdir, readdir, rename, rm, rmdir } from "node:fs/promises";
import path from "node:path";

import type { Config } from "../config";
import { SQLITE_FILE } from "../db/open";
import { flush } from "../flush";
import { PHOTO_VARIANTS, photoRoot } from "../photos/folder";
import { cataloguePath } from "../places/catalogueFile";
import { requireJournal } from "./journalCheck";
import { PhotoCopy, photoFilesOf } from "./photoCopy";
import { journalSnapshot, sqliteSnapshot, type Snapshot } from "./snapshot";

/** Inside the target, which may be a disk of its own: a rename cannot cross disks. */
const WORK_FOLDER = "unfinished-backup";
/** Not the name that a server looks for, so that nothing can run from half a backup. */
const UNFINISHED_JOURNAL = "journal.part";
const MOST_SNAPSHOTS = 50;

async function save(snapshot: Snapshot, file: string): Promise<void> {
  await snapshot.saveAs(file);
  await chmod(file, 0o600);
  await flush(file);
}

/**
 * Copies the files that a snapshot names, then that snapshot, and gives the number of photos.
 * If one is deleted meanwhile it takes a newer snapshot, which leaves only the latest to copy.
 */
async function copyJournal(config: Config, work: string): Promise<number> {
  const source = photoRoot(config.dataDir);
  const photos = new PhotoCopy(source, photoRoot(work));
  await mkdir(photoRoot(work), { mode: 0o700 });

  // The bulk goes with no snapshot open, since one keeps the database from cutting its log.
  const first = await journalSnapshot(config);
  let absent = new Set(await photos.add(await photoFilesOf(first).finally(() => first.close())));

  for (let taken = 0; taken < MOST_SNAPSHOTS; taken++) {
    const snapshot = await journalSnapshot(config);
    try {
      const files = await photoFilesOf(snapshot);
      // A file is erased only after its row, so one that is still named was lost some other way.
      const lost = files.find((file) => absent.has(file));
      if (lost) {
        throw new Error(
          `The journal names ${path.join(source, lost)}, which is missing. Check DATA_DIR, put the file back, or have that photo deleted in the app.`,
        );
      }
      absent = new Set(await photos.add(files));
      if (absent.size > 0) continue;
      await save(snapshot, path.join(work, UNFINISHED_JOURNAL));
      await photos.keepOnly(files);
      return files.length / PHOTO_VARIANTS.length;
    } finally {
      await snapshot.close();
    }
  }
  throw new Error("Photos kept being deleted faster than they were copied. Try again.");
}

async function copyCatalogue(dataDir: string, work: string): Promise<void> {
  if (!existsSync(cataloguePath(dataDir))) return;
  const snapshot = sqliteSnapshot(cataloguePath(dataDir));
  await save(snapshot, cataloguePath(work)).finally(() => snapshot.close());
}

/** The journal goes last, so a folder that has one is whole. */
async function publish(work: string, dir: string): Promise<void> {
  for (const name of await readdir(work)) {
    if (name !== UNFINISHED_JOURNAL) await rename(path.join(work, name), path.join(dir, name));
  }
  await flush(dir);
  await rename(path.join(work, UNFINISHED_JOURNAL), path.join(dir, SQLITE_FILE));
  await rmdir(work);
  await flush(dir);
}

export async function backupCommand(config: Config, dir: string): Promise<string> {
  await requireJournal(config);
  const isNew = await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) {
    throw new Error(`${dir} is not empty. Name a new or an empty folder.`);
  }
  const work = path.join(dir, WORK_FOLDER);
  // Fails for the later of two backups that began together.
  await mkdir(work, { mode: 0o700 });
  try {
    await copyCatalogue(config.dataDir, work);
    const photoCount = await copyJournal(config, work);
    await publish(work, dir);
    const settings = `DATA_DIR=${dir}${config.databaseUrl ? " and no DATABASE_URL" : ""}`;
    return `Backed up the journal and its photos (${photoCount}). To run from the copy, set ${settings}`;
  } catch (error) {
    await rm(isNew ? dir : work, { recursive: true, force: true });
    throw error;
  }
}
