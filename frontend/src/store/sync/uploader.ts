import { failureCode, messageOf, type FailureCode } from "@/api/errors";

import type { Outbox } from "../outbox";
import type { PhotoLibrary } from "../photoLibrary";
import type { Scope } from "../scope";
import type { JournalState } from "../state/store";
import { delivered, homeId, uploadingChanged, type QueuedUpload } from "../state/work";
import { unsentPhotoPath } from "../storage/workStorage";
import { backoffMs, coalesced, ignore } from "../tasks";
import { selectUndeliveredChanges, selectUploads } from "../view/queue";
import { selectCached } from "../view/tables";

const MAX_TRIES = 5;
const LONGEST_WAIT_MS = 60_000;
const PAUSE_WHEN_CUT_OFF_MS = 2_000;
/** The same file would get the same answer. */
const FINAL: (FailureCode | null)[] = [
  "unsupported_image",
  "too_large",
  "conflict",
  "invalid",
  "forbidden",
];

export interface Uploader {
  /** Sends every photo that is due, one at a time. */
  run(): Promise<void>;
  retry(photoId: string): Promise<void>;
}

/** A photo goes after its memory or note, and after the deletes that make room for it. */
function readyUploads(state: JournalState): QueuedUpload[] {
  const waiting = selectUndeliveredChanges(state);
  if (waiting.some(({ type, op }) => type === "photo" && op === "delete")) return [];
  return selectUploads(state).filter(
    ({ photo, home, failure }) =>
      !failure &&
      !state.work.delivered[photo.id] &&
      !waiting.some((change) => change.id === homeId(home)),
  );
}

export function createUploader(
  scope: Scope,
  outbox: Outbox,
  photos: PhotoLibrary,
  requestSync: () => void,
): Uploader {
  const { api, device } = scope;
  const resting = new Set<string>();

  const update = (id: string, to: (upload: QueuedUpload) => QueuedUpload | null): Promise<void> =>
    outbox.revise({ upload: (upload) => (upload.photo.id === id ? to(upload) : upload) });

  async function send({ photo, home }: QueuedUpload): Promise<void> {
    if (selectCached(scope.state(), "photo").has(photo.id)) return;
    const file = await device.files.formPart(unsentPhotoPath(scope.owner, photo.id));
    if (!file) throw new Error("This photo's file is no longer on this device.");
    const { id, takenAt, lat, lon } = photo;
    await api.uploadPhoto({ id, ...home, takenAt, lat, lon }, file);
  }

  async function countFailure({ photo, tries }: QueuedUpload, error: unknown): Promise<void> {
    const isFinal = FINAL.includes(failureCode(error)) || tries + 1 >= MAX_TRIES;
    const failure = isFinal ? messageOf(error) : undefined;
    await update(photo.id, (upload) => ({ ...upload, tries: tries + 1, failure }));
    if (isFinal) return;
    resting.add(photo.id);
    device.clock.after(backoffMs(tries + 1, LONGEST_WAIT_MS), () => {
      resting.delete(photo.id);
      run().catch(ignore);
    });
  }

  /** False when nothing can be sent for now. */
  async function attempt(upload: QueuedUpload): Promise<boolean> {
    const { id } = upload.photo;
    try {
      await send(upload);
      // The picked file is about to go, and the device may be offline when this is next shown.
      await photos.uri(id, "noteId" in upload.home ? "full" : "thumb").catch(ignore);
      scope.dispatch(delivered([id]));
    } catch (error) {
      const code = failureCode(error);
      if (code === "unauthorized" || code === "not_paired") return false;
      // No answer costs a try only when the server can be reached otherwise.
      if (code === "offline" && !(await api.health().catch(() => null))) return false;
      if (code === "not_found") await update(id, () => null);
      else await countFailure(upload, error);
    }
    return true;
  }

  const run = coalesced(async () => {
    while (scope.isOpen()) {
      const upload = readyUploads(scope.state()).find(({ photo }) => !resting.has(photo.id));
      if (!upload) return;
      scope.dispatch(uploadingChanged(upload.photo.id));
      const canGoOn = await attempt(upload).finally(() => scope.dispatch(uploadingChanged(null)));
      // A sync that gets through starts the uploads again; the pause keeps the two from spinning.
      if (!canGoOn) return void device.clock.after(PAUSE_WHEN_CUT_OFF_MS, requestSync);
      requestSync();
    }
  });

  return {
    run,
    async retry(photoId) {
      await update(photoId, ({ photo, home }) => ({ photo, home, tries: 0 }));
      run().catch(ignore);
    },
  };
}
