import type { Scope } from "./scope";
import {
  batchesChanged,
  draftChanged,
  type Batch,
  type QueuedChange,
  type QueuedUpload,
} from "./state/work";
import { batchKey, draftKey, SPENT, unsentPhotoPath } from "./storage/workStorage";
import { ignore, type Serial } from "./tasks";

export interface Revision {
  /** Each gives the item back, changed or not, or null to drop it. */
  change?(change: QueuedChange): QueuedChange | null;
  upload?(upload: QueuedUpload): QueuedUpload | null;
}

export interface Addition extends Revision, Omit<Batch, "order"> {
  /** The draft that this save replaces. */
  draft?: string;
}

export interface Outbox {
  /** Resolves once the work is in durable storage; on a rejection nothing has changed. */
  add(addition: Addition): Promise<void>;
  /** Records progress. If storage fails, a restart repeats some sends, which is safe. */
  revise(revision: Revision, settled?: string[]): Promise<void>;
}

type Tidy = () => Promise<void>;

const isEmpty = (batch: Batch): boolean => batch.changes.length + batch.uploads.length === 0;

function reviseItems<Item>(items: Item[], revise?: (item: Item) => Item | null): Item[] {
  if (!revise) return items;
  const revised = items.map(revise);
  const isSame = revised.every((item, index) => item === items[index]);
  return isSame ? items : revised.filter((item) => item !== null);
}

function reviseBatch(batch: Batch, revision: Revision): Batch {
  const changes = reviseItems(batch.changes, revision.change);
  const uploads = reviseItems(batch.uploads, revision.upload);
  const isSame = changes === batch.changes && uploads === batch.uploads;
  return isSame ? batch : { ...batch, changes, uploads };
}

const photoIds = (batches: Batch[]): string[] =>
  batches.flatMap((batch) => batch.uploads.map((upload) => upload.photo.id));

/**
 * The queue, one small key for each save. It goes around redux-persist, whose flush resolves
 * even when the write failed: "saved" has to mean stored.
 */
export function createOutbox(scope: Scope, serial: Serial, firstOrder: number): Outbox {
  const { owner, device } = scope;
  let nextOrder = firstOrder;

  /** Resolves once it is all durable, with the tidying that is left to do. */
  async function store(before: Batch[], after: Batch[], draft?: string): Promise<Tidy> {
    const untouched = new Set(before);
    const touched = after.filter((batch) => !untouched.has(batch));
    const entries = touched.map((batch): [string, string] => [
      batchKey(owner, batch.order),
      isEmpty(batch) ? SPENT : JSON.stringify(batch),
    ]);
    // In the same write, or a crash between the two would offer a saved draft again.
    if (draft) entries.push([draftKey(owner, draft), SPENT]);
    await device.storage.write(entries);

    return async () => {
      const spent = touched.filter(isEmpty).map((batch) => batchKey(owner, batch.order));
      await device.storage.remove(draft ? [...spent, draftKey(owner, draft)] : spent).catch(ignore);
      const stillQueued = new Set(photoIds(after));
      for (const id of photoIds(before).filter((id) => !stillQueued.has(id))) {
        await device.files.remove(unsentPhotoPath(owner, id)).catch(ignore);
      }
    };
  }

  /** On iOS a failed write can land in part, such as the draft's erasure without the save. */
  async function undoSave(draft?: string): Promise<void> {
    const value = draft && scope.state().work.drafts[draft];
    await device.storage.remove([batchKey(owner, nextOrder)]).catch(ignore);
    if (value) await device.storage.write([[draftKey(owner, draft), JSON.stringify(value)]]);
  }

  const show = (batches: Batch[], settled?: string[]): void =>
    scope.dispatch(batchesChanged({ batches: batches.filter((b) => !isEmpty(b)), settled }));

  return {
    async add(addition) {
      const saving = serial(async () => {
        const before = scope.state().work.batches;
        const { changes, uploads, draft } = addition;
        const after = before.map((batch) => reviseBatch(batch, addition));
        after.push({ order: nextOrder, changes, uploads });
        const tidy = await store(before, after, draft).catch(async (cause: unknown) => {
          await undoSave(draft).catch(ignore);
          throw new Error("Couldn't save on this device. Free some space and try again.", {
            cause,
          });
        });
        nextOrder += 1;
        show(after);
        if (draft) scope.dispatch(draftChanged({ key: draft, value: null }));
        return tidy;
      });
      // Next in line, so that no new draft can come between; the screen needn't wait for it.
      void serial(() => saving.then((tidy) => tidy(), ignore));
      await saving;
    },
    revise: (revision, settled) =>
      serial(async () => {
        const before = scope.state().work.batches;
        const after = before.map((batch) => reviseBatch(batch, revision));
        if (!settled && after.every((batch, index) => batch === before[index])) return;
        await store(before, after).then((tidy) => tidy(), ignore);
        show(after, settled);
      }),
  };
}
