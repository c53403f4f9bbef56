import { defineConfig } from "@playwright/test";

import { chromiumLaunchOptions } from "../scripts/chromium";

export default defineConfig({
  testDir: ".",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: { actionTimeout: 20_000, launchOptions: chromiumLaunchOptions() },
});
