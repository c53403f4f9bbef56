import type { Page } from "@playwright/test";

import { PASSWORD, signUpUser } from "../frontend/test/support/apiUser";
import { button, expect, signIn, tab, test } from "./support/fixtures";

const EMPTY_MAP = "No places yet — record your first date.";
const HOUR_MS = 60 * 60 * 1000;

const shownCode = (page: Page) => page.getByTestId("pair-code").innerText();

async function signUp(page: Page, email: string, password = PASSWORD) {
  await page.goto("/sign-up");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Create account").click();
}

async function join(page: Page, code: string) {
  await page.getByLabel("Your partner's code").fill(code);
  await button(page, "Join").click();
}

async function atPairing(openPhone, user, options = undefined): Promise<Page> {
  const page = await openPhone(undefined, options);
  await signIn(page, user);
  await expect(page).toHaveURL("/pairing");
  return page;
}

test("two new accounts pair with a code and both land on the empty map", async ({
  openPhone,
  backend,
  request,
}) => {
  const ana = await openPhone(undefined, { permissions: ["clipboard-read", "clipboard-write"] });
  const ben = await openPhone();
  await signUp(ana, "ana@example.com");
  await signUp(ben, "ben@example.com");

  const code = await shownCode(ana);
  await button(ana, "Copy").click();
  await expect(ana.getByText("Code copied.")).toBeVisible();
  expect(await ana.evaluate(() => navigator.clipboard.readText())).toBe(code);
  // This browser has no share sheet, so the invitation is copied.
  await button(ana, "Share").click();
  await expect(ana.getByText("Paste it into a message.")).toBeVisible();
  expect(await ana.evaluate(() => navigator.clipboard.readText())).toContain(`code ${code}`);

  // Typed after the code was shared.
  await ana.getByLabel("Your nickname").fill("Ana 💌");
  await ana.getByLabel("Together since").fill("2024-02-29");
  await ben.getByLabel("Your nickname").fill("Ben");
  await join(ben, ` ${code.toLowerCase()} `);

  for (const page of [ana, ben]) {
    await expect(page.getByText(EMPTY_MAP)).toBeVisible();
    await expect(tab(page, "Map")).toHaveAttribute("aria-selected", "true");
    await expect(page).toHaveTitle("Map · Date Record");
  }
  const data = { email: "ben@example.com", password: PASSWORD };
  const { token } = await (await request.post(`${backend.url}/auth/signin`, { data })).json();
  const headers = { authorization: `Bearer ${token}` };
  await expect
    .poll(async () => (await request.get(`${backend.url}/me`, { headers })).json())
    .toMatchObject({
      user: { nickname: "Ben" },
      partner: { nickname: "Ana 💌" },
      couple: {
        status: "active",
        startDate: "2024-02-29",
        memberIds: [expect.any(String), expect.any(String)],
      },
    });
});

test("a code made 25 hours ago is refused as expired", async ({ openPhone, backend }) => {
  await backend.shiftClock(-25 * HOUR_MS);
  const ana = await signUpUser(backend.url, "Ana");
  const { code } = await ana.call("POST", "/pair/code", {});
  await backend.shiftClock(0);
  const ben = await signUpUser(backend.url, "Ben");
  const page = await atPairing(openPhone, ben);
  await join(page, code);

  await expect(page.getByRole("alert")).toContainText("expired");
  await expect(page).toHaveURL("/pairing");
  for (const user of [ana, ben]) expect((await user.call("GET", "/me")).couple).toBeNull();
});

test("one's own code and a full space are each refused by name", async ({ openPhone, backend }) => {
  const [ana, ben, cleo] = await Promise.all(
    ["Ana", "Ben", "Cleo"].map((name) => signUpUser(backend.url, name)),
  );
  const { code } = await ana.call("POST", "/pair/code", {});
  await ben.call("POST", "/pair/join", { code });
  const page = await atPairing(openPhone, cleo);

  await join(page, await shownCode(page));
  await expect(page.getByRole("alert")).toContainText("your own code");
  await join(page, code);
  await expect(page.getByRole("alert")).toContainText("already full");
  expect((await cleo.call("GET", "/me")).couple).toBeNull();
});

test("a reload keeps the code and what was typed beside it", async ({ openPhone, backend }) => {
  const page = await atPairing(openPhone, await signUpUser(backend.url, "Ana"));
  const code = await shownCode(page);
  const saved = page.waitForResponse((reply) => reply.request().postData()?.includes("2024-02-29"));
  await page.getByLabel("Your nickname").fill("Aninhas");
  await page.getByLabel("Together since").fill("2024-02-29");
  await saved;
  await page.reload();

  expect(await shownCode(page)).toBe(code);
  await expect(page.getByLabel("Your nickname")).toHaveValue("Aninhas");
  await expect(page.getByLabel("Together since")).toHaveValue("2024-02-29");
});

test("signing in and up say what went wrong, and keep what was typed", async ({
  openPhone,
  couple,
}) => {
  const page = await openPhone();
  const { email } = couple.ana;
  await button(page, "Sign in").click();
  await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveAccessibleDescription(
    /can't be empty/,
  );

  await signIn(page, { email, password: "not the password" });
  await expect(page.getByRole("alert")).toContainText("is wrong");
  await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveValue(email);

  await page.context().setOffline(true);
  await signIn(page, couple.ana);
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await page.context().setOffline(false);

  await signUp(page, email.toUpperCase());
  await expect(page.getByRole("alert")).toContainText("already has an account");
  await button(page, "I already have an account").click();
  await signIn(page, couple.ana);
  await expect(page.getByText(EMPTY_MAP)).toBeVisible();
});

test("the journal's addresses need a session, and one browser tab at a time", async ({
  openPhone,
  couple,
}) => {
  const first = await openPhone(couple.ana);
  const second = await first.context().newPage();
  await second.goto("/settings");
  await expect(second.getByText("Open in another tab")).toBeVisible();

  await first.close();
  await button(second, "Sign out").click();
  await expect(second).toHaveURL("/sign-in");
  await second.goto("/album");
  await expect(second).toHaveURL("/sign-in");
});
