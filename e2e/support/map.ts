import type { Page } from "@playwright/test";

import { expect } from "./fixtures";

export const mapOf = (page: Page) => page.getByRole("region", { name: /^Map/ });
export const pins = (page: Page) => mapOf(page).getByRole("button");
export const pin = (page: Page, name: string) => mapOf(page).getByRole("button", { name });
export const sheet = (page: Page) => page.getByRole("dialog", { name: "Place", exact: true });

export const atRest = (page: Page) =>
  expect(page.locator(".leaflet-pan-anim, .leaflet-zoom-anim")).toHaveCount(0);
