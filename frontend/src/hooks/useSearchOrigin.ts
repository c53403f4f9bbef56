import { useEffect, useMemo, useState } from "react";

import type { Position } from "@date-record/core/geo";
import { firstLocated, type PhotoMetadata } from "@date-record/core/photos/metadata";

import { currentPosition } from "@/services/location";

export interface SearchOrigin {
  position: Position | null;
  /** `unavailable`: the user asked for their location, and it didn't come. */
  source: "photo" | "here" | "locating" | "none" | "unavailable";
  /** Prompts for location access if need be. */
  locate(): void;
}

type Here = Omit<SearchOrigin, "locate">;

const LOCATING: Here = { position: null, source: "locating" };

async function findHere(ask: boolean): Promise<Here> {
  const position = await currentPosition({ ask }).catch(() => null);
  if (position) return { position, source: "here" };
  return { position, source: ask ? "unavailable" : "none" };
}

/** Where to look for places: the first located photo, else here if access is already granted. */
export function useSearchOrigin(photos: readonly PhotoMetadata[], isWanted: boolean): SearchOrigin {
  const [here, setHere] = useState(LOCATING);
  const located = firstLocated(photos);
  const atPhoto = useMemo(() => located && { lat: located.lat, lon: located.lon }, [located]);
  const needsHere = isWanted && !atPhoto;

  useEffect(() => {
    if (!needsHere) return;
    let isCurrent = true;
    void findHere(false).then((found) => isCurrent && setHere(found));
    return () => {
      isCurrent = false;
    };
  }, [needsHere]);

  function locate(): void {
    setHere(LOCATING);
    void findHere(true).then(setHere);
  }

  return atPhoto ? { position: atPhoto, source: "photo", locate } : { ...here, locate };
}
