import type { MeReply } from "@date-record/core/api/replies";
import type { Instant } from "@date-record/core/scalars";

import type { Device } from "@/services/device";

import { WORK_ROOT, workFolder, type Owner } from "./workStorage";

// Unsent work outlives a sign-out or an unpairing, out of sight, until the couple's purge date.

const PURGE_SUFFIX = "/purgeAt";

const purgeKey = (owner: Owner): string => workFolder(owner) + PURGE_SUFFIX;

async function eraseFolder({ storage, files }: Device, folder: string): Promise<void> {
  await files.removeFolder(folder);
  await storage.remove((await storage.keys()).filter((key) => key.startsWith(`${folder}/`)));
}

export function eraseUserWork(device: Device, userId: string): Promise<void> {
  return eraseFolder(device, `${WORK_ROOT}/${userId}`);
}

/** Dates the work of a couple that can still return, and erases that of one that can't. */
export async function datePurges(device: Device, me: MeReply): Promise<void> {
  const { storage } = device;
  const userId = me.user.id;
  const keys = (await storage.keys()).filter((key) => key.startsWith(`${WORK_ROOT}/${userId}/`));
  for (const coupleId of new Set(keys.map((key) => key.split("/")[2]!))) {
    const key = purgeKey({ userId, coupleId });
    const purgeAt = me.restorable.find((couple) => couple.coupleId === coupleId)?.purgeAt;
    if (coupleId === me.couple?.id) await storage.remove([key]);
    else if (purgeAt) await storage.write([[key, JSON.stringify(purgeAt)]]);
    else await eraseFolder(device, workFolder({ userId, coupleId }));
  }
}

/** Goes by the server's clock, since a phone set to the wrong year must not erase anything. */
export async function eraseOverdueWork(
  device: Device,
  serverTime: () => Promise<Instant>,
): Promise<void> {
  const keys = (await device.storage.keys()).filter((key) => key.endsWith(PURGE_SUFFIX));
  if (keys.length === 0) return;
  const [dates, now] = await Promise.all([device.storage.read(keys), serverTime()]);
  for (const [index, key] of keys.entries()) {
    if (Date.parse(JSON.parse(dates[index] ?? "null")) <= Date.parse(now)) {
      await eraseFolder(device, key.slice(0, -PURGE_SUFFIX.length));
    }
  }
}
