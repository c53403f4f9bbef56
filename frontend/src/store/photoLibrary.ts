import { isReadable, type PulledRecord } from "@date-record/core/records/types";

import type { PhotoSize } from "@/api/routes";
import type { Device, PhotoSource } from "@/services/device";

import type { Scope } from "./scope";
import { unsentPhotoPath } from "./storage/workStorage";
import { ignore } from "./tasks";
import { selectCached } from "./view/tables";

const IMAGES = "images";
/** Album photos at full size: too many to keep, so they last until the next launch. */
const VIEWED = `${IMAGES}/viewed`;

export interface PhotoLibrary {
  /** Copies a picked image into the app's own storage, where drafts and uploads find it. */
  keep(photoId: string, source: PhotoSource): Promise<void>;
  /** The picked file, while it waits to be sent. */
  unsentUri(photoId: string): Promise<string | null>;
  /** The server's upright copy, from this device if it is here, else downloaded. */
  uri(photoId: string, size: PhotoSize): Promise<string>;
  /** Downloads the photos of readable notes, so that they show offline. */
  fetchNotePhotos(): Promise<void>;
  /** Erases the images of records that are about to leave the cache. */
  forget(records: readonly PulledRecord[]): void;
  /** For when the cache starts over, and nothing says which records went. */
  forgetAll(): Promise<void>;
}

export function eraseImages({ files }: Device): Promise<void> {
  return files.removeFolder(IMAGES);
}

export function createPhotoLibrary(scope: Scope): PhotoLibrary {
  const { files } = scope.device;
  const kept = `${IMAGES}/${scope.owner.userId}`;
  const loading = new Map<string, Promise<string>>();
  const notePhotosHere = new Set<string>();
  const tidied = files.removeFolder(VIEWED).catch(ignore);

  const keptPath = (id: string, size: PhotoSize): string => `${kept}/${id}.${size}.jpg`;
  const viewedPath = (id: string): string => `${VIEWED}/${id}.jpg`;

  async function load(id: string, size: PhotoSize, path: string): Promise<string> {
    await tidied;
    const here = await files.uri(path);
    if (here) return here;
    const bytes = await scope.api.downloadPhoto(id, size);
    if (scope.isOpen()) await files.writeJpeg(path, bytes);
    // A sign-out during the write has already swept the folder.
    if (!scope.isOpen()) await files.remove(path);
    const uri = await files.uri(path);
    if (!uri) throw new Error("That photo is no longer available.");
    return uri;
  }

  async function uri(id: string, size: PhotoSize): Promise<string> {
    const isAlbumPhoto = selectCached(scope.state(), "photo").has(id);
    const path = size === "full" && isAlbumPhoto ? viewedPath(id) : keptPath(id, size);
    if (!loading.has(path)) {
      loading.set(
        path,
        load(id, size, path).finally(() => loading.delete(path)),
      );
    }
    return loading.get(path)!;
  }

  return {
    uri,
    keep: (id, source) => files.keep(unsentPhotoPath(scope.owner, id), source),
    unsentUri: (id) => files.uri(unsentPhotoPath(scope.owner, id)),
    async fetchNotePhotos() {
      for (const note of selectCached(scope.state(), "note").values()) {
        const id = isReadable(note) && !note.awaitsPhoto ? note.photoId : null;
        if (!id || notePhotosHere.has(id)) continue;
        // After a failure, the next sync asks again.
        await uri(id, "full").then(() => notePhotosHere.add(id), ignore);
      }
    },
    async forgetAll() {
      notePhotosHere.clear();
      await eraseImages(scope.device).catch(ignore);
    },
    forget(records) {
      const notes = selectCached(scope.state(), "note");
      for (const record of records) {
        const note = notes.get(record.id);
        const id = record.type === "photo" ? record.id : note && isReadable(note) && note.photoId;
        if (!id) continue;
        for (const path of [keptPath(id, "thumb"), keptPath(id, "full"), viewedPath(id)]) {
          files.remove(path).catch(ignore);
        }
      }
    },
  };
}
