import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/start-backend.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Istanbul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
