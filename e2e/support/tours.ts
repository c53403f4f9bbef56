// Walks that between them stop at every screen, step, sheet and dialog.
import type { Page } from "@playwright/test";

import { signUpUser } from "../../frontend/test/support/apiUser";
import { picture } from "../../frontend/test/support/pictures";
import { BRISA } from "../../frontend/test/support/sampleMemory";
import { button, expect, signIn, tab } from "./fixtures";
import { fillJournal, LONG_NAME } from "./fullJournal";
import { atRest, pin } from "./map";
import { addPhotos, jpegFile, suggestions, tile } from "./memories";
import { LOCATED, shown, standAt } from "./notes";

export interface Inspector {
  /** Runs before the app loads. */
  prepare?(page: Page): Promise<unknown>;
  inspect(page: Page, stopName: string): Promise<void>;
}

function guide(page: Page, { inspect }: Inspector) {
  const tap = async (...names) => {
    for (const name of names) await button(page, name).last().click();
  };
  /** Inspects the page once `sign` shows on it. */
  const stop = async (name, sign) => {
    await expect(shown(page, sign).first()).toBeVisible();
    await inspect(page, name);
  };
  const ask = async (opener, question, decline = "Cancel") => {
    await tap(opener);
    await stop(question, question);
    await tap(decline);
  };
  return { page, tap, stop, ask };
}

async function arrive({ page, tap, stop }, { backend, couple }) {
  await stop("sign in", "Date Record");
  await tap("New here? Sign up", "Create account");
  await stop("sign up, with errors", "Start your journal");
  await tap("I already have an account");
  await signIn(page, await signUpUser(backend.url, "Carla"));
  await tap("Join");
  await stop("pairing, with an error", "Copy");
  await tap("Sign out");
  await signIn(page, couple.ana);
  await stop("empty map", /^No places yet/);
  for (const [name, sign] of [
    ["Album", "Your album starts here"],
    ["Notes", "Nothing to find yet"],
  ]) {
    await tab(page, name).click();
    await stop(`empty ${name}`, sign);
  }
}

async function browseMemories({ page, tap, stop, ask }) {
  await tab(page, "Album").click();
  await stop("album", LONG_NAME);
  await tap("Choose the cover");
  await stop("cover", "Album cover");
  await tap("Back");
  await tile(page, LONG_NAME).click();
  await stop("own memory", "Recorded by you");
  await tap("Open photo 1");
  await stop("photo viewer", "1 of 3");
  await tap("Close the photos", "Edit memory");
  await stop("memory editor", "3 of 10 photos");
  await tap("Close");
  await ask("Delete memory", "Delete this memory?");
  await page.getByRole("link", { name: "See place" }).click();
  await stop("place", "50%");
  await tap("Edit place");
  await stop("place editor", "Edit place");
  await tap("Close", "Back", "Back");
  await tile(page, BRISA.name).click();
  await stop("partner's memory", "Add your answers");
  await tap("Add your answers");
  await stop("answers", "Your answers");
  await tap("Close", "Back");
}

async function browseMap({ page, tap, stop, ask }) {
  await tab(page, "Map").click();
  await atRest(page);
  await stop("map", "Park");
  await pin(page, "حديقة").click();
  await stop("place sheet", "Delete place");
  await ask("Delete place", "Delete this place?");
  await tap("Close");
  await pin(page, "Group of 2 pins").click();
  await stop("same spot sheet", "At this spot");
  await tap("Close");
}

async function recordOffline({ page, tap, stop }) {
  await tap("New memory");
  await stop("photos step", "Start with photos");
  await addPhotos(page, [jpegFile(await picture({ at: BRISA })), jpegFile(await picture())]);
  await stop("photos step, filled", "2 of 10 photos");
  await tap("Next");
  await page.getByLabel("Search by name").fill("Springfield");
  await stop("search", /Travel · IL, United States$/);
  await tap("Clear the search", "Name a place yourself");
  await stop("naming a place", "Move the map to place the pin");
  await page.context().setOffline(true);
  await tap("Back");
  await stop("place step, offline", /only your saved places/);
  await suggestions(page, "Near your photo").filter({ hasText: LONG_NAME }).click();
  await stop("date step", "When was it?");
  await tap("Next");
  await stop("questions step", "Three questions");
  await tap("Next");
  await stop("rating step", "How was it?");
  await tap("Save memory");
  await stop("pending memory", "Queued");
  await tap("Back");
  await tab(page, "Album").click();
  await stop("album, offline", "Pending");
  await tile(page, LONG_NAME).first().click();
  await page.getByRole("link", { name: "See place" }).click();
  await stop("place, with a pending visit", "Pending");
  await tap("Back", "Back");
  await tab(page, "Settings").click();
}

