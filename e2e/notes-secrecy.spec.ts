import { expect, tab, test } from "./support/fixtures";
import {
  expectPhotoDrawn,
  hideWithPhoto,
  LOCATED,
  shown,
  standAt,
  tapEnvelope,
} from "./support/notes";

const MARKED = { title: "TITLE-MARKER", body: "BODY-MARKER" };
const JPEG_START = "\xff\xd8\xff";

/** Every key and value in every IndexedDB database and in web storage, with files as Latin-1. */
function readStorage(page): Promise<string> {
  return page.evaluate(async () => {
    const result = (request): Promise<any> =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const texts = [JSON.stringify([{ ...localStorage }, { ...sessionStorage }])];
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const table of db.objectStoreNames) {
        const store = db.transaction(table).objectStore(table);
        const held = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        for (const value of held.flat()) {
          const isFile = value instanceof Blob;
          const bytes = isFile && (await value.arrayBuffer());
          texts.push(isFile ? new TextDecoder("latin1").decode(bytes) : JSON.stringify(value));
        }
      }
      db.close();
    }
    return texts.join("\n");
  });
}

test("no word or photo of a note reaches its recipient's browser until it opens", async ({
  couple: { ana, ben },
  openPhone,
}) => {
  const replies: string[] = [];
  const frames: string[] = [];
  const page = await openPhone(ben, LOCATED, async (fresh) => {
    fresh.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => frames.push(payload.toString("latin1"))),
    );
    // Each reply is read before the page gets it, so that none is lost to a reload.
    await fresh.route("**/*", async (route) => {
      if (!["xhr", "fetch"].includes(route.request().resourceType())) return route.continue();
      const response = await route.fetch();
      replies.push(JSON.stringify(response.headers()), (await response.body()).toString("latin1"));
      await route.fulfill({ response });
    });
  });
  const { noteId, photoId } = await hideWithPhoto(ana, MARKED);
  const secrets = [MARKED.title, MARKED.body, photoId, JPEG_START];
  const secretsIn = (text) => secrets.filter((secret) => text.includes(secret));

  await expect(tab(page, "Notes, 1 waiting")).toBeVisible();
  await page.reload();
  const refusal = page.waitForResponse(/\/open$/);
  await tapEnvelope(page, 121);
  await refusal;
  await expect(shown(page, "You're 121 m away.")).toBeVisible();

  // The locked note is in each place that is searched, so an empty search proves something.
  await expect.poll(() => readStorage(page)).toContain(noteId);
  expect(replies.join()).toContain(noteId);
  expect(frames.join()).toContain("changed");
  expect.soft(secretsIn(await readStorage(page)), "in storage").toEqual([]);
  expect.soft(secretsIn(replies.join()), "in replies").toEqual([]);
  expect.soft(secretsIn(await page.content()), "in the page").toEqual([]);

  await standAt(page, 40);
  await expectPhotoDrawn(page);
  expect(secretsIn(replies.join())).toEqual(secrets);
  await expect.poll(async () => secretsIn(await readStorage(page))).toEqual(secrets);
  expect(secretsIn(frames.join()), "in hints, before or after").toEqual([]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
