import sharp from "sharp";
import { circle, wordIcin } from "@/test/support/handwriting";
import { openAsNewStudent } from "./support/accounts";
import {
  chooseTool,
  drag,
  openBlankPage,
  paperOf,
  photographPage,
  pointIn,
  write,
} from "./support/canvas";
import { button, openTab, press, radio } from "./support/controls";
import {
  addQuestions,
  card,
  darkShare,
  expectPictures,
  leavePage,
  syncedCrops,
  syncedMistakes,
} from "./support/mistakes";
import { expect, goOffline, goOnline, test } from "./support/test";

test("acceptance 11: two questions marked wrong on an imported page become two items", async ({
  page,
}) => {
  const student = await openAsNewStudent(page);
  await photographPage(page);
  await addQuestions(page, 2, 5);

  const sheet = page.getByRole("dialog", { name: "2 questions added" });
  await expectPictures(sheet, 2);
  await expect(radio(sheet, "Üslü Sayılar")).toBeChecked();
  const crops = await syncedCrops(student.device, 2);
  expect(crops).toMatchObject([
    { questionNumber: 2, pageNumber: 42 },
    { questionNumber: 5, pageNumber: 42 },
  ]);
  for (const { image } of crops) {
    expect(image.length).toBeLessThan(100_000);
    expect(await darkShare(image)).toBeGreaterThan(0.01);
  }
});

test("acceptance 11: two questions marked wrong on a page of ink become two items, on opaque paper in the dark", async ({
  newDevice,
}) => {
  const page = await newDevice({ colorScheme: "dark" });
  const student = await openAsNewStudent(page);
  await openBlankPage(page);
  await write(page, [
    ...wordIcin({ x: 60, y: 180 }),
    circle({ x: 200, y: 480 }, 50),
  ]);
  await chooseTool(page, "Mark wrong");
  await addQuestions(page, 1, 2);
  await press(page, "Close");

  await press(page, "Page options");
  await page.getByRole("button", { name: "Delete page" }).click();
  await radio(page, "Mistakes").click();
  await expectPictures(page, 2);
  for (const { image } of await syncedCrops(student.device, 2)) {
    expect(await darkShare(image)).toBeGreaterThan(0.005);
    expect(await darkShare(image)).toBeLessThan(0.2);
  }
});

test("a typed question is cut with its text", async ({ page }) => {
  const student = await openAsNewStudent(page);
  await openBlankPage(page);
  await chooseTool(page, "Text");
  await drag(page, [{ x: 60, y: 220 }]);
  await page.getByRole("textbox", { name: "Text" }).fill("Işığın hızı kaçtır?");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Save|Done/ })
    .click();
  await chooseTool(page, "Mark wrong");
  await addQuestions(page, 1);

  const [crop] = await syncedCrops(student.device, 1);
  expect(await darkShare(crop!.image)).toBeGreaterThan(0.01);
});

test("a crop leaves out ink drawn in the app, and brings its shared passage", async ({
  page,
}) => {
  const student = await openAsNewStudent(page);
  await photographPage(page, "passage.jpg");
  const middle = await pointIn(
    page.getByRole("checkbox", { name: "Question 11" }),
  );
  await chooseTool(page, "Pen");
  await radio(page, "Red").click();
  await write(page, [circle(middle, 12), circle(middle, 30)]);
  await chooseTool(page, "Mark wrong");
  await addQuestions(page, 11);

  const [crop] = await syncedCrops(student.device, 1);
  expect(crop!.pictures).toHaveLength(2);
  const [red, green] = (await sharp(crop!.image).stats()).channels;
  expect(red!.mean - (green ?? red)!.mean).toBeLessThan(0.2);
});

test("Undo takes the batch back, and no question is added twice", async ({
  page,
}) => {
  const student = await openAsNewStudent(page);
  await photographPage(page);
  await addQuestions(page, 1);
  await button(page.getByRole("dialog"), "Undo").click();
  await expect(
    page.getByRole("checkbox", { name: "Question 1", exact: true }),
  ).toBeChecked();

  await addQuestions(page, 2);
  await press(page, "Close");
  await addQuestions(page, 3);
  await expect(
    page.getByRole("dialog", { name: "1 question added" }),
  ).toBeVisible();
  const numbers = async () =>
    (await syncedMistakes(student.device)).map(
      ({ questionNumber }) => questionNumber,
    );
  await expect.poll(numbers).toEqual([3, 1, 2]);
});

test("a double tap on the button leaves the confirmation open", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await photographPage(page);
  await page.getByRole("checkbox", { name: "Question 1" }).click();
  await button(page, "Add wrong to mistake notebook").dblclick({
    position: { x: 40, y: 20 },
  });
  await expect(
    page.getByRole("dialog", { name: "1 question added" }),
  ).toBeVisible();
});

test("a pin added offline shows the page around it, then takes its box and keeps its answer", async ({
  page,
}) => {
  const student = await openAsNewStudent(page);
  await goOffline(page);
  await photographPage(page);
  await drag(page, [await pointIn(paperOf(page), 0.7, 0.5)]);
  await addQuestions(page);
  await expectPictures(page.getByRole("dialog"), 1);
  await radio(page, "D").click();
  await leavePage(page);

  await goOnline(page);
  await page.reload();
  await openTab(page, "Notebook");
  await card(page, 5).click();
  await expect(radio(page, "D")).toBeChecked();
  expect(await syncedCrops(student.device, 1)).toMatchObject([
    { pin: null, answer: "D" },
  ]);
});

test("without a heading of the exam, one choice sets the batch's topic and is offered next time", async ({
  page,
}) => {
  await openAsNewStudent(page, { examType: "LGS" });
  await goOffline(page);
  await photographPage(page);
  await drag(page, [await pointIn(paperOf(page), 0.25, 0.15)]);
  await drag(page, [await pointIn(paperOf(page), 0.7, 0.8)]);
  await addQuestions(page);
  await expect(radio(page, "D")).toHaveCount(2);
  await expect(radio(page, "E")).toHaveCount(0);
  await press(page, "Choose a topic");
  await page.getByRole("searchbox").fill("basinc");
  await page
    .getByRole("button", { name: /^Katı Basıncı/ })
    .first()
    .click();
  await expect(page.getByRole("searchbox")).toBeHidden();
  await press(page, "Close");

  await drag(page, [await pointIn(paperOf(page), 0.7, 0.45)]);
  await addQuestions(page);
  await page.getByRole("radio", { name: /^Katı Basıncı/ }).click();
  await leavePage(page);
  await openTab(page, "Notebook");
  await expect(
    page.getByRole("button", { name: /Katı Basıncı.*Learning/ }),
  ).toHaveCount(3);
});
