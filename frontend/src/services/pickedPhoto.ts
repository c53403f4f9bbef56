import type { PhotoMetadata } from "@date-record/core/photos/metadata";

import type { PhotoSource } from "./device";

/** What the phone's and the browser's picker both give. */
export interface PickedPhoto {
  source: PhotoSource;
  /** Each is null where the system doesn't say. */
  name: string | null;
  bytes: number | null;
  mimeType: string | null;
  /** Left out where only decoding would tell; the server measures every upload. */
  size?: { width: number; height: number };
  /** May read the whole file, so check `bytes` first. */
  readMetadata(): Promise<PhotoMetadata>;
}

/**
 * Opens the system's picker and gives the photos in the order chosen, or none if cancelled.
 * Not every picker honours `limit`.
 */
export type PickPhotos = (limit: number) => Promise<PickedPhoto[]>;
