import sharp from "sharp";

import { distanceM } from "../core/src/geo";
import { picture } from "../frontend/test/support/pictures";
import { BRISA, sampleMemory } from "../frontend/test/support/sampleMemory";
import { button, expect, tab, test } from "./support/fixtures";
import { atRest, mapOf, pin, pins, sheet } from "./support/map";
import { beginMemory, finishMemory, jpegFile } from "./support/memories";

const place = (name, lat, lon, category = "park") => ({ name, category, lat, lon });

test("memories at three places make three pins, and the newest photo the cover", async ({
  couple: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await expect(page.getByText("No places yet — record your first date.")).toBeVisible();
  const dates = [
    place("Bench", 41.15, -8.61),
    place("Bridge", 41.14, -8.609),
    place("Tower", 41.146, -8.62),
  ];
  for (const { name, lat, lon } of dates) {
    await beginMemory(page, [jpegFile(await picture({ at: { lat, lon } }))]);
    await button(page, "Name a place yourself").click();
    await page.getByLabel("Place name").fill(name);
    await button(page, "Next").click();
    await finishMemory(page);
    await button(page, "Back").click();
    await expect(pin(page, name)).toBeInViewport();
  }

  await expect(pins(page)).toHaveCount(3);
  for (const { name } of dates) await expect(pin(page, name)).toBeInViewport();
  await expect(page.getByText(/OpenStreetMap contributors.*Natural Earth.*GeoNames/)).toBeVisible();
  await tab(page, "Album").click();
  await expect(page.getByRole("img", { name: "Album cover, from Tower" })).toBeVisible();
});

test("a name that looks like markup shows as its characters", async ({ couple, openPhone }) => {
  const name = `<img src=x onerror="document.title='run'">`;
  await couple.ben.put("place", { ...BRISA, name });
  const page = await openPhone(couple.ana);

  await expect(pin(page, name)).toHaveText(name);
  await pin(page, name).click();
  await expect(sheet(page).getByRole("heading", { name })).toBeVisible();
  await expect(page.locator("img[src=x]")).toHaveCount(0);
});

test("a cluster zooms in, then lists the places that share a spot, all by keyboard", async ({
  couple: { ana },
  openPhone,
}) => {
  await ana.put("place", place("Far away", 48.85, 2.35));
  await ana.put("place", place("Garden", 41.16, -8.62));
  await ana.put("place", BRISA);
  await ana.put("place", { ...BRISA, name: "Upstairs", category: "bar" });
  const page = await openPhone(ana);
  await expect(page.getByRole("list", { name: "Legend" })).toHaveText("CafeBarPark");

  await pin(page, "Group of 3 pins").press("Enter");
  await expect(pin(page, "Garden, Park")).toBeInViewport();
  await expect(pins(page)).toHaveCount(2);
  await pin(page, "Group of 2 pins").press("Space");
  await expect(page.getByRole("dialog", { name: "At this spot" })).toContainText(BRISA.name);
  await page.getByRole("button", { name: "Upstairs" }).press("Enter");
  await expect(sheet(page).getByText("Bar · No visits yet")).toBeVisible();

  await page.keyboard.press("Escape");
  await button(page, "Show all places").click();
  await expect(pin(page, "Far away")).toBeInViewport();
});

test("places on both sides of the 180th meridian show together, on tiles that exist", async ({
  couple: { ana },
  openPhone,
}) => {
  await ana.put("place", place("Suva", -18.14, 178.44));
  await ana.put("place", place("Apia", -13.83, -171.76));
  const tiles = [];
  const page = await openPhone(ana, {}, (opening) =>
    opening.on("response", (reply) => reply.url().endsWith(".png") && tiles.push(reply)),
  );

  await expect(pin(page, "Suva")).toBeInViewport();
  await expect(pin(page, "Apia")).toBeInViewport();
  const [suva, apia] = await Promise.all(["Suva", "Apia"].map((n) => pin(page, n).boundingBox()));
  expect(apia.x - suva.x).toBeGreaterThan(100);

  // Far past the world's last level.
  for (let level = 0; level < 8; level++) await button(page, "Zoom in").click();
  await expect(page.getByText("No street map here")).toBeVisible();
  // Tiles take no taps, so only the picture tells whether they lie over the buttons.
  const { channels } = await sharp(await button(page, "Zoom out").screenshot()).stats();
  expect(channels[0].max).toBeGreaterThan(150);
  const asked = tiles.filter((reply) => reply.url().includes("/tiles/"));
  expect(asked.length).toBeGreaterThan(0);
  for (const reply of asked) {
    expect(reply.url()).toMatch(/\/tiles\/world\/(nameless\/)?[0-5]\//);
    expect(reply.status()).toBeLessThan(400);
  }
});

test("a note's pin tells nothing of its content, and leads to the note", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const id = await ben.put("note", { title: "Look up", body: "Secret", lat: 41.15, lon: -8.61 });
  const author = await openPhone(ben);
  await expect(pin(author, "A hidden spot, Your note")).toHaveText("Your note");
  expect(await author.getByRole("main").innerHTML()).not.toMatch(/Look up|Secret/);

  const page = await openPhone(ana);
  await pin(page, "A hidden spot, Note for you").click();
  await expect(page).toHaveURL(`/note/${id}`);
});

test("a view that the user chose stays while they look, and shows what came while away", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await sampleMemory(ana);
  const page = await openPhone(ana);
  await expect(pin(page, BRISA.name)).toBeVisible();
  await button(page, "Zoom in").click();
  await ben.put("place", place("Seoul Forest", 37.54, 127.04));
  await expect(page.getByRole("list", { name: "Legend" })).toContainText("Park");
  await expect(pins(page)).toHaveText([BRISA.name]);

  await tab(page, "Album").click();
  await sampleMemory(ben, { place: place("Costanera", -34.61, -58.35) });
  await expect(page.getByRole("link", { name: "Costanera" })).toBeVisible();
  await tab(page, "Map").click();
  await expect(pins(page)).toHaveText(["Costanera"]);
});

test("a pin dropped offline is saved where it was put", async ({ couple, openPhone }) => {
  const here = { latitude: 10, longitude: 20, accuracy: 10 };
  const page = await openPhone(couple.ana, { geolocation: here, permissions: ["geolocation"] });
  await expect(page.getByText("No places yet")).toBeVisible();
  await page.context().setOffline(true);
  await beginMemory(page);
  await button(page, "Name a place yourself").click();
  await page.getByLabel("Place name").fill("Our bench");
  await expect(page.getByText("Where you are now · 10.0000° N, 20.0000° E")).toBeVisible();
  await expect(page.getByRole("img", { name: "Scale: 200 m" })).toBeVisible();

  const { width, height } = await mapOf(page).boundingBox();
  await mapOf(page).click({ position: { x: width / 2 - 100, y: height / 2 } });
  await expect(page.getByText(/^Your pin/)).toBeVisible();
  await atRest(page);
  // An arrow key moves the map 80 points.
  await mapOf(page).press("ArrowUp");
  await expect(page.getByText(/^Your pin · 10.0017° N/)).toBeVisible();
  await button(page, "Next").click();
  await finishMemory(page);
  await page.context().setOffline(false);

  await expect.poll(() => couple.ben.records("place")).toHaveLength(1);
  const [saved] = await couple.ben.records("place");
  // At zoom 16 a point is 360 / 2^24 degrees of longitude.
  const point = 360 / 2 ** 24;
  const chosen = { lat: 10 + 80 * point * Math.cos(Math.PI / 18), lon: 20 - 100 * point };
  expect(distanceM(saved, chosen)).toBeLessThan(6);
});
