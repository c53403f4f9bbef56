import { button, expect, tab, test } from "./support/fixtures";
import { shown } from "./support/notes";

test("profile dates and a toggle, changed offline, reach the partner and can be cleared", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const [page, partnerPage] = [await openPhone(ana), await openPhone(ben)];
  for (const each of [page, partnerPage]) await tab(each, "Settings").click();
  await page.context().setOffline(true);
  await page.getByLabel("Your birthday").fill("1996-02-29");
  await page.getByLabel("Together since").fill("2021-06-12");
  await button(page, "Save profile").click();
  await page.getByRole("switch", { name: "Comments" }).click();
  await expect(shown(page, /2 changes wait to be sent/)).toBeVisible();
  await expect(page.getByRole("switch", { name: "Comments" })).not.toBeChecked();

  await page.context().setOffline(false);
  await expect(partnerPage.getByLabel("Together since")).toHaveValue("2021-06-12");
  await expect(partnerPage.getByRole("switch", { name: "Comments" })).toBeChecked();
  expect((await ana.call("GET", "/me")).user).toMatchObject({
    birthday: "1996-02-29",
    notifPrefs: { comments: false, reminders: true },
  });

  await button(partnerPage, "Clear the date").click();
  await button(partnerPage, "Save profile").click();
  await expect(page.getByLabel("Together since")).toHaveValue("");
});

test("a browser that blocks notifications is told so, until they are allowed", async ({
  couple: { ana },
  openPhone,
}) => {
  // Granting nothing denies everything.
  const page = await openPhone(ana, {}, (page) => page.context().grantPermissions([]));
  await tab(page, "Settings").click();
  await expect(shown(page, /blocks notifications/)).toBeVisible();

  await page.context().grantPermissions(["notifications"]);
  await expect.poll(() => page.evaluate(() => Notification.permission)).toBe("granted");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(shown(page, /blocks notifications/)).toHaveCount(0);
});

test("a mouse's click at the very edge of a wide row opens it", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.ana, { hasTouch: false });
  await tab(page, "Settings").click();
  await button(page, /Special days/).click({ position: { x: 3, y: 28 }, delay: 80 });
  await expect(page).toHaveURL("/special-days");
});
