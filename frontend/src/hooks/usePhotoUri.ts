import { useEffect, useState } from "react";

import type { PhotoSize } from "@/api/routes";
import type { PhotoLibrary } from "@/store/photoLibrary";
import { selectUpload } from "@/store/view/queue";
import { afterNextFrame } from "@/utils/afterNextFrame";

import { useJournalState, useSpace } from "./useJournal";

export interface PhotoUri {
  /** Null while it loads, or when it can't. */
  uri: string | null;
  isUnavailable: boolean;
}

const LOADING: PhotoUri = { uri: null, isUnavailable: false };

async function bestUri(photos: PhotoLibrary, id: string, size: PhotoSize): Promise<string | null> {
  const unsent = await photos.unsentUri(id);
  // Offline, the kept thumbnail is better than nothing.
  return unsent ?? photos.uri(id, size).catch(() => photos.uri(id, "thumb"));
}

/** Where a photo can be shown from: a draft's or queued file, this device's copy, or the server. */
export function usePhotoUri(photoId: string | null | undefined, size: PhotoSize): PhotoUri {
  const { photos } = useSpace();
  const [result, setResult] = useState<PhotoUri & { photoId?: string }>(LOADING);
  const isQueued = useJournalState((state) => !!photoId && !!selectUpload(state, photoId));
  const isOnline = useJournalState((state) => state.link === "online");

  useEffect(() => {
    if (!photoId) return;
    let isWanted = true;
    // Looking for a screenful of files would hold up the frame that answers the tap.
    const callOff = afterNextFrame(async () => {
      const uri = await bestUri(photos, photoId, size).catch(() => null);
      if (isWanted) setResult({ photoId, uri, isUnavailable: uri === null });
    });
    return () => {
      callOff();
      isWanted = false;
    };
    // The source changes when the upload ends, and a failed download is worth another try online.
  }, [photos, photoId, size, isQueued, isOnline]);

  // A recycled list cell must not flash the photo it showed before.
  return result.photoId === photoId ? result : LOADING;
}
