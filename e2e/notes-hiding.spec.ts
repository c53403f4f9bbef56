import { addCafe, openOnSite, SPOT, WORDS } from "../frontend/test/support/noteScene";
import { button, expect, test } from "./support/fixtures";
import {
  attachPhoto,
  beginNote,
  expectPhotoDrawn,
  LOCATED,
  notePhoto,
  shown,
  standAt,
} from "./support/notes";

async function sealAndReturn(page) {
  await expect(shown(page, "Accurate to 12 m")).toBeVisible();
  await button(page, "Seal and hide").click();
  await button(page, "Back").click();
}

async function deleteFromItsScreen(page) {
  await button(page, new RegExp(WORDS.title)).click();
  await button(page, "Delete note").click();
  await button(page, "Delete").click();
}

test("hidden offline, a note's row goes from not hidden yet to hidden, delete pending and opened", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana, LOCATED);
  await beginNote(page, WORDS);
  await page.context().setOffline(true);
  await attachPhoto(page, await notePhoto());
  await sealAndReturn(page);
  await expect(shown(page, "Not hidden yet")).toBeVisible();
  expect(await ben.records("note")).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, "Hidden")).toBeVisible();
  const [note] = await ben.records("note");
  expect(note).toMatchObject({ ...SPOT, placeId: null, placeName: "A hidden spot" });

  await page.context().setOffline(true);
  await deleteFromItsScreen(page);
  await expect(shown(page, "Delete pending")).toBeVisible();

  await openOnSite(ben, note.id);
  await page.context().setOffline(false);
  await expect(shown(page, /^Opened \d+ \w+ \d{4}, \d+:\d\d$/)).toBeVisible();
  await expect(shown(page, "A note couldn’t be deleted")).toBeVisible();
});

test("a note whose photo failed is withheld until a retry, and can then be deleted", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana, LOCATED);
  const error = { code: "too_large", message: "Your photo storage is full." };
  await page.route("**/photos", (route) => route.fulfill({ status: 413, json: { error } }));
  await beginNote(page, WORDS);
  await attachPhoto(page, await notePhoto());
  await sealAndReturn(page);
  await expect(shown(page, "Photo failed")).toBeVisible();
  await expect(button(page, "Delete note")).toBeVisible();
  expect(await ben.records("note")).toEqual([]);

  await page.unrouteAll();
  await button(page, "Retry upload").click();
  await expect(shown(page, "Hidden")).toBeVisible();
  expect(await ben.records("note")).toHaveLength(1);

  await deleteFromItsScreen(page);
  await expect(shown(page, "Leave a little treasure")).toBeVisible();
  expect(await ben.records("note")).toEqual([]);
});

test("a half-written note keeps its place, words and photo across leaving and a reload", async ({
  couple: { ana },
  openPhone,
}) => {
  const placeId = await addCafe(ana, "Café Brisa", 600);
  const page = await openPhone(ana, LOCATED);
  await beginNote(page, WORDS);
  await attachPhoto(page, await notePhoto());
  await page.getByRole("radio", { name: "A saved place" }).click();
  await button(page, /^Café Brisa/).click();
  await expect(shown(page, "600 m from here")).toBeVisible();
  await button(page, "Close").click();
  await button(page, /Draft/).click();

  await expectPhotoDrawn(page);
  await page.reload();
  await standAt(page, 0);
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(WORDS.title);
  await expect(page.getByRole("textbox", { name: "Your note" })).toHaveValue(WORDS.body);
  await expectPhotoDrawn(page);
  await button(page, "Seal and hide").click();
  await expect(shown(page, "Sealed until Ben gets there.")).toBeVisible();
  expect(await ana.records("note")).toMatchObject([{ ...WORDS, placeId }]);

  await page.goto("/note/new");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("");
});

test("standing still while writing keeps the browser's position good", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana, LOCATED, (fresh) => fresh.clock.install());
  await beginNote(page, WORDS);
  await expect(shown(page, "Accurate to 12 m")).toBeVisible();
  await page.clock.fastForward("02:00");
  await sealAndReturn(page);
  await expect(shown(page, "Hidden")).toBeVisible();
  expect(await ben.records("note")).toMatchObject([SPOT]);
});
