import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { controlModel } from "@/dev/model/scripted-model";

export { expect };

interface Fixtures {
  /** Uncaught errors and breaches of the content security policy. Any of them fails the test. */
  pageFaults: string[];
  /** Another browser, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  model: ReturnType<typeof controlModel>;
}

function collectFaults(context: BrowserContext, faults: string[]) {
  context.on("weberror", (fault) =>
    faults.push(fault.error().stack || fault.error().message),
  );
  context.on("console", (message) => {
    if (message.text().includes("Content Security Policy"))
      faults.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  pageFaults: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      collectFaults(context, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  async newDevice({ browser, pageFaults }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectFaults(context, pageFaults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  model: ({}, provide) => provide(controlModel(process.env.MENTOR_URL!)),
});

/** Cuts the connection once the app has fetched all its screens, as it does soon after opening. */
export async function goOffline(page: Page) {
  await expect
    .poll(
      () =>
        page.evaluate(
          () => performance.getEntriesByName("all-code-loaded").length,
        ),
      { timeout: 60_000 },
    )
    .toBeGreaterThan(0);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
