import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";

import { signUpCouple } from "../../frontend/test/support/apiUser";
import { startBackend } from "./backend";

export { expect };

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "Europe/Lisbon",
};

export async function signIn(page: Page, { email, password }) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole("tab", { name });

interface Fixtures {
  backend: Awaited<ReturnType<typeof startBackend>>;
  /** Ana and Ben, paired, each driven through the API. */
  couple: Awaited<ReturnType<typeof signUpCouple>>;
  /** Opens the app in a browser context of its own: signed out, or on a paired user's tabs. */
  openPhone(
    user?,
    options?: BrowserContextOptions,
    prepare?: (page: Page) => unknown,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  backend: async ({}, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await backend.stop();
  },
  couple: async ({ backend }, provide) => provide(await signUpCouple(backend.url)),
  openPhone: async ({ browser, backend }, provide) => {
    const contexts = [];
    const crashes = [];
    const strayRequests = [];
    await provide(async (user, options, prepare) => {
      const context = await browser.newContext({ ...PHONE, baseURL: backend.url, ...options });
      contexts.push(context);
      context.on("weberror", (error) => crashes.push(error.error().stack));
      context.on("request", (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== "data:" && origin !== backend.url) strayRequests.push(request.url());
      });
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto("/");
      if (user) {
        await signIn(page, user);
        await expect(tab(page, "Album")).toBeVisible();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    // Every browser test also shows that nothing throws and that no other host is asked.
    expect(crashes).toEqual([]);
    expect(strayRequests).toEqual([]);
  },
});
