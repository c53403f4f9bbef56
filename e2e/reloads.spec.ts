import { sampleMemory } from "../frontend/test/support/sampleMemory";
import { button, expect, test } from "./support/fixtures";
import { shown } from "./support/notes";

test("an edit saved after a reload lands on its record, as it does without one", async ({
  couple: { ana },
  openPhone,
}) => {
  const { memoryId } = await sampleMemory(ana);
  const day = "2027-05-20";
  const entryId = await ana.put("entry", { title: "Picnic", start: day, end: day, allDay: true });
  const page = await openPhone(ana);

  for (const [kind, id, field] of [
    ["memory", memoryId, "The story"],
    ["entry", entryId, "Title"],
  ]) {
    await page.goto(`/${kind}/${id}`);
    for (const words of ["Without a reload", "After a reload"]) {
      await button(page, `Edit ${kind}`).click();
      if (words === "After a reload") await page.reload();
      await page.getByLabel(field).fill(words);
      await button(page, "Save").click();
      await expect(page).toHaveURL(`/${kind}/${id}`);
      await expect(shown(page, words)).toBeVisible();
    }
    await button(page, "Back").click();
    await expect(page).toHaveURL("/");
  }
});

test("a place, a special day and a new entry saved after a reload land where they show", async ({
  couple: { ana },
  openPhone,
}) => {
  const { placeId } = await sampleMemory(ana);
  const dayId = await ana.put("specialDay", {
    kind: "anniversary",
    title: "We met",
    date: "2020-05-20",
    repeatsYearly: true,
  });
  const page = await openPhone(ana);

  for (const [form, field, home] of [
    [`/place/${placeId}/edit`, "Place name", `/place/${placeId}`],
    [`/special-days/${dayId}`, "Title", "/special-days"],
    ["/entry/new?day=2031-03-04", "Title", "/calendar"],
  ]) {
    const words = `Saved to ${home.slice(1, 6)}`;
    await page.goto(form);
    await page.getByLabel(field).fill(words);
    await button(page, "Save").click();
    await expect(page).toHaveURL(home);
    await expect(shown(page, words)).toBeVisible();
  }
});
