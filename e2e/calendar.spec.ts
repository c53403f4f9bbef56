import type { Page } from "@playwright/test";

import { button, expect, tab, test } from "./support/fixtures";
import { doubleText } from "./support/largeText";

// Lisbon is an hour ahead of UTC in May.
const at = (day: number, time: string) => new Date(`2031-05-${day}T${time}:00+01:00`);
const from = (moment: Date) => (page: Page) => page.clock.install({ time: moment });
const DINNER = {
  title: "Dinner",
  start: at(20, "18:00").toISOString(),
  end: at(20, "20:00").toISOString(),
  allDay: false,
};

const day = (page: Page, name: string) =>
  page.getByRole("radio", { name: new RegExp(`\\b${name}`) });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const pending = (page: Page) => page.getByText("Pending").filter({ visible: true });

async function startEntry(page: Page, title: string) {
  await tab(page, "Calendar").click();
  await button(page, "New entry").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
}

async function comment(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Add a comment" }).fill(text);
  await button(page, "Send comment").click();
}

test("check 8: an added entry and a comment each notify the other partner", async ({
  couple,
  openPhone,
}) => {
  const [ana, ben] = await Promise.all([openPhone(couple.ana), openPhone(couple.ben)]);
  await startEntry(ana, "Ramen");
  await button(ana, "Save").click();

  await button(ben, "Ana added “Ramen” to your calendar").click();
  await expect(heading(ben, "Ramen")).toBeVisible();
  await comment(ben, "Extra egg for me");

  await button(ana, "Ben commented on “Ramen”").click();
  await expect(ana.getByText("Extra egg for me")).toBeVisible();
  await expect(button(ana, "Delete comment")).toHaveCount(0);
  expect(await couple.ana.records("notification")).toMatchObject([{ kind: "comment" }]);
  expect(await couple.ben.records("notification")).toMatchObject([{ kind: "entry_added" }]);

  await button(ben, "Delete comment").click();
  await button(ben, "Delete").click();
  await expect(ana.getByText("Extra egg for me")).toHaveCount(0);
});

test("check 9: the calendar opens on today, each time and after midnight", async ({
  couple,
  openPhone,
}) => {
  await couple.ben.put("entry", DINNER);
  const page = await openPhone(couple.ana, {}, from(at(20, "23:00")));
  await tab(page, "Calendar").click();
  await expect(day(page, "20 May")).toBeChecked();
  await expect(day(page, "20 May")).toHaveAccessibleName(/^Today, Tuesday,? 20 May 2031, 1 entry$/);
  await expect(button(page, /Dinner.*18:00 – 20:00/)).toBeVisible();

  await button(page, "Next month").click();
  await day(page, "12 June").click();
  await tab(page, "Notes").click();
  await tab(page, "Calendar").click();
  await expect(day(page, "20 May")).toBeChecked();

  await page.clock.fastForward("01:01:00");
  await expect(day(page, "21 May")).toBeChecked();
  await expect(page.getByText("Nothing planned yet.")).toBeVisible();

  await day(page, "20 May").click();
  await button(page, /Dinner/).click();
  await button(page, "Back").click();
  await expect(day(page, "20 May")).toBeChecked();
});

const EVE = { due: at(19, "09:00"), says: "Tomorrow at 18:00: Dinner" };
const MORNING = { due: at(20, "09:00"), says: "Today at 18:00: Dinner" };
const LEAD = { due: at(20, "17:00"), says: "Today at 18:00: Dinner" };

for (const [time, reminders] of [
  ["08:00", [EVE, MORNING, LEAD]],
  ["10:00", [MORNING, LEAD]],
] as const) {
  test(`check 10: an appointment made at ${time} the day before brings ${reminders.length} reminders`, async ({
    couple,
    openPhone,
  }) => {
    const page = await openPhone(couple.ana, {}, async (page) => {
      await from(at(19, time))(page);
      // A hidden page also raises each as a system notification, which can be counted.
      await page.addInitScript(() => {
        const raised = ((window as any).raised = []);
        Object.defineProperty(document, "hidden", { value: true });
        (window as any).Notification = class {
          static permission = "granted";
          static requestPermission = async () => "granted";
          constructor(_title, { body }) {
            raised.push({ minute: Math.floor(Date.now() / 60_000), says: body });
          }
        };
      });
    });
    await startEntry(page, "Dinner");
    await page.getByLabel("Start date").fill("2031-05-20");
    await page.getByRole("switch", { name: "Couple appointment" }).click();
    await page.getByRole("radio", { name: "1 hour" }).click();
    await button(page, "Save").click();
    await expect(day(page, "20 May")).toBeChecked();
    await expect(pending(page)).toHaveCount(0);
    await page.clock.runFor(1000);

    for (const { due, says } of reminders) {
      await page.clock.pauseAt(due.getTime() - 1000);
      await page.clock.runFor(2000);
      await expect(button(page, says)).toBeVisible();
    }
    await page.clock.resume();
    await button(page, LEAD.says).click();
    await expect(page.getByText("Reminder 1 hour before")).toBeVisible();

    await page.clock.fastForward(3 * 86_400_000);
    expect(await page.evaluate(() => (window as any).raised)).toEqual(
      reminders.map(({ due, says }) => ({ minute: due.getTime() / 60_000, says })),
    );
  });
}

