import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";

import type { Fix } from "@date-record/core/fix";
import { signalOf, withReading, type Signal, type Track } from "@date-record/core/notes/signal";

import { locationAccess, watchLocation } from "@/services/location";
import type { LocationAccess } from "@/services/locationTypes";
import { ignore } from "@/store/tasks";

import { useIsInView } from "./useIsInView";
import { useSpace } from "./useJournal";

/** Location can be switched off, or on, from a panel that never puts the app away. */
const ACCESS_CHECK_MS = 2_000;
const SIGNAL_CHECK_MS = 500;

const SEARCHING: Signal = { kind: "searching" };

export type LocationStatus = Signal | { kind: Exclude<LocationAccess, "granted"> };

export interface Whereabouts {
  status: LocationStatus;
  /** Set while the status is good: fresh and accurate enough to open or hide a note. */
  fix: Fix | null;
  /** Shows the system's permission prompt. */
  allow(): void;
  /** Starts the watch over. */
  restart(): void;
}

function useAccess(isWanted: boolean): [LocationAccess | null, () => void] {
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    const check = (): void =>
      void locationAccess({ ask: false }).then((now) => isCurrent && setAccess(now), ignore);
    check();
    const timer = setInterval(check, ACCESS_CHECK_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
      // It may be changed in the settings meanwhile.
      setAccess(null);
    };
  }, [isWanted]);

  return [access, () => void locationAccess({ ask: true }).then(setAccess, ignore)];
}

/** Follows the device's position closely, for as long as the screen is in view. It never prompts by itself. */
export function useWhereabouts(): Whereabouts {
  const { api } = useSpace();
  const isInView = useIsInView();
  const [access, allow] = useAccess(isInView);
  const [signal, setSignal] = useState(SEARCHING);
  const [attempt, setAttempt] = useState(0);
  const isWatching = isInView && access === "granted";

  useEffect(() => {
    if (!isWatching) return;
    let track: Track = { startedAt: Date.now() };
    let shown = SEARCHING;
    const clocks = () => ({ now: Date.now(), offsetMs: api.clockOffsetMs() });
    function show(): void {
      const next = signalOf(track, clocks());
      if (!shallowEqual(next, shown)) setSignal((shown = next));
    }
    const stop = watchLocation((reading) => {
      track = withReading(track, reading, clocks());
      show();
    });
    const timer = setInterval(show, SIGNAL_CHECK_MS);
    return () => {
      stop();
      clearInterval(timer);
      setSignal(SEARCHING);
    };
  }, [api, isWatching, attempt]);

  const status = access === null || access === "granted" ? signal : { kind: access };
  return {
    status,
    fix: isWatching && signal.kind === "good" ? signal.fix : null,
    allow,
    restart: () => setAttempt(attempt + 1),
  };
}
