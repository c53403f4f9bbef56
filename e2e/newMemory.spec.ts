import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { cafeNode } from "../backend/test/support/osmExtract";
import { realData } from "../backend/test/support/realData";
import { movedTo, picture } from "../frontend/test/support/pictures";
import { BRISA } from "../frontend/test/support/sampleMemory";
import { deviceContents } from "./support/deviceContents";
import { button, expect, tab, test } from "./support/fixtures";
import {
  addPhotos,
  beginMemory,
  drawnWidth,
  finishMemory,
  importPlaces,
  jpegFile,
  suggestions,
  tile,
} from "./support/memories";

const BESIDE_BRISA = { lat: 41.1502, lon: -8.61 };

test("check 3: a photo taken beside a cafe suggests it, with its distance", async ({
  backend,
  couple: { ana, ben },
  openPhone,
}) => {
  await importPlaces(backend, [
    cafeNode(1, "Too Far", 41.154, -8.61),
    cafeNode(2, "Up the Street", 41.1512, -8.61),
    cafeNode(3, BRISA.name, BRISA.lat, BRISA.lon),
  ]);
  const page = await openPhone(ana);
  await beginMemory(page, [
    jpegFile(await picture({ width: 50 })),
    jpegFile(await picture({ width: 60, at: BESIDE_BRISA, takenAt: "2026:11:08 23:30:00" })),
  ]);

  const nearby = suggestions(page, "Near your photo");
  await expect(nearby).toHaveText([/^Café Brisa.*22 m$/, /^Up the Street.*111 m$/]);
  await nearby.first().click();
  await expect(page.getByLabel("Date")).toHaveValue("2026-11-08");
  await button(page, "Next").click();
  await page.getByRole("textbox").first().fill("Two espressos");
  await button(page, "Next").click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByLabel("The story").fill("Rain on the window.");

  // A reload is a killed app. The draft is written a moment after the keystroke.
  await expect.poll(async () => (await deviceContents(page)).text).toContain("Rain on the window.");
  await page.reload();
  await expect(page.getByLabel("The story")).toHaveValue("Rain on the window.");
  await button(page, "Back").click();
  await expect(page.getByRole("textbox").first()).toHaveValue("Two espressos");
  await button(page, "Next").click();
  await button(page, "Save memory").click();

  await expect(page.getByText("Sunday, 8 November 2026")).toBeVisible();
  await expect.poll(async () => (await ben.records("photo")).length).toBe(2);
  const photos = (await ben.records("photo")).sort((a, b) => a.position - b.position);
  expect(photos.map((photo) => photo.width)).toEqual([50, 60]);
  expect(await ben.records("place")).toMatchObject([{ ...BRISA, sourceRef: "node/3" }]);
  expect(await ben.records("rating")).toMatchObject([{ stars: 4 }]);
  const answers = (await ben.records("answer")).map(({ answer }) => answer);
  expect(answers.sort()).toEqual(["", "", "Two espressos"]);
});

test("check 4: an attraction's three questions each hold its name", async ({
  backend,
  couple,
  openPhone,
}) => {
  const name = "Tower $& <b>Gardens</b>";
  await importPlaces(backend, [
    { id: 1, lat: 41.1457, lon: -8.6146, tags: { tourism: "attraction", name } },
  ]);
  const page = await openPhone(couple.ana);
  await beginMemory(page);
  await page.getByLabel("Search by name").fill("tower $&");
  await suggestions(page, "Search results").filter({ hasText: "Attraction" }).click();
  await button(page, "Next").click();

  await expect(page.getByRole("textbox")).toHaveCount(3);
  await expect(page.getByRole("textbox", { name })).toHaveCount(3);
  await expect(page.getByText(name)).toHaveCount(3);
});