test("offline, an entry and its comment wait as pending, and a draft outlives a reload", async ({
  couple,
  openPhone,
}) => {
  const page = await openPhone(couple.ana, {}, from(at(19, "12:00")));
  await startEntry(page, "Picnic");
  await page.getByLabel("End time").fill("17:00");
  await button(page, "Save").click();
  await expect(page.getByLabel("End date")).toHaveAccessibleDescription(
    "The end can't be before the start.",
  );

  await page.reload();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Picnic");
  await page.context().setOffline(true);
  await page.getByLabel("End time").fill("21:30");
  await button(page, "Save").click();
  await button(page, /Picnic.*Pending/).click();
  await comment(page, "Bring the blanket");
  await expect(pending(page)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(pending(page)).toHaveCount(0);
  expect(await couple.ben.records("entry")).toMatchObject([
    { start: at(19, "18:00").toISOString(), end: at(19, "21:30").toISOString() },
  ]);
  expect(await couple.ben.records("comment")).toMatchObject([{ text: "Bring the blanket" }]);

  await button(page, "Edit entry").click();
  await button(page, "Delete entry").click();
  await button(page, "Delete").click();
  await expect(page.getByText("Nothing planned yet.")).toBeVisible();
  await expect.poll(() => couple.ben.records("entry")).toEqual([]);
});

test("two special days on one morning take turns, and a tap opens their day", async ({
  couple,
  openPhone,
}) => {
  await couple.ben.put("user", { birthday: "1995-05-20" }, couple.ben.id);
  const page = await openPhone(couple.ana, {}, from(at(19, "12:00")));
  await page.goto("/special-days");
  await button(page, "New special day").click();
  await page.getByRole("textbox", { name: "Title" }).fill("First kiss");
  await page.getByLabel("Date", { exact: true }).fill("2024-05-20");
  await button(page, "Save").click();
  await expect(button(page, /First kiss.*Every year/)).toBeVisible();
  await expect(page.getByText("Ben's birthday")).toBeVisible();
  await page.clock.runFor(1000);

  await page.clock.pauseAt(at(20, "09:00").getTime() - 1000);
  const toast = button(page, /^Today: /);
  const said = [];
  for (const wait of [2000, 3500]) {
    await page.clock.runFor(wait);
    said.push(await toast.textContent());
  }
  expect(said.sort()).toEqual(["Today: Ben's birthday", "Today: First kiss"]);

  await page.clock.resume();
  await toast.click();
  await expect(day(page, "20 May 2031, 2 special days")).toBeChecked();
  await expect(button(page, /First kiss.*7 years/)).toBeVisible();
});

test("weeks start, and days are named, as the locale has it", async ({ couple, openPhone }) => {
  for (const [locale, weekdays, firstOfRow] of [
    ["en-US", "SunMonTueWedThuFriSat", "May 4,"],
    ["de-DE", "MoDiMiDoFrSaSo", "5. Mai"],
  ]) {
    const page = await openPhone(couple.ana, { locale }, from(at(19, "12:00")));
    await tab(page, "Calendar").click();
    await expect(page.getByText(weekdays)).toBeVisible();
    expect((await day(page, firstOfRow).boundingBox()).x).toBeLessThan(20);
    const tops = await page
      .getByRole("radio")
      .evaluateAll((days) => days.map((day) => day.getBoundingClientRect().top));
    expect(tops.filter((top) => top === tops[15])).toHaveLength(7);
  }
});

test("Today stays in view on a small phone with doubled text", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.ana, { viewport: { width: 320, height: 568 } });
  await tab(page, "Calendar").click();
  await button(page, "Next month").click();
  await doubleText(page);
  await expect(button(page, "Today")).toBeInViewport({ ratio: 1 });
});
