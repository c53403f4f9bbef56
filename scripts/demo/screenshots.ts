import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import { chromium, type Locator } from "@playwright/test";
import sharp from "sharp";

import { chromiumLaunchOptions } from "../chromium";
import { copyWebWithWorldOnly } from "../package/web";
import { ROOT } from "../run";
import { startDemo, throwawayFolder } from "./demo";
import { MEMORIES, NOTE_TO_FIND, OPENED_NOTE, PLACES } from "./samples";

const FOLDER = join(ROOT, "docs/screenshots");
/** Tiles and photos fade in after they load. */
const SETTLE_MS = 1500;

// These pictures are committed, so they must not show the streets that this machine has added.
const webDir = throwawayFolder();
copyWebWithWorldOnly(webDir);
const demo = await startDemo(webDir);

const { lat, lon, name: hidingPlace } = PLACES[NOTE_TO_FIND.place];
const aWalkAway = { latitude: lat - 0.0019, longitude: lon - 0.0014, accuracy: 12 };
const browser = await chromium.launch(chromiumLaunchOptions());
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  locale: "en-GB",
  reducedMotion: "reduce",
  permissions: ["geolocation", "notifications"],
  geolocation: aWalkAway,
});

const button = (name: string | RegExp): Locator => page.getByRole("button", { name }).first();
const text = (words: string | RegExp): Locator =>
  page.getByText(words).filter({ visible: true }).first();
const openTab = (name: string): Promise<void> => page.getByRole("tab", { name }).click();

async function capture(name: string, sign: Locator): Promise<void> {
  await sign.waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  const file = join(FOLDER, `${name}.webp`);
  await sharp(await page.screenshot())
    .webp({ quality: 85, smartSubsample: true })
    .toFile(file);
  console.log(`Wrote ${file}`);
}

try {
  await mkdir(FOLDER, { recursive: true });
  await page.goto(demo.url);
  await page.getByRole("textbox", { name: "E-mail" }).fill(demo.ana.email);
  await page.getByLabel("Password", { exact: true }).fill(demo.ana.password);
  await button(/^Sign in$/).click();
  await capture("map", button(PLACES.paris.name));

  const newest = MEMORIES[0]!;
  const newestCard = page.getByRole("link", { name: PLACES[newest.place].name });
  await openTab("Album");
  await capture("album", newestCard);
  await newestCard.click();
  await capture("memory", text(newest.text));
  await button("Back").click();

  await openTab("Calendar");
  await capture("calendar", text("Dinner at our table"));

  await openTab("Notes");
  await page.context().setGeolocation(aWalkAway);
  await button(new RegExp(`^Sealed note.*${hidingPlace}`)).click();
  await capture("finder", text(/^You're \d+ m away/));
  await button("Back").click();
  await button(OPENED_NOTE.title).click();
  await capture("opened-note", page.getByRole("img", { name: "The note's photo" }).last());
} finally {
  await browser.close();
  await demo.close();
}
