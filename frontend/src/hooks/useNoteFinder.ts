import { useEffect, useRef, useState } from "react";

import { isWithinReach, type Fix } from "@date-record/core/fix";
import { bearingDegrees } from "@date-record/core/geo";
import { compassPoint, isWorthSaying, steadyDistance } from "@date-record/core/notes/finder";
import type { Note } from "@date-record/core/records/types";

import { speak } from "@/services/screenReader";
import { startNoteOpener, type NoteOpener, type OpeningTrouble } from "@/store/actions/noteOpener";
import { formatDistance } from "@/utils/format";

import { useIsInView } from "./useIsInView";
import { useJournal, useJournalState, useSpace } from "./useJournal";
import { useWhereabouts, type Whereabouts } from "./useWhereabouts";

export interface Course {
  metres: number;
  bearing: number;
  hasArrived: boolean;
}

export interface NoteFinder {
  whereabouts: Whereabouts;
  /** Null without a good fix. */
  course: Course | null;
  trouble: OpeningTrouble | null;
  retry(): void;
}

function useOpener(note: Note, fix: Fix | null): Pick<NoteFinder, "trouble" | "retry"> {
  const space = useSpace();
  const { sync } = useJournal();
  const isInView = useIsInView();
  const link = useJournalState((state) => state.link);
  // A note never moves, so a copy that a later sync brings need not restart anything.
  const [target] = useState(note);
  const [trouble, setTrouble] = useState<OpeningTrouble | null>(null);
  const opener = useRef<NoteOpener>(null);

  // Starts over when sync loses or regains the server, which is news for the finder too.
  useEffect(() => {
    if (!isInView) return;
    opener.current = startNoteOpener(space, target, setTrouble);
    return opener.current.stop;
  }, [space, target, isInView, link]);

  useEffect(() => opener.current?.offer(fix), [fix, isInView, link]);

  // The list still has it, so this device has missed a sync.
  useEffect(() => {
    if (trouble === "gone") void sync();
  }, [trouble, sync]);

  return { trouble, retry: () => opener.current?.retry() };
}

function useCourse(note: Note, fix: Fix | null): Course | null {
  const [last, setLast] = useState<{ fix: Fix; metres: number } | null>(null);
  if (!fix) return null;
  const metres = last?.fix === fix ? last.metres : steadyDistance(last?.metres ?? null, fix, note);
  if (last?.fix !== fix) setLast({ fix, metres });
  return { metres, bearing: bearingDegrees(fix, note), hasArrived: isWithinReach(fix, note) };
}

/** Guides the recipient to a locked note, and opens it on arrival. */
export function useNoteFinder(note: Note): NoteFinder {
  const whereabouts = useWhereabouts();
  const course = useCourse(note, whereabouts.fix);
  const said = useRef<number>(null);

  useEffect(() => {
    if (!course || course.hasArrived || !isWorthSaying(said.current, course.metres)) return;
    said.current = course.metres;
    speak(`${formatDistance(course.metres)} to go, to the ${compassPoint(course.bearing)}.`);
  }, [course]);

  return { whereabouts, course, ...useOpener(note, whereabouts.fix) };
}
