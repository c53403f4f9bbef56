import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import sharp from "sharp";

import { hideAtCafe, southOfSpot } from "../../frontend/test/support/noteScene";
import { button, expect, tab } from "./fixtures";

export const LOCATED = { permissions: ["geolocation"], geolocation: southOfSpot(800) };

/** Text on the screen in front: those behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** The browser stamps a position when it is set, so this also makes it fresh. */
export const standAt = (page: Page, metres: number, accuracy = 20) =>
  page.context().setGeolocation(southOfSpot(metres, accuracy));

export async function tapEnvelope(page: Page, metres: number) {
  await tab(page, "Notes").click();
  await standAt(page, metres);
  await button(page, /^Sealed note/).click();
}

export async function openHiddenByMe(page: Page) {
  await tab(page, "Notes").click();
  await page.getByRole("radio", { name: "Hidden by me" }).click();
}

export async function beginNote(page: Page, { title, body }) {
  await tab(page, "Notes").click();
  await standAt(page, 0, 12);
  await button(page, "Hide a note").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Your note" }).fill(body);
}

export const notePhoto = () =>
  sharp({ create: { width: 640, height: 480, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();

export async function attachPhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add a photo").click();
  await (await chooser).setFiles({ name: "view.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(page, "Remove photo")).toBeVisible();
}

export async function hideWithPhoto(author, fields = {}) {
  const photoId = randomUUID();
  const noteId = await hideAtCafe(author, { photoId, ...fields });
  await author.upload({ noteId }, await notePhoto(), photoId);
  return { noteId, photoId };
}

export async function expectPhotoDrawn(page: Page) {
  const image = page.getByRole("img", { name: "The note's photo" }).last();
  await expect.poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBe(640);
}
