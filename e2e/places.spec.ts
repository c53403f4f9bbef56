import { BRISA, sampleMemory } from "../frontend/test/support/sampleMemory";
import { button, expect, test } from "./support/fixtures";
import { pin, pins, sheet } from "./support/map";

async function openSheet(page, name = BRISA.name) {
  await pin(page, name).click();
  return sheet(page);
}

test("each partner rates on their own, and both see 5, 3 and a taste match of 50%", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await sampleMemory(ana);
  const [hers, his] = [
    await openSheet(await openPhone(ana)),
    await openSheet(await openPhone(ben)),
  ];
  await expect(hers.getByText("not rated yet")).toHaveCount(2);

  await hers.getByRole("radio", { name: "5 stars" }).click();
  await expect(his.getByRole("img", { name: "Ana: 5 of 5 stars" })).toBeVisible();
  await expect(his.getByText("not rated yet")).toHaveCount(1);
  await expect(his.getByText("Taste match")).toHaveCount(0);

  await his.getByRole("radio", { name: "3 stars" }).click();
  for (const name of ["You: 5 of 5", "Ben: 3 of 5"]) {
    await expect(hers.getByRole("img", { name })).toBeVisible();
  }
  for (const side of [hers, his]) await expect(side.getByText("50%")).toBeVisible();

  await his.page().context().setOffline(true);
  await his.getByRole("radio", { name: "4 stars" }).click();
  await expect(his.getByText("Pending")).toBeVisible();
  await his.page().context().setOffline(false);
  await expect(hers.getByText("75%")).toBeVisible();
  await expect(his.getByText("Pending")).toHaveCount(0);
  expect(await ana.records("rating")).toHaveLength(2);
});

test("a place leads to its memories and back, and to a new memory or note there", async ({
  couple: { ana },
  openPhone,
}) => {
  const { placeId } = await sampleMemory(ana);
  const page = await openPhone(ana);
  await (await openSheet(page)).getByRole("link", { name: "Window seat." }).click();
  await expect(sheet(page)).toHaveCount(0);
  await page.getByRole("link", { name: "See place" }).click();
  await expect(page).toHaveURL(`/place/${placeId}`);
  await expect(page.getByText("Cafe · 1 visit")).toBeVisible();
  await expect(button(page, "Delete place")).toHaveCount(0);

  await button(page, "Add a memory here").click();
  await expect(page).toHaveURL(`/memory/new?placeId=${placeId}`);
  await button(page, "Close").click();
  await button(page, "Hide a note here").click();
  await expect(page).toHaveURL(`/note/new?placeId=${placeId}`);
});

test("a place is renamed, recategorised and deleted, and the partner's open sheet says so", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await ana.put("place", BRISA);
  const page = await openPhone(ana);
  const his = await openSheet(await openPhone(ben));

  await openSheet(page);
  await button(page, "Edit place").click();
  await page.getByLabel("Place name").fill("  ");
  await button(page, "Save").click();
  await expect(page.getByText("The name can't be empty.")).toBeVisible();
  await page.getByLabel("Place name").fill("Bar Brisa");
  await page.getByRole("radio", { name: "Bar" }).click();
  await button(page, "Save").click();
  await expect(his.getByRole("heading", { name: "Bar Brisa" })).toBeVisible();

  await openSheet(page, "Bar Brisa, Bar");
  await button(page, "Delete place").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No places yet")).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
  await expect(his.getByText("This place is gone")).toBeVisible();
  expect(await ben.records("place")).toEqual([]);
});

test("a name being typed stays, to copy, when the partner deletes the place", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const placeId = await ana.put("place", BRISA);
  const page = await openPhone(ana);
  await openSheet(page);
  await button(page, "Edit place").click();
  await page.getByLabel("Place name").fill("Our corner table");

  await ben.remove("place", placeId);
  await expect(page.getByText("This place is gone")).toBeVisible();
  await expect(page.getByText("Our corner table")).toBeVisible();
  await button(page, "Discard").click();
  await expect(page.getByText("Our corner table")).toHaveCount(0);
});
