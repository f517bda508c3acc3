import sharp from "sharp";
import { chromium } from "@playwright/test";
import { chromiumOptions, ensureChromium } from "@/dev/chromium";
import startBackend from "@/test/browser/support/start-backend";
import { settle, tour } from "@/test/browser/support/tour";

const SCREENS = ["home", "page", "solve-again", "chat", "analysis"];

ensureChromium();
const stopBackend = await startBackend();
const browser = await chromium.launch(chromiumOptions());
const pictures: Buffer[] = [];
try {
  const page = await browser.newPage({
    viewport: { width: 390, height: 780 },
    locale: "tr-TR",
    timezoneId: "Europe/Istanbul",
    reducedMotion: "reduce",
  });
  for await (const screen of tour(page, "tr")) {
    if (!SCREENS.includes(screen)) continue;
    await page.emulateMedia({
      colorScheme: screen === "chat" ? "dark" : "light",
    });
    await page.waitForLoadState("networkidle");
    await settle(page);
    pictures[SCREENS.indexOf(screen)] = await page.screenshot();
  }
} finally {
  await browser.close();
  await stopBackend();
}
await sharp(pictures, {
  join: { across: SCREENS.length, shim: 12, background: "#E5E7EB" },
})
  .png({ palette: true })
  .toFile("docs/screens.png");