test("check 11: a memory saved offline is pending, outlives a reload, and then syncs", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await ben.put("place", BRISA);
  const page = await openPhone(ana);
  await tab(page, "Album").click();
  await expect(page.getByText("Your album starts here")).toBeVisible();
  await tab(page, "Map").click();
  const api = /\/(sync|photos|places|me|health)\b/;
  await page.route(api, (route) => route.abort());
  await page.context().setOffline(true);

  await beginMemory(page, [
    jpegFile(await picture({ at: BESIDE_BRISA })),
    jpegFile(await picture()),
  ]);
  await expect(page.getByText("only your saved places are listed")).toBeVisible();
  await suggestions(page, "Near your photo").click();
  await finishMemory(page);
  await expect(page.getByText("Queued")).toHaveCount(2);
  await button(page, "Back").click();
  await tab(page, "Album").click();
  await expect(tile(page, BRISA.name)).toContainText("Pending");

  // The page itself can load again, but the API stays out of reach.
  await page.context().setOffline(false);
  await page.reload();
  await expect(tile(page, BRISA.name)).toContainText("Pending");
  await expect.poll(drawnWidth(tile(page, BRISA.name))).toBe(64);
  expect(await ben.records("memory")).toEqual([]);

  await page.unroute(api);
  await button(page, "Refresh").click();
  await expect(tile(page, BRISA.name)).not.toContainText("Pending");
  expect(await ben.records("memory")).toHaveLength(1);
  expect(await ben.records("photo")).toHaveLength(2);
  expect(await ben.records("place")).toHaveLength(1);
});

test("a file that is oversized or no image is named, and the memory is kept", async ({
  backend,
  couple: { ana, ben },
  openPhone,
}) => {
  const files = {
    "huge.jpg": Buffer.alloc(50 * 2 ** 20 + 1),
    "menu.txt": "Soup of the day",
    "good.jpg": await picture({ at: BESIDE_BRISA }),
    "disguised.jpg": "Not a picture at all",
  };
  const pathOf = (name) => join(backend.dataDir, name);
  for (const [name, bytes] of Object.entries(files)) await writeFile(pathOf(name), bytes);
  const page = await openPhone(ana);
  await button(page, "New memory").click();
  await addPhotos(page, Object.keys(files).map(pathOf));

  await expect(page.getByRole("alert")).toContainText("“huge.jpg” is larger than 50 MB");
  await expect(page.getByRole("alert")).toContainText("“menu.txt” isn't an image");
  await button(page, "Next").click();
  await button(page, "Name a place yourself").click();
  await page.getByLabel("Place name").fill("Our bench");
  await button(page, "Next").click();
  await finishMemory(page);

  await expect(page.getByRole("alert")).toContainText(
    "Photo 2 didn't upload. That file is not a JPEG, PNG, WebP or HEIC photo.",
  );
  await expect(button(page, "Retry upload")).toBeVisible();
  expect(await ben.records("memory")).toHaveLength(1);
  expect(await ben.records("photo")).toHaveLength(1);

  await button(page, "Edit memory").click();
  await button(page, "Remove photo 2").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit memory")).toBeVisible();
  await expect(page.getByText(/Upload failed|Pending|didn't upload/)).toHaveCount(0);
});

const [extracts, cameraFiles] = [realData("osm"), realData("photos")];

if (extracts && cameraFiles) {
  test("a real photo at a Porto cafe becomes a memory in the partner's album", async ({
    backend,
    couple: { ana, ben },
    openPhone,
  }) => {
    await backend.admin("import-places", join(extracts, "porto.osm.pbf"));
    const { places } = await ana.call("GET", "/places/search?q=cafe%20majestic");
    const cafe = places.find(({ category }) => category === "cafe");
    const atTheDoor = { lat: cafe.lat + 0.0001, lon: cafe.lon };
    const photo = await movedTo(join(cameraFiles, "iphone5-west-rot3.jpg"), atTheDoor);
    const [page, partner] = [await openPhone(ana), await openPhone(ben)];
    await tab(partner, "Album").click();
    await expect(partner.getByText("Your album starts here")).toBeVisible();

    await button(page, "New memory").click();
    await addPhotos(page, [jpegFile(photo)]);
    await expect(page.getByText("1 of 10 photos")).toBeVisible();
    await addPhotos(page, [join(cameraFiles, "iphone11-west-offset.heic")]);
    await expect(page.getByText("No preview yet")).toBeVisible();
    await button(page, "Next").click();
    const nearby = suggestions(page, "Near your photo");
    await expect(nearby).toHaveCount(10);
    const firstThree = (await nearby.allTextContents()).slice(0, 3);
    expect(firstThree).toContain(`${cafe.name}Cafe11 m`);
    await nearby.filter({ hasText: cafe.name }).click();
    await expect(page.getByLabel("Date")).toHaveValue("2012-09-29");
    await finishMemory(page);

    await expect.poll(drawnWidth(tile(partner, cafe.name))).toBe(480);
    await expect(partner.getByRole("heading", { name: "September 2012" })).toBeVisible();
    // The HEIC shows once the server has made a JPEG of it.
    const heic = button(page, "Open photo 2");
    await expect.poll(drawnWidth(heic), { timeout: 60_000 }).toBeGreaterThan(0);
  });
}
