import { through, wordIcin } from "@/test/support/handwriting";
import { createStudent, openAs, openAsNewStudent } from "./support/accounts";
import {
  chooseTool,
  drag,
  expectStrokes,
  openBlankPage,
  pageIdOf,
  paperOf,
  syncedInk,
  touchScreenOf,
  write,
} from "./support/canvas";
import { button, press } from "./support/controls";
import { expect, goOffline, goOnline, test } from "./support/test";

const threeLines = [200, 300, 400].map((y) =>
  through([60, y], [160, y + 10], [260, y]),
);

test("three strokes are kept when the page is left at once, and after a reload", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await openBlankPage(page);
  await write(page, threeLines);
  await page.goBack();

  await page.getByRole("button", { name: /^Untitled page/ }).click();
  await expectStrokes(page, 3);
  await page.reload();
  await expectStrokes(page, 3);
});

test("seven quick strokes and their dots all land, in order", async ({
  page,
}) => {
  const student = await createStudent();
  const word = wordIcin({ x: 80, y: 200 });
  await openAs(page, student);
  await openBlankPage(page);
  await write(page, word);

  const pointCounts = async () =>
    (await syncedInk(student.device, pageIdOf(page))).strokes.map(
      ({ points }) => points.length,
    );
  await expect.poll(pointCounts).toEqual(word.map(({ length }) => length));
});

test("a resting palm draws nothing and scrolls nothing while a stylus writes", async ({
  newDevice,
}) => {
  const page = await newDevice({ hasTouch: true });
  await openAsNewStudent(page);
  await openBlankPage(page);
  const paperBefore = await paperOf(page).boundingBox();
  const touch = await touchScreenOf(page);

  await touch("touchStart", through([300, 500]));
  await write(page, [through([40, 200], [90, 200], [140, 200])], "pen");
  await touch("touchMove", through([310, 440]));
  await touch("touchEnd");

  await expectStrokes(page, 1);
  const line = (await paperOf(page).locator("path").boundingBox())!;
  expect(line.x + line.width / 2).toBeCloseTo(90, 0);
  expect(line.y + line.height / 2).toBeCloseTo(200, 0);
  expect(await paperOf(page).boundingBox()).toEqual(paperBefore);
});

test("a pinch zooms without drawing, the wheel scrolls, and ink lands under the finger", async ({
  newDevice,
}) => {
  const page = await newDevice({ hasTouch: true });
  await openAsNewStudent(page);
  await openBlankPage(page);
  const paper = async () => (await paperOf(page).boundingBox())!;
  const { width } = await paper();
  const touch = await touchScreenOf(page);

  await touch("touchStart", through([150, 400], [250, 400]));
  await touch("touchMove", through([100, 400], [300, 400]));
  await touch("touchEnd");
  await expect
    .poll(async () => (await paper()).width)
    .toBeCloseTo(2 * width, 0);
  const { y } = await paper();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100);
  await expect.poll(async () => (await paper()).y).toBeCloseTo(y - 100, 0);

  await touch("touchStart", through([120, 330]));
  await touch("touchEnd");
  await expectStrokes(page, 1);
  const dot = (await paperOf(page).locator("path").boundingBox())!;
  expect(dot.x + dot.width / 2).toBeCloseTo(120, 0);
  expect(dot.y + dot.height / 2).toBeCloseTo(330, 0);
});

test("the eraser, Undo and Redo", async ({ page }) => {
  await openAsNewStudent(page);
  await openBlankPage(page);
  await write(page, threeLines);
  await chooseTool(page, "Eraser");
  await drag(page, through([150, 260], [150, 450]));
  await expectStrokes(page, 1);

  await page.getByRole("button", { name: "Undo" }).click();
  await expectStrokes(page, 3);
  await page.getByRole("button", { name: "Undo" }).click();
  await expectStrokes(page, 2);
  await page.getByRole("button", { name: "Redo" }).click();
  await expectStrokes(page, 3);
});

test("two offline devices that write on one page both keep their ink", async ({
  page,
  newDevice,
}) => {
  const student = await openAsNewStudent(page);
  await openBlankPage(page);
  await write(page, threeLines.slice(0, 1));
  const strokesSynced = async () =>
    (await syncedInk(student.device, pageIdOf(page))).strokes.length;
  await expect.poll(strokesSynced).toBe(1);
  const tablet = await newDevice();
  await openAs(tablet, student, `/app/pages/${pageIdOf(page)}`);
  await expectStrokes(tablet, 1);

  await Promise.all([goOffline(page), goOffline(tablet)]);
  await write(page, threeLines.slice(1, 2));
  await write(tablet, threeLines.slice(2));
  await goOnline(page);
  await expect.poll(strokesSynced).toBe(2);
  await goOnline(tablet);
  await expectStrokes(tablet, 3);
  await expect.poll(strokesSynced).toBe(3);
});

test("a page is renamed, deleted, and brought back with its ink", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await openBlankPage(page);
  await write(page, threeLines);
  await page.getByRole("button", { name: "Page options" }).click();
  await page
    .getByRole("textbox", { name: "Page name" })
    .fill("  Işık   notları ");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Options: Işık notları" }).click();
  await page.getByRole("button", { name: "Delete page" }).click();
  await expect(page.getByText("No pages yet")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await page.getByRole("button", { name: /^Işık notları/ }).click();
  await expectStrokes(page, 3);
});

test("blank paper joins the list only once it is written on or named", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await openBlankPage(page);
  await press(page, "Back");
  await expect(page.getByText("No pages yet")).toBeVisible();

  await press(page, "Blank page");
  await press(page, "Page options");
  await page.getByRole("textbox").fill("Türev");
  await press(page, "Save");
  await press(page, "Back");
  await openBlankPage(page);
  await drag(page, [
    { x: 60, y: 220 },
    { x: 160, y: 260 },
  ]);
  await press(page, "Back");
  await expect(button(page, /^Options/)).toHaveCount(2);
  await expect(button(page, /^Türev/)).toBeVisible();
});
