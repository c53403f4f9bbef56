import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ApiError } from "@/api/errors";
import { startNoteOpener } from "@/store/actions/noteOpener";

import { SPOT } from "../support/noteScene";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Offers a fix that would pass, ten times a second for a minute, to a server that refuses. */
async function standOnSite(code) {
  const openNote = vi.fn(() => Promise.reject(new ApiError(code, "No.")));
  const api = { openNote, health: async () => ({}), clockOffsetMs: () => 0 };
  const troubles = [];
  const opener = startNoteOpener({ api, receive() {} }, { ...SPOT, radiusM: 100 }, (trouble) => {
    if (trouble !== (troubles.at(-1) ?? null)) troubles.push(trouble);
  });
  for (let tick = 0; tick < 600; tick++) {
    opener.offer({ ...SPOT, accuracy: 10, fixAt: Date.now() });
    await vi.advanceTimersByTimeAsync(100);
  }
  return { opener, openNote, troubles };
}

test.each([
  ["offline", "offline"],
  ["server_error", "serverError"],
  ["rate_limited", "tooManyTries"],
  ["fix_stale", "wrongTime"],
  ["too_far", "serverError"],
])("%s is tried again with backoff, under one steady message", async (code, trouble) => {
  const { opener, openNote, troubles } = await standOnSite(code);
  const tries = openNote.mock.calls.length;
  expect(troubles).toEqual([trouble]);
  expect(tries).toBeGreaterThan(5);
  expect(tries).toBeLessThan(20);

  opener.stop();
  await vi.advanceTimersByTimeAsync(20_000);
  expect(openNote).toHaveBeenCalledTimes(tries);
});

test("a note that is gone is asked for once", async () => {
  const { openNote, troubles } = await standOnSite("not_found");
  expect(troubles).toEqual(["gone"]);
  expect(openNote).toHaveBeenCalledTimes(1);
});

test("a fix that aged during an outage is not sent when the connection returns", async () => {
  const { openNote } = await standOnSite("offline");
  await vi.advanceTimersByTimeAsync(31_000);
  openNote.mockClear();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(openNote).not.toHaveBeenCalled();
});
