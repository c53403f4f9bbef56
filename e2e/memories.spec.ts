import { picture } from "../frontend/test/support/pictures";
import { BRISA, ORDER, sampleMemory } from "../frontend/test/support/sampleMemory";
import { button, expect, tab, test } from "./support/fixtures";
import { addPhotos, drawnWidth, jpegFile, tile } from "./support/memories";

async function openMemory(page, placeName = BRISA.name) {
  await tab(page, "Album").click();
  await tile(page, placeName).click();
  return page;
}

test("the author edits a memory, the partner answers, and a delete tells the partner", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await sampleMemory(ana, { photos: [await picture({ width: 50 }), await picture({ width: 60 })] });
  const author = await openMemory(await openPhone(ana));
  const partner = await openMemory(await openPhone(ben));
  await expect(partner.getByText("Recorded by Ana")).toBeVisible();
  await expect(partner.getByRole("button", { name: /Edit memory|Delete memory/ })).toHaveCount(0);

  await button(author, "Edit memory").click();
  await author.getByLabel("Date").fill("2026-10-03");
  await author.getByLabel("The story").fill("The corner table.");
  await author.getByLabel(ORDER.questionText).fill("Three espressos");
  await button(author, "Remove photo 1").click();
  await addPhotos(author, [jpegFile(await picture({ width: 70 }))]);
  await expect(author.getByText("2 of 10 photos")).toBeVisible();
  await button(author, "Save").click();

  for (const text of ["Saturday, 3 October 2026", "The corner table.", "Three espressos"]) {
    await expect(partner.getByRole("main").getByText(text)).toBeVisible();
  }
  await expect.poll(drawnWidth(button(partner, "Open photo 1"))).toBe(60);
  await expect.poll(drawnWidth(button(partner, "Open photo 2"))).toBe(70);

  await button(partner, "Open photo 2").click();
  await expect(partner.getByRole("img", { name: "Photo 2" })).toBeInViewport({ ratio: 0.9 });
  await button(partner, "Previous photo").click();
  await expect(partner.getByRole("img", { name: "Photo 1" })).toBeInViewport({ ratio: 0.9 });
  await expect(partner.getByText("1 of 2")).toBeVisible();
  await button(partner, "Close the photos").click();

  await button(partner, "Add your answers").click();
  await partner.getByLabel(ORDER.questionText).fill("And a custard tart");
  await button(partner, "Save").click();
  const [mine, theirs] = ["Three espressos", "And a custard tart"].map((text) =>
    author.getByRole("main").getByText(text),
  );
  await expect(theirs).toBeVisible();
  expect((await theirs.boundingBox()).y).toBe((await mine.boundingBox()).y);

  await button(author, "Delete memory").click();
  await button(author, "Delete").click();
  await expect(partner.getByText("Ana deleted a memory.")).toBeVisible();
  await expect(partner.getByText("This memory is gone")).toBeVisible();
  await expect(author.getByText("Your album starts here")).toBeVisible();
  await button(partner, "Go to the album").click();
  await expect(partner.getByText("Your album starts here")).toBeVisible();
});

test("the cover is the newest photo until one is chosen, and again once that is deleted", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const at = (name, visitDate, photos) =>
    sampleMemory(ana, { place: { ...BRISA, name }, visitDate, photos });
  await at("Newest, no photo", "2026-12-01", []);
  const oldest = await at("Oldest", "2026-10-31", [await picture()]);
  await at("Middle", "2026-11-30", [await picture()]);
  const [page, partner] = [await openPhone(ben), await openPhone(ana)];
  const cover = (phone, name) => phone.getByRole("img", { name: `Album cover, from ${name}` });
  for (const phone of [page, partner]) await tab(phone, "Album").click();

  await expect(cover(page, "Middle")).toBeVisible();
  await expect(page.getByRole("heading", { name: "2026" })).toHaveText([
    "December 2026",
    "November 2026",
    "October 2026",
  ]);
  await button(page, "Choose the cover").click();
  await page.getByRole("radio", { name: "Oldest" }).click();
  await expect(cover(page, "Oldest")).toBeVisible();
  await expect(cover(partner, "Oldest")).toBeVisible();

  await ana.remove("memory", oldest.memoryId);
  await expect(cover(page, "Middle")).toBeVisible();
});

test("a long album draws only what is in view, under another screen too, and keeps its place", async ({
  couple: { ana },
  openPhone,
}) => {
  const placeId = await ana.put("place", BRISA);
  const record = (_, number) => {
    const visitDate = new Date(Date.UTC(2026, 0, 1 + number)).toISOString().slice(0, 10);
    return ana.put("memory", { placeId, visitDate, text: `Day ${number}.` });
  };
  await Promise.all(Array.from({ length: 120 }, record));
  const page = await openPhone(ana);
  await tab(page, "Album").click();
  const day = (number) => page.getByRole("link").filter({ hasText: `Day ${number}.` });
  await day(119).hover();
  await page.mouse.wheel(0, 2400);
  await expect(day(99)).toBeInViewport();

  for (let visit = 0; visit < 2; visit += 1) {
    await day(99).click({ delay: 200 });
    await expect(page.getByText("Recorded by you")).toBeVisible();
    await button(page, "Back").click();
    await expect(day(99)).toBeInViewport();
    await expect(day(99)).toHaveCSS("opacity", "1");
  }
  expect(await page.getByRole("link", { includeHidden: true }).count()).toBeLessThan(30);
});

test("tabs, links, buttons and choices answer Enter and the space bar, and show a press", async ({
  couple: { ana },
  openPhone,
}) => {
  await sampleMemory(ana);
  const page = await openPhone(ana);
  await tab(page, "Album").press("Enter");
  for (const [key, stars] of [
    ["Enter", "2 stars"],
    ["Space", "4 stars"],
  ]) {
    await tile(page, BRISA.name).press(key);
    await page.getByRole("link", { name: "See place" }).press(key);
    await page.getByRole("radio", { name: stars }).press(key);
    await expect(page.getByRole("radio", { name: stars })).toBeChecked();
    await button(page, "Back").press(key);
    await expect(page).toHaveURL(/\/memory\//);
    await button(page, "Back").press(key);
    await expect(page).toHaveURL("/album");
  }

  await tab(page, "Notes").hover();
  await page.mouse.down();
  await expect(tab(page, "Notes")).toHaveCSS("scale", "0.96");
  await page.mouse.up();
  await expect(tab(page, "Notes")).toHaveCSS("scale", "none");
});
