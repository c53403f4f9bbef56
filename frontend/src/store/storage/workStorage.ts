import type { Device } from "@/services/device";

import type { Batch, Work } from "../state/work";
import { ignore } from "../tasks";

export interface Owner {
  userId: string;
  coupleId: string;
}

export const WORK_ROOT = "work";
/** Marks a key as done with, in the same write as whatever replaces it. It is removed later. */
export const SPENT = "null";

/** The prefix of an owner's storage keys, and the folder of their unsent photos. */
export const workFolder = ({ userId, coupleId }: Owner): string =>
  `${WORK_ROOT}/${userId}/${coupleId}`;

export const batchKey = (owner: Owner, order: number): string =>
  `${workFolder(owner)}/batch/${order}`;
export const draftKey = (owner: Owner, key: string): string => `${workFolder(owner)}/draft/${key}`;
export const announcedKey = (owner: Owner): string => `${workFolder(owner)}/announced`;
export const unsentPhotoPath = (owner: Owner, photoId: string): string =>
  `${workFolder(owner)}/${photoId}`;

export interface StoredWork extends Pick<Work, "batches" | "drafts"> {
  nextOrder: number;
  /** Ids of the notifications most lately shown. */
  announced: string[];
}

/** Photos that were picked and then left out of every draft and save. */
async function sweepPhotos(device: Device, owner: Owner, stored: (string | null)[]): Promise<void> {
  const everything = stored.join();
  for (const name of await device.files.list(workFolder(owner))) {
    if (!everything.includes(name)) await device.files.remove(unsentPhotoPath(owner, name));
  }
}

/** Rejects when storage can't be read, so that nothing is ever written over unread work. */
export async function loadWork(device: Device, owner: Owner): Promise<StoredWork> {
  const prefix = `${workFolder(owner)}/`;
  const keys = (await device.storage.keys()).filter((key) => key.startsWith(prefix));
  const stored = await device.storage.read(keys);
  const work: StoredWork = { batches: [], drafts: {}, nextOrder: 0, announced: [] };

  keys.forEach((key, index) => {
    const [kind, ...rest] = key.slice(prefix.length).split("/");
    const name = rest.join("/");
    // A damaged batch keeps its number, so it is passed over but never overwritten.
    if (kind === "batch") work.nextOrder = Math.max(work.nextOrder, Number(name) + 1);
    let value: unknown;
    try {
      value = JSON.parse(stored[index] ?? "null");
    } catch {
      return;
    }
    if (value === null) return;
    if (kind === "batch") work.batches.push(value as Batch);
    if (kind === "draft") work.drafts[name] = value;
    if (kind === "announced") work.announced = value as string[];
  });
  work.batches.sort((a, b) => a.order - b.order);

  await device.storage.remove(keys.filter((_, index) => stored[index] === SPENT)).catch(ignore);
  await sweepPhotos(device, owner, stored).catch(ignore);
  return work;
}
