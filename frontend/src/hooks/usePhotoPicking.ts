import { useRef, useState } from "react";

import { pickPhotos } from "@/services/photoPicker";
import { takeInPhotos } from "@/store/actions/photos";
import type { PhotoFacts } from "@/store/state/work";

import { useSpace } from "./useJournal";

export interface PhotoPicking {
  /** Picked photos are being copied in. */
  isBusy: boolean;
  /** What the last pick left out, and why. */
  problem: string | null;
  /** Up to `room` photos, in the order chosen and already in app storage. It never rejects. */
  pick(room: number): Promise<PhotoFacts[]>;
}

const NO_ACCESS =
  "Couldn't open your photos. Allow photo access in the system settings, or go on without any.";

export function usePhotoPicking(): PhotoPicking {
  const space = useSpace();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // A double tap would open two pickers, each filling the same room.
  const isPicking = useRef(false);

  async function pick(room: number): Promise<PhotoFacts[]> {
    if (isPicking.current) return [];
    isPicking.current = true;
    setProblem(null);
    const selection = await pickPhotos(room).catch(() => null);
    isPicking.current = false;
    if (!selection) {
      setProblem(NO_ACCESS);
      return [];
    }
    setIsBusy(true);
    const { photos, problems } = await takeInPhotos(space, selection, room);
    setIsBusy(false);
    setProblem(problems.join("\n") || null);
    return photos;
  }

  return { isBusy, problem, pick };
}
