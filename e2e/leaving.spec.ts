import { sampleMemory } from "../frontend/test/support/sampleMemory";
import { signUpUser } from "../frontend/test/support/apiUser";
import { WORDS } from "../frontend/test/support/noteScene";
import { deviceContents } from "./support/deviceContents";
import { button, expect, PHONE, signIn, tab, test } from "./support/fixtures";
import { hideWithPhoto, notePhoto, shown } from "./support/notes";

const DAY = 86_400_000;
const UNSENT = "Never sent";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const nickname = (page) => page.getByRole("textbox", { name: "Your nickname" });
const storedText = async (page) => (await deviceContents(page)).text;
const dayOf = (time) =>
  new Intl.DateTimeFormat(PHONE.locale, { dateStyle: "medium", timeZone: PHONE.timezoneId }).format(
    time,
  );

/** A memory with a photo, and a note hidden from the partner. `traces` would give either away. */
async function fillJournal(author) {
  const { memoryId, placeId, photoIds } = await sampleMemory(author, {
    photos: [await notePhoto()],
  });
  const { noteId, photoId } = await hideWithPhoto(author, { name: "Lume" });
  const traces = [memoryId, placeId, noteId, photoId, ...photoIds, "Brisa", "Window", WORDS.body];
  return { memoryId, photoId: photoIds[0], traces };
}

async function viewAlbum(page) {
  await tab(page, "Album").click();
  await expect(page.getByRole("link", { name: /^Café Brisa/ })).toBeVisible();
  await expect.poll(async () => (await deviceContents(page)).images).toBeGreaterThan(0);
  await expect.poll(() => storedText(page)).toContain("Window seat.");
}

async function expectCleared(page, traces) {
  await expect
    .poll(async () => {
      const { text, images } = await deviceContents(page);
      return { images, traces: traces.filter((trace) => text.includes(trace)) };
    })
    .toEqual({ images: 0, traces: [] });
}

async function unpair(page) {
  await tab(page, "Settings").click();
  await button(page, /^Unpair from/).click();
  await button(page, "Unpair").click();
  await expect(heading(page, "Find each other")).toBeVisible();
}

async function join(page, inviter) {
  const { code } = await inviter.call("POST", "/pair/code", {});
  await page.getByRole("textbox", { name: "Your partner's code" }).fill(code);
  await button(page, "Join").click();
  await expect(tab(page, "Album")).toBeVisible();
}

/** Saves a nickname that can't go out until the returned function is called. */
async function strandWork(page) {
  const pushes = (url) => url.pathname === "/sync" && !url.search;
  await page.route(pushes, (route) => route.abort());
  await tab(page, "Settings").click();
  await nickname(page).fill(UNSENT);
  await button(page, "Save profile").click();
  await expect(shown(page, /1 change waits to be sent/)).toBeVisible();
  return () => page.unroute(pushes);
}

test("unpairing clears both devices, a new partner gets nothing, and day 29 brings it all back", async ({
  backend,
  couple: { ana, ben },
  openPhone,
}) => {
  const { memoryId, photoId, traces } = await fillJournal(ana);
  const [anaPage, benPage] = [await openPhone(ana), await openPhone(ben)];
  for (const page of [anaPage, benPage]) await viewAlbum(page);

  await unpair(anaPage);
  for (const [page, user, other] of [
    [anaPage, ana, ben],
    [benPage, ben, ana],
  ] as any) {
    await expect(shown(page, /Your journal is kept until/)).toBeVisible();
    await expectCleared(page, [...traces, other.id]);
    await expect(user.records()).rejects.toThrow("not_paired");
    await expect(user.call("GET", `/photos/${photoId}`)).rejects.toThrow("not_found");
    await page.goto(`/memory/${memoryId}`);
    await expect(heading(page, "Find each other")).toBeVisible();
  }

  const cy = await signUpUser(backend.url, "Cy");
  await join(anaPage, cy);
  await tab(anaPage, "Album").click();
  await expect(button(anaPage, /^Record a memory/i).first()).toBeVisible();
  await expectCleared(anaPage, traces);
  expect((await cy.records()).map(({ type }) => type).sort()).toEqual(["couple", "user", "user"]);
  await unpair(anaPage);
  await expect(shown(anaPage, /An earlier journal is kept until/)).toBeVisible();

  await backend.shiftClock(29 * DAY);
  await join(anaPage, ben);
  for (const page of [anaPage, benPage]) await viewAlbum(page);
  await tab(benPage, "Notes").click();
  await expect(button(benPage, /^Sealed note/)).toBeVisible();
  expect(await storedText(benPage)).not.toContain(WORDS.body);
});

test("the deletion date is the server's, and unsent work waits on the device until that day", async ({
  backend,
  couple: { ana },
  openPhone,
}) => {
  await backend.shiftClock(100 * DAY);
  const page = await openPhone(ana);
  await strandWork(page);
  await button(page, /^Unpair from Ben/).click();
  const question = await shown(page, /deleted for good on/).innerText();
  await button(page, "Unpair").click();
  await expect(heading(page, "Find each other")).toBeVisible();

  const purgeDay = dayOf(Date.parse((await ana.call("GET", "/me")).restorable[0].purgeAt));
  expect(question).toContain(purgeDay);
  expect(question).toContain("hasn't sent yet");
  await expect(shown(page, /is kept until/)).toContainText(purgeDay);

  await backend.shiftClock(129 * DAY);
  await page.reload();
  await expect(shown(page, /is kept until/)).toBeVisible();
  expect(await storedText(page)).toContain(UNSENT);

  await backend.shiftClock(131 * DAY);
  await page.reload();
  await expect(page.getByTestId("pair-code")).toBeVisible();
  await expectCleared(page, [UNSENT, ana.coupleId]);
  await expect(shown(page, /is kept until/)).toHaveCount(0);
});

test("deleting an account clears both devices, and the one left unpaired can delete theirs", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const { traces } = await fillJournal(ana);
  const [anaPage, benPage] = [await openPhone(ana), await openPhone(ben)];
  for (const page of [anaPage, benPage]) await viewAlbum(page);
  await strandWork(anaPage);

  async function deleteAccount(page, user) {
    await button(page, /^Delete account/).click();
    await page.getByLabel("Password", { exact: true }).fill(user.password);
    await button(page, "Delete my account").click();
    await button(page, "Delete for good").click();
    await expect(shown(page, "Your account is deleted.")).toBeVisible();
    await expectCleared(page, [...traces, UNSENT, ana.id, ben.id, user.email]);
    await signIn(page, user);
    await expect(shown(page, /the password is wrong/)).toBeVisible();
  }

  await deleteAccount(anaPage, ana);
  await expect(benPage.getByTestId("pair-code")).toBeVisible();
  await expect(shown(benPage, /is kept until/)).toHaveCount(0);
  await expectCleared(benPage, [...traces, ana.id]);
  await deleteAccount(benPage, ben);
});

test("a reset password signs the app out, and its unsent work goes out on return", async ({
  backend,
  couple: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana);
  const release = await strandWork(page);
  const { stdout } = await backend.admin("reset-password", ana.email);
  await release();
  await page.evaluate(() => window.dispatchEvent(new Event("online")));
  await expect(shown(page, /You were signed out/)).toBeVisible();
  expect((await ben.call("GET", "/me")).partner.nickname).toBe("Ana");

  await page.reload();
  await signIn(page, { email: ana.email, password: stdout.trim() });
  await expect.poll(async () => (await ben.call("GET", "/me")).partner.nickname).toBe(UNSENT);
});
