import { useEffect, useState } from "react";

import type { Position } from "@date-record/core/geo";

import { currentPosition } from "@/services/location";

import { useIsInView } from "./useIsInView";

const REFRESH_MS = 30_000;

/** Good enough to sort a list by. It never prompts, and is null without precise access. */
export function useRoughPosition(isWanted: boolean): Position | null {
  const [position, setPosition] = useState<Position | null>(null);
  const isLive = useIsInView() && isWanted;

  useEffect(() => {
    if (!isLive) return;
    let isCurrent = true;
    const refresh = (): void =>
      void currentPosition({ ask: false }).then((found) => isCurrent && setPosition(found));
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [isLive]);

  return position;
}
