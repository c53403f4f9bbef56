import { join } from "node:path";

import type { Locator, Page } from "@playwright/test";

import { writeExtract } from "../../backend/test/support/osmExtract";
import { button, expect } from "./fixtures";

export const tile = (page: Page, placeName: string) => page.getByRole("link", { name: placeName });

export const suggestions = (page: Page, listName: string) =>
  page.getByRole("group", { name: listName }).getByRole("button");

export const jpegFile = (buffer: Buffer, name = "photo.jpg") => ({
  name,
  mimeType: "image/jpeg",
  buffer,
});

export const importPlaces = (backend, elements) =>
  backend.admin("import-places", writeExtract(join(backend.dataDir, "test.osm.pbf"), elements));

export async function addPhotos(page: Page, files) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add photos").click();
  await (await chooser).setFiles(files);
}

/** Opens New Memory, picks `files`, and goes on to the Place step. */
export async function beginMemory(page: Page, files = []) {
  await button(page, "New memory").click();
  if (files.length > 0) {
    await addPhotos(page, files);
    await expect(page.getByText(`${files.length} of 10 photos`)).toBeVisible();
  }
  await button(page, "Next").click();
}

/** From the Date step to Memory Detail, with nothing more typed. */
export async function finishMemory(page: Page) {
  await button(page, "Next").click();
  await button(page, "Next").click();
  await button(page, "Save memory").click();
  await expect(page.getByText("Recorded by you")).toBeVisible();
}

/** The width of the decoded picture inside `frame`; 0 until there is one. */
export const drawnWidth = (frame: Locator) => () =>
  frame.evaluate((element) => element.querySelector("img")?.naturalWidth ?? 0);
