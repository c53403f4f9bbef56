import { checkFix, type Fix } from "@date-record/core/fix";
import { onServerClock } from "@date-record/core/notes/reading";
import type { Note } from "@date-record/core/records/types";

import { failureCode } from "@/api/errors";

import type { Space } from "../space";
import { backoffMs } from "../tasks";

const LONGEST_WAIT_MS = 15_000;

/** What stands between a fix and the server's yes, other than distance. */
export type OpeningTrouble = "offline" | "serverError" | "tooManyTries" | "wrongTime" | "gone";

export interface NoteOpener {
  /** The latest good fix, or null when there is none. */
  offer(fix: Fix | null): void;
  /** Cuts short the wait after a failure. */
  retry(): void;
  /** Nothing is sent after this, so an open is never left waiting for a connection. */
  stop(): void;
}

const TROUBLES: Partial<Record<string, OpeningTrouble>> = {
  offline: "offline",
  rate_limited: "tooManyTries",
  fix_stale: "wrongTime",
  not_found: "gone",
};

/** Asks the server with the first good fix, and from then on only with one that could pass. */
export function startNoteOpener(
  { api, receive }: Pick<Space, "api" | "receive">,
  note: Note,
  report: (trouble: OpeningTrouble | null) => void,
): NoteOpener {
  let offered: Fix | null = null;
  let hasVerdict = false;
  let isAsking = false;
  let isStopped = false;
  let failures = 0;
  let rest: ReturnType<typeof setTimeout> | undefined;

  function fixWorthSending(): Fix | null {
    if (!offered) return null;
    const clocks = { now: Date.now(), offsetMs: api.clockOffsetMs() };
    const fix = onServerClock(offered, clocks);
    const { code } = checkFix(fix, note, clocks.now + clocks.offsetMs);
    return code === "ok" || (code === "too_far" && !hasVerdict) ? fix : null;
  }

  function succeed(): void {
    failures = 0;
    if (!isStopped) report(null);
  }

  function fail(error: unknown): void {
    if (isStopped) return;
    const trouble = TROUBLES[failureCode(error) ?? ""] ?? "serverError";
    report(trouble);
    if (trouble === "gone") return stop();
    clearTimeout(rest);
    rest = setTimeout(retry, backoffMs(failures++, LONGEST_WAIT_MS));
  }

  async function open(fix: Fix): Promise<void> {
    // Kept even after a stop: the server has opened it either way.
    receive([(await api.openNote(note.id, fix)).note]);
    stop();
  }

  /** The phone's clock may have been set since the offset was measured. */
  async function openWithNewOffset(error: unknown): Promise<void> {
    if (failureCode(error) !== "fix_stale") throw error;
    await api.health();
    const fix = isStopped ? null : fixWorthSending();
    if (fix) await open(fix);
  }

  /** False when there is nothing to ask with. */
  function ask(): boolean {
    const fix = fixWorthSending();
    if (!fix) return false;
    const sent = offered;
    isAsking = true;
    void open(fix)
      .catch(openWithNewOffset)
      .then(succeed, (error: unknown) => {
        if (failureCode(error) !== "too_far" || hasVerdict) return fail(error);
        hasVerdict = true;
        succeed();
      })
      .finally(() => {
        isAsking = false;
        if (offered !== sent) offer(offered);
      });
    return true;
  }

  /** Learns the clock's offset, and whether there is a connection, without waiting for a fix. */
  function probe(): void {
    api.health().then(() => rest === undefined && !isAsking && succeed(), fail);
  }

  function offer(fix: Fix | null): void {
    offered = fix;
    if (!isStopped && !isAsking && rest === undefined) ask();
  }

  function retry(): void {
    clearTimeout(rest);
    rest = undefined;
    if (!isStopped && !isAsking && !ask()) probe();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(rest);
  }

  probe();
  return { offer, retry, stop };
}
