import { hideAtCafe, WORDS } from "../frontend/test/support/noteScene";
import { button, expect, tab, test } from "./support/fixtures";
import {
  expectPhotoDrawn,
  hideWithPhoto,
  LOCATED,
  openHiddenByMe,
  shown,
  standAt,
  tapEnvelope,
} from "./support/notes";

const FOUND = "Ben found your note at Café Brisa";
const HOUR = 3_600_000;

/** Counts each time that the notification's toast appears, across reloads. */
function countToasts() {
  const toasts = { count: 0, prepare };
  async function prepare(page) {
    await page.exposeFunction("sawToast", () => (toasts.count += 1));
    await page.addInitScript((text) => {
      let wasThere = false;
      new MutationObserver(() => {
        const isThere = document.body?.textContent.includes(text);
        if (isThere && !wasThere) window["sawToast"]();
        wasThere = isThere;
      }).observe(document, { subtree: true, childList: true, characterData: true });
    }, FOUND);
  }
  return toasts;
}

test("a note stays locked 800 m away, opens at 40 m, and its author is told once", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await hideAtCafe(ana);
  const toasts = countToasts();
  const author = await openPhone(ana, {}, toasts.prepare);
  const finder = await openPhone(ben, LOCATED);

  await expect(tab(finder, "Notes, 1 waiting")).toBeVisible();
  const refusal = finder.waitForResponse(/\/open$/);
  await tapEnvelope(finder, 800);
  await expect(shown(finder, "You're 800 m away.")).toBeVisible();
  expect((await refusal).status()).toBe(403);
  await expect(finder.getByText(WORDS.body)).toHaveCount(0);
  expect(await ana.records("note")).toMatchObject([{ status: "hidden" }]);

  await button(finder, "Back").click();
  await tapEnvelope(finder, 40);
  await shown(author, FOUND).click();
  await expect(shown(finder, WORDS.body)).toBeVisible();
  expect(await ana.records("note")).toMatchObject([{ status: "opened" }]);
  await expect(shown(author, "Ben went there and found it.")).toBeVisible();

  await author.reload();
  await hideAtCafe(ben, { name: "Later", metres: 500 });
  await button(author, "Back").click();
  await expect(tab(author, "Notes, 1 waiting")).toBeVisible();
  expect(toasts.count).toBe(1);
});

test("walking from 800 m to 40 m counts down and opens the note with no further tap", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await hideAtCafe(ana);
  const page = await openPhone(ben, LOCATED);
  const asked = [];
  page.on("request", (request) => request.url().endsWith("/open") && asked.push(request));

  await tapEnvelope(page, 800);
  await expect(shown(page, "You're 800 m away.")).toBeVisible();
  for (const metres of [600, 400, 250, 130]) {
    await standAt(page, metres);
    await expect(shown(page, `You're ${metres} m away.`)).toBeVisible();
    await expect(page.locator("body > [aria-live]")).toHaveText(`${metres} m to go, to the north.`);
  }
  expect(asked).toHaveLength(1);

  await standAt(page, 40);
  await expect(shown(page, WORDS.body)).toBeVisible();
  expect(asked).toHaveLength(2);
});

test("with the notes toggle off, the author sees it opened and gets no notification", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await hideAtCafe(ana);
  await ana.put("user", { notifPrefs: { notes: false } }, ana.id);
  const toasts = countToasts();
  const author = await openPhone(ana, {}, toasts.prepare);
  await openHiddenByMe(author);
  await expect(shown(author, "Hidden")).toBeVisible();

  await tapEnvelope(await openPhone(ben, LOCATED), 40);
  await expect(shown(author, /^Opened \d/)).toBeVisible();
  expect(toasts.count).toBe(0);
});

for (const hours of [-5, 3]) {
  test(`a phone ${hours} hours off the server's clock opens a note`, async ({
    backend,
    couple: { ana, ben },
    openPhone,
  }) => {
    await backend.shiftClock(-hours * HOUR);
    await hideAtCafe(ana);
    const page = await openPhone(ben, LOCATED);
    await tapEnvelope(page, 40);
    await expect(shown(page, WORDS.body)).toBeVisible();
  });
}

test("an opened note and its photo read offline, and come back on a new device", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await hideWithPhoto(ana);
  const page = await openPhone(ben, LOCATED);
  await tapEnvelope(page, 40);
  await expectPhotoDrawn(page);

  // A phone has the app itself installed; only the API goes away.
  await page.route(/\/(sync|me|health|photos)\b/, (route) => route.abort());
  await page.reload();
  await expect(shown(page, WORDS.body)).toBeVisible();
  await expectPhotoDrawn(page);

  const newPhone = await openPhone(ben);
  await tab(newPhone, "Notes").click();
  await expect(newPhone.locator("img[src^='blob:']")).toBeVisible();
  await newPhone.context().setOffline(true);
  await button(newPhone, new RegExp(WORDS.title)).click();
  await expect(shown(newPhone, WORDS.body).last()).toBeVisible();
  await expectPhotoDrawn(newPhone);
});

test("offline on site says a connection is needed, and nothing is queued", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await hideAtCafe(ana);
  const page = await openPhone(ben, LOCATED);
  await expect(tab(page, "Notes, 1 waiting")).toBeVisible();
  await page.context().setOffline(true);
  await tapEnvelope(page, 40);
  await expect(shown(page, "Connection needed")).toBeVisible();
  await expect(shown(page, "You're here.")).toBeVisible();

  await button(page, "Back").click();
  await page.context().setOffline(false);
  await hideAtCafe(ana, { name: "Later", metres: 500 });
  await expect(tab(page, "Notes, 2 waiting")).toBeVisible();
  expect((await ana.records("note")).map((note) => note.status)).toEqual(["hidden", "hidden"]);
});

test("a browser is asked for its location only on a tap, and a refusal is explained", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  await hideAtCafe(ana);
  const page = await openPhone(ben);
  await tapEnvelope(page, 40);
  // With nobody to answer it, Chromium dismisses the prompt.
  await button(page, "Allow location").click();
  await expect(shown(page, "Location isn't allowed")).toBeVisible();

  await standAt(page, 40);
  await page.context().grantPermissions(["geolocation"]);
  await expect(shown(page, WORDS.body)).toBeVisible();
});
