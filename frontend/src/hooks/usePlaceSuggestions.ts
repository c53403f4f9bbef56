import { useEffect, useMemo, useState } from "react";

import type { PlaceSuggestion } from "@date-record/core/api/replies";
import type { Position } from "@date-record/core/geo";
import { mergeSearch } from "@date-record/core/places/mergeSearch";
import { rankByName, rankNearby } from "@date-record/core/places/ranking";

import { failureCode, messageOf } from "@/api/errors";
import { selectPlaces } from "@/store/view/places";

import { useJournalState, useSpace } from "./useJournal";

const TYPING_PAUSE_MS = 200;
const NONE: PlaceSuggestion[] = [];

export interface PlaceSuggestions {
  places: PlaceSuggestion[];
  /** The name that `places` answers, or "" for the nearby list. */
  query: string;
  isLoading: boolean;
  /** Why only saved places are listed. */
  problem: string | null;
  retry(): void;
}

interface Reply {
  /** What was asked, so that a reply to an earlier question is never shown. */
  request: object;
  places: PlaceSuggestion[];
  problem: string | null;
}

function usePaused(text: string): string {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}

const problemOf = (error: unknown): string =>
  failureCode(error) === "offline"
    ? "You're offline, so only your saved places are listed."
    : `Only your saved places are listed. ${messageOf(error)}`;

/** Places by name, or near `origin` while nothing is typed. Saved ones show at once, offline too. */
export function usePlaceSuggestions(typed: string, origin: Position | null): PlaceSuggestions {
  const { api } = useSpace();
  const saved = useJournalState(selectPlaces);
  const isOnline = useJournalState((state) => state.link === "online");
  const query = usePaused(typed.trim());
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<Reply | null>(null);
  const request = useMemo(() => ({ query, origin, attempt }), [query, origin, attempt]);
  const reply = latest?.request === request ? latest : null;

  useEffect(() => {
    const { query, origin } = request;
    const asking = query ? api.searchPlaces(query, origin) : origin && api.nearbyPlaces(origin);
    let isCurrent = true;
    asking?.then(
      ({ places }) => isCurrent && setLatest({ request, places, problem: null }),
      (error) => isCurrent && setLatest({ request, places: NONE, problem: problemOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
    // Coming back online is worth another try.
  }, [api, request, isOnline]);

  const served = reply?.places ?? NONE;
  const places = useMemo(() => {
    if (query) return mergeSearch(rankByName(query, origin, saved), served);
    return origin ? rankNearby(origin, saved, served) : NONE;
  }, [query, origin, saved, served]);

  return {
    places,
    query,
    isLoading: Boolean(query || origin) && !reply,
    problem: reply?.problem ?? null,
    retry: () => setAttempt(attempt + 1),
  };
}
