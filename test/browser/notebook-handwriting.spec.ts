import type { Page } from "@playwright/test";
import { circle, through, wordIcin } from "@/test/support/handwriting";
import { openAsNewStudent } from "./support/accounts";
import {
  chooseTool,
  drag,
  expectStrokes,
  openBlankPage,
  paperOf,
  pointIn,
  write,
} from "./support/canvas";
import { expect, goOffline, goOnline, test } from "./support/test";

// The scripted model cannot tell one request to read ink from another, so these tests take turns.
test.describe.configure({ mode: "default" });

const READS_ICIN = {
  match: "ink",
  text: JSON.stringify({ text: "için", kind: "words" }),
  times: 1,
};
const word = wordIcin({ x: 80, y: 200 });
const loopAroundWord = circle({ x: 128, y: 230 }, 75);

const textOn = (page: Page, text: string) =>
  paperOf(page).getByText(text, { exact: true });
const convertOnLift = (page: Page) =>
  page.getByRole("switch", { name: "Convert on lift" });

test.beforeEach(async ({ page }) => {
  await openAsNewStudent(page);
  await openBlankPage(page);
});

test("acceptance 10: a word turns into text in the chosen font, and a circle stays ink", async ({
  page,
  model,
}) => {
  await model.script(READS_ICIN);
  await page.getByRole("button", { name: /^Font/ }).click();
  await page.getByRole("radio", { name: "Handwritten" }).click();
  await convertOnLift(page).click();

  await write(page, word);
  await expect(textOn(page, "için")).toHaveCSS("font-family", /Caveat/);
  await expectStrokes(page, 0);

  const answer = page.waitForResponse("**/ink/recognize");
  await write(page, [circle({ x: 200, y: 450 }, 60)]);
  expect(await (await answer).json()).toEqual({ text: null });
  await expect(convertOnLift(page)).toHaveAttribute("aria-busy", "false");
  await expectStrokes(page, 1);
});

test("ink added during recognition is not erased", async ({ page, model }) => {
  await model.script({ ...READS_ICIN, holdAfter: "için" });
  const timesAsked = async () =>
    (await model.requests(READS_ICIN.match)).length;
  const before = await timesAsked();
  await convertOnLift(page).click();
  await write(page, word);
  await expect.poll(timesAsked).toBe(before + 1);

  await write(page, [through([70, 275], [130, 276], [190, 275])]);
  await model.release(READS_ICIN.match);
  await expect(textOn(page, "için")).toBeVisible();
  await expectStrokes(page, 1);
});

test("the lasso converts only what it holds, and Undo brings the ink back", async ({
  page,
  model,
}) => {
  await model.script(READS_ICIN);
  await write(page, [...word, circle({ x: 200, y: 450 }, 40)]);
  await chooseTool(page, "Lasso");
  await write(page, [loopAroundWord]);
  await page.getByRole("button", { name: "Convert" }).click();
  await expect(textOn(page, "için")).toBeVisible();
  await expectStrokes(page, 1);

  await write(page, [circle({ x: 200, y: 450 }, 70)]);
  await page.getByRole("button", { name: "Convert" }).click();
  await expect(page.getByText("it stays as ink")).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(textOn(page, "için")).toBeHidden();
  await expectStrokes(page, 8);
});

test("offline, conversion says Needs connection and queues nothing", async ({
  page,
  model,
}) => {
  await convertOnLift(page).click();
  await goOffline(page);
  await write(page, word);
  await expect(page.getByText("Needs connection")).toBeVisible();

  await goOnline(page);
  await model.script(READS_ICIN);
  await write(page, wordIcin({ x: 80, y: 450 }));
  await expect(textOn(page, "için")).toBeVisible();
  await expect(convertOnLift(page)).toHaveAttribute("aria-busy", "false");
  await expectStrokes(page, word.length);
});

test("a text box is typed, moved, edited and deleted", async ({ page }) => {
  await chooseTool(page, "Text");
  await drag(page, through([60, 220]));
  await page.getByRole("textbox", { name: "Text" }).fill("<b>Çağ</b>");
  await page.getByRole("button", { name: "Done" }).click();

  const from = await pointIn(textOn(page, "<b>Çağ</b>"));
  await drag(page, [from, { x: from.x + 50, y: from.y + 200 }]);
  await expect
    .poll(async () => (await pointIn(textOn(page, "<b>Çağ</b>"))).y)
    .toBeCloseTo(from.y + 200, 0);

  await textOn(page, "<b>Çağ</b>").click();
  await page.getByRole("textbox", { name: "Text" }).fill("İlk Çağ");
  await page.getByRole("radio", { name: "Book" }).click();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(textOn(page, "İlk Çağ")).toHaveCSS("font-family", /Lora/);

  await textOn(page, "İlk Çağ").click();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(textOn(page, "İlk Çağ")).toBeHidden();
});
