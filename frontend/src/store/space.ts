import type { JournalRecord } from "@date-record/core/records/types";

import type { Api } from "@/api/routes";
import type { Device } from "@/services/device";

import { createDraftKeeper, type KeepDraft } from "./drafts";
import { createOutbox } from "./outbox";
import { createPhotoLibrary, type PhotoLibrary } from "./photoLibrary";
import { keepReminders } from "./reminders";
import { queueSave, type Save } from "./save";
import type { Scope } from "./scope";
import { recordsReceived } from "./state/cache";
import type { PersistedStore } from "./state/store";
import type { Owner, StoredWork } from "./storage/workStorage";
import { createAnnouncer } from "./sync/announcer";
import { pull } from "./sync/pull";
import { push } from "./sync/push";
import { createUploader } from "./sync/uploader";
import { coalesced, ignore, type Serial } from "./tasks";

/** A couple's journal, open on this device. */
export interface Space extends Pick<Scope, "owner" | "api" | "state"> {
  photos: PhotoLibrary;
  newId(): string;
  /** Resolves once the work is in durable storage and on screen; it is sent in the background. */
  save(save: Save): Promise<void>;
  keepDraft: KeepDraft;
  discardRefused(changeId: string): Promise<void>;
  retryUpload(photoId: string): Promise<void>;
  /** Shows records that a call other than a pull returned. */
  receive(records: JournalRecord[]): void;
  /** One round: push, pull, then clear what the server now holds from the queue. */
  exchange(): Promise<void>;
  /** Resolves when no photo is due to be sent. */
  sendPhotos(): Promise<void>;
  /** Brings the device's reminders up to date now; otherwise they follow a moment after a change. */
  reconcileReminders(): Promise<void>;
  /** Resolves once no reminder is on its way to the device. */
  close(): Promise<void>;
}

/** Long enough for the screen to show a save before sending it takes a turn. */
const SEND_AFTER_MS = 100;

interface Options {
  owner: Owner;
  device: Device;
  api: Api;
  persisted: PersistedStore;
  work: StoredWork;
  /** Orders every write to stored work, across spaces too. */
  workSerial: Serial;
  requestSync(): void;
}

export function openSpace(options: Options): Space {
  const { owner, device, api, persisted, work, workSerial, requestSync } = options;
  let isOpen = true;
  const scope: Scope = {
    owner,
    device,
    api,
    isOpen: () => isOpen,
    state() {
      if (!isOpen) throw new Error("This journal is no longer open.");
      return persisted.store.getState();
    },
    dispatch(action) {
      if (isOpen) persisted.store.dispatch(action);
    },
  };
  const outbox = createOutbox(scope, workSerial, work.nextOrder);
  const photos = createPhotoLibrary(scope);
  const uploader = createUploader(scope, outbox, photos, requestSync);
  const announce = createAnnouncer(scope, work.announced);
  const reminders = keepReminders(scope, persisted.store.subscribe);
  const fetchNotePhotos = coalesced(photos.fetchNotePhotos);

  async function exchange(): Promise<void> {
    await push(scope, outbox);
    // Only what was delivered before this pull began is sure to be in it.
    const { delivered } = scope.state().work;
    await pull(scope, photos, announce);
    uploader.run().catch(ignore);
    fetchNotePhotos().catch(ignore);

    const settled = Object.keys(delivered);
    await persisted.flushCache();
    if (settled.length === 0) return;
    await outbox.revise(
      {
        change: (change) => (delivered[change.changeId] ? null : change),
        upload: (upload) => (delivered[upload.photo.id] ? null : upload),
      },
      settled,
    );
  }

  return {
    owner,
    api,
    photos,
    exchange,
    state: scope.state,
    newId: device.newId,
    keepDraft: createDraftKeeper(scope, workSerial),
    sendPhotos: uploader.run,
    retryUpload: uploader.retry,
    async save(save) {
      await queueSave(scope, outbox, save);
      device.clock.after(SEND_AFTER_MS, requestSync);
    },
    discardRefused: (changeId) =>
      outbox.revise({ change: (change) => (change.changeId === changeId ? null : change) }),
    receive: (records) => scope.dispatch(recordsReceived(records)),
    reconcileReminders: reminders.reconcile,
    close() {
      isOpen = false;
      return reminders.stop();
    },
  };
}