async function plan({ page, tap, stop, ask }, { ben }, entryId) {
  await tab(page, "Calendar").click();
  await stop("calendar", "The day we met");
  await tap("New entry", "Save");
  await stop("entry form, with an error", "New entry");
  await tap(/^Place: /);
  await stop("place choice sheet", "Your places");
  await tap("Cancel", "Close", /Anniversary dinner/);
  await stop("entry", "Comments");
  await ask("Delete comment", "Delete this comment?");
  await tap("Edit entry");
  await stop("entry editor", "Edit entry");
  await ask("Delete entry", "Delete this entry?");
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "10 min" }).click();
  await tap("Save", "Back");
  await stop("calendar, offline", "Pending");
  await tap(/Anniversary dinner/);
  await page.getByLabel("Add a comment").fill("I'll bring flowers");
  await tap("Send comment");
  await stop("pending comment", "I'll bring flowers");
  await ben.remove("entry", entryId);
  await page.context().setOffline(false);
  await stop("deleted entry, with its toast", "This entry is gone");
  await tap("Go to the calendar");
  await stop("refused change", "What it belongs to was deleted.");
  await ask("Discard", "Discard these words?", "Discard them");
}

async function browseNotes({ page, tap, stop, ask }) {
  await tab(page, "Notes").click();
  await stop("notes for me", "Look up");
  await standAt(page, 800);
  await tap(/^Sealed note/);
  await stop("finder", /You're .* away/);
  await tap("Back", /Look up/);
  await stop("opened note", "Hidden note");
  await tap("Back");
  await page.getByRole("radio", { name: "Hidden by me" }).click();
  await stop("notes by me", "Under the old plane tree");
  await tap(/Under the old plane tree/);
  await stop("own note", "Delete note");
  await ask("Delete note", "Delete this note?");
  await tap("Back", "Hide a note");
  await stop("note form", "Seal and hide");
  await tap("Close");
}

async function browseSettings({ page, tap, stop, ask }) {
  await tab(page, "Settings").click();
  await stop("settings", "Profile");
  await tap(/^Special days/);
  await stop("special days", /From your profiles/);
  await tap(/The day we met/);
  await stop("special day editor", "Edit special day");
  await ask("Delete special day", "Delete this special day?");
  await page.getByLabel("Title").fill("The night we met");
  await tap("Close", /The day we met/);
  await ask("Start over", "Start over?", "Discard draft");
  await tap("Close", "Back");
  await ask(/^Unpair from/, /^Unpair from .*\?$/, "Stay paired");
  await tap(/^Delete account/);
  await page.getByLabel("Password", { exact: true }).fill("not this one");
  await stop("delete account", "This can't be undone");
  await ask("Delete my account", "Delete your account?", "Keep my account");
  await page.goto("/nowhere");
  await stop("not found", "That's off the map");
}

// Without motion, nothing is inspected halfway through a fade.
const PHONE_AT_REST = { ...LOCATED, reducedMotion: "reduce" } as const;

export const TOURS = {
  async "signing in, the album, the map and a new memory"(fixtures, inspector: Inspector) {
    const walk = guide(await fixtures.openPhone(null, PHONE_AT_REST, inspector.prepare), inspector);
    await arrive(walk, fixtures);
    await fillJournal(fixtures.couple);
    await browseMemories(walk);
    await browseMap(walk);
    await recordOffline(walk);
    await walk.ask("Sign out", "Some changes aren't sent yet", "Sign out anyway");
  },
  async "the calendar, notes and settings"({ couple, openPhone }, inspector: Inspector) {
    const { entryId } = await fillJournal(couple);
    const walk = guide(await openPhone(couple.ana, PHONE_AT_REST, inspector.prepare), inspector);
    await browseNotes(walk);
    await plan(walk, couple, entryId);
    await browseSettings(walk);
    const secondTab = await walk.page.context().newPage();
    await secondTab.goto("/");
    await guide(secondTab, inspector).stop("second tab", "Open in another tab");
  },
};
