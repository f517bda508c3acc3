import type { Page } from "@playwright/test";
import { examOf } from "@/shared/syllabus/syllabus";
import { seedMistakes } from "@/test/support/mistakes";
import { createStudent, openAs, openAsNewStudent } from "./support/accounts";
import { drag, paperOf, photographPage, pointIn } from "./support/canvas";
import { button, openTab, press, radio } from "./support/controls";
import {
  addQuestions,
  card,
  darkShare,
  expectPictures,
  leavePage,
  syncedMistakes,
} from "./support/mistakes";
import { expect, test } from "./support/test";

const integral = examOf("YKS")
  .subjects.flatMap(({ topics }) => topics)
  .find(({ name }) => name.startsWith("İntegral"))!;

async function openSeededNotebook(page: Page) {
  const student = await createStudent();
  await seedMistakes(student.device, [
    {
      daysOld: 1,
      subjectId: integral.subjectId,
      topicId: integral.id,
      answer: "C",
    },
    { daysOld: 2, note: "Işık kırılması", cause: "careless" },
    { daysOld: 3, reviewed: true, cause: "careless" },
  ]);
  await openAs(page, student, "/app/notebook");
  await expectPictures(page, 3);
  return student;
}

async function expectCards(page: Page, ...numbers: number[]) {
  for (const number of [1, 2, 3])
    await expect(card(page, number)).toBeVisible({
      visible: numbers.includes(number),
    });
}

test("search, filters and the chart narrow the list", async ({ page }) => {
  await openSeededNotebook(page);
  await page.getByRole("searchbox").fill("isik");
  await expectCards(page, 2);
  await page.getByRole("searchbox").fill("yok böyle");
  await press(page, "Clear filters");

  await press(page, "Cause");
  await page.getByRole("radio", { name: "Careless 2" }).click();
  await expectCards(page, 2, 3);
  await press(page, "State");
  await page.getByRole("radio", { name: "Reviewed 1" }).click();
  await expectCards(page, 3);

  await press(page, "Where you slip");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: integral.name })
    .click();
  await expectCards(page, 1);
  await press(page, "Solve these");
  await expect(page.getByText("1 of 1")).toBeVisible();
});

test("a long press on a card starts a selection", async ({ page }) => {
  await openSeededNotebook(page);
  await page.getByTestId("crop").first().click({ button: "right" });
  await expect(page.getByText("1 selected")).toBeVisible();
});

test("a selection takes a topic, and its deletion can be undone", async ({
  page,
}) => {
  await openSeededNotebook(page);
  await press(page, "Select");
  await page.getByRole("checkbox", { name: "Question 2" }).click();
  await press(page, "Set topic");
  await page.getByRole("dialog").getByRole("searchbox").fill(integral.name);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${integral.name}`) })
    .first()
    .click();
  await expect(card(page, 2)).toContainText(integral.name);

  await press(page, "Select");
  await page.getByRole("checkbox", { name: "Select all" }).click();
  await press(page, "Delete");
  await expect(page.getByText("No mistakes yet")).toBeVisible();
  await press(page, "Undo");
  await expectPictures(page, 3);

  await openTab(page, "Topics");
  await page.getByRole("searchbox").fill("integral");
  await press(page, "2 mistakes");
  await expectCards(page, 1, 2);
});

test("an item keeps its note, answer, cause and reviewed mark, and leads back to its page", async ({
  page,
}) => {
  const student = await openAsNewStudent(page);
  await photographPage(page);
  await addQuestions(page, 4);
  await leavePage(page);
  await openTab(page, "Notebook");
  await card(page, 4).click();
  await radio(page, "E").click();
  await radio(page, "Misread").click();
  await page.getByRole("switch", { name: "Mark as reviewed" }).click();
  await page
    .getByRole("textbox", { name: "Your note" })
    .pressSequentially("Üsleri topla");
  await page.getByRole("button", { name: "Open its page" }).click();

  await expect(
    page.getByRole("checkbox", { name: "Question 4, added" }),
  ).toBeVisible();
  await expect
    .poll(() => syncedMistakes(student.device))
    .toMatchObject([
      { answer: "E", cause: "misread", reviewed: true, note: "Üsleri topla" },
    ]);
});

test("a cover hides what is under it, also when solving again, and a tap lifts it", async ({
  page,
}) => {
  await openSeededNotebook(page);
  await card(page, 1).click();
  const picture = button(page, "Tap to zoom or cover marks");
  const printShown = async () =>
    darkShare(await picture.locator("img").screenshot());
  await expect.poll(printShown).toBeGreaterThan(0.005);

  await page.getByRole("button", { name: "Cover pencil marks" }).click();
  await drag(page, [
    await pointIn(paperOf(page), 0.01, 0.01),
    await pointIn(paperOf(page), 0.99, 0.99),
  ]);
  await press(page, "Back");
  await press(page, "Solve again");
  await expect(page.getByText("1 of 1")).toBeVisible();
  await expectPictures(page, 1);
  expect(await printShown()).toBe(0);

  await picture.click();
  await radio(page, "Cover pencil marks").click();
  await drag(page, [await pointIn(paperOf(page))]);
  await press(page, "Back");
  await expect.poll(printShown).toBeGreaterThan(0.005);
});

test("a retest prints as A4 pages, with the answer key at the end", async ({
  page,
}) => {
  await openSeededNotebook(page);
  const printing = page.evaluate(
    () => new Promise<void>((resolve) => (window.print = resolve)),
  );
  await press(page, "Print a retest");
  await printing;

  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  expect(pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12]/g)).toHaveLength(2);
  expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(3);
  await page.emulateMedia({ media: "print" });
  await expect(page.getByRole("tab", { name: "Home" })).toBeHidden();
  await expect(page.locator("svg", { hasText: "Answer key" })).toContainText(
    /1\.\s+C\s+Question 1 · p\. 42/,
  );
});
