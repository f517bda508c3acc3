import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/test";
import { settle, tour } from "./support/tour";

/** Runs in the page. */
function smallTargets() {
  return [
    ...document.querySelectorAll(
      "input, textarea, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]",
    ),
  ]
    .filter(
      (control) =>
        control.checkVisibility() && !control.closest("[aria-hidden=true]"),
    )
    .filter(
      (control) =>
        Math.round(Math.min(control.offsetWidth, control.offsetHeight)) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [locale, colorScheme] of [
  ["tr", "light"],
  ["en", "dark"],
]) {
  test(`every screen is accessible on a small phone (${locale}, ${colorScheme})`, async ({
    newDevice,
  }) => {
    test.setTimeout(600_000);
    const page = await newDevice({
      locale,
      colorScheme,
      reducedMotion: "reduce",
      viewport: { width: 360, height: 640 },
    });
    for await (const screen of tour(page, locale)) {
      await settle(page);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(serious, screen).toEqual([]);
      expect
        .soft(await page.evaluate(smallTargets), `touch targets on ${screen}`)
        .toEqual([]);
      await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
    }
  });
}
