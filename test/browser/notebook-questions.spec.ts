import type { Page } from "@playwright/test";
import { openAsNewStudent } from "./support/accounts";
import {
  drag,
  openPageList,
  paperOf,
  photographPage,
  pickFixture,
  pointIn,
} from "./support/canvas";
import { expect, goOffline, goOnline, test } from "./support/test";

const boxes = (page: Page) => paperOf(page).getByRole("checkbox");
const box = (page: Page, name: string) =>
  page.getByRole("checkbox", { name, exact: true });
const addWrong = (page: Page) =>
  page.getByRole("button", { name: "Add wrong to mistake notebook" });

test("the camera opens the page in Mark wrong mode, and Next page opens the camera again", async ({
  newDevice,
}) => {
  const page = await newDevice({ hasTouch: true });
  await openAsNewStudent(page);
  await photographPage(page);
  await expect(page.getByRole("radio", { name: "Mark wrong" })).toBeChecked();
  await expect(boxes(page)).toHaveCount(6);
  await expect(addWrong(page)).toBeDisabled();

  await box(page, "Question 2").tap();
  await box(page, "Question 5").press("Enter");
  await expect(
    paperOf(page).getByRole("checkbox", { checked: true }),
  ).toHaveCount(2);
  await addWrong(page).click();

  await pickFixture(
    page.getByRole("dialog").getByRole("button", { name: "Next page" }),
    "passage.jpg",
  );
  await expect(box(page, "Question 11")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("pins made offline take their boxes after the page was left", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await goOffline(page);
  await photographPage(page);
  await drag(page, [await pointIn(paperOf(page), 0.25, 0.4)]);
  await drag(page, [await pointIn(paperOf(page), 0.7, 0.5)]);
  await expect(box(page, "Pin 2")).toBeChecked();
  await addWrong(page).click();
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await goOnline(page);
  await openPageList(page);
  await page.getByRole("button", { name: /^Üslü Say/i }).click();
  await expect(box(page, "Question 2, added")).toBeChecked();
  await expect(box(page, "Question 5, added")).toBeChecked();
  await expect(boxes(page)).toHaveCount(6);
  await box(page, "Question 2, added").click();
  await expect(addWrong(page)).toBeDisabled();
});

test("boxes are resized, removed and drawn offline, and stay so", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await photographPage(page);
  await expect(boxes(page)).toHaveCount(6);
  await goOffline(page);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  const heightOf = async (name: string) =>
    (await box(page, name).boundingBox())?.height;
  const foundHeight = (await heightOf("Question 5"))!;

  await box(page, "Question 5").click();
  const corner = await pointIn(box(page, "Question 5"), 1, 1);
  await drag(page, [corner, { x: corner.x, y: corner.y + 40 }]);
  await box(page, "Question 6").click();
  await page.getByRole("button", { name: "Remove box" }).click();
  await drag(page, [
    await pointIn(paperOf(page), 0.1, 0.82),
    await pointIn(paperOf(page), 0.4, 0.92),
  ]);
  await expect(box(page, "Box 6")).toBeChecked();

  await goOnline(page);
  await page.reload();
  await expect(box(page, "Box 6")).toBeChecked();
  await expect(box(page, "Question 6")).toBeHidden();
  expect(await heightOf("Question 5")).toBeCloseTo(foundHeight + 40, 0);
});

test("a box opens a chat with its page attached", async ({ page }) => {
  await openAsNewStudent(page, { premium: true });
  await photographPage(page);
  await box(page, "Question 3").click();
  await page.getByRole("button", { name: "Ask the mentor" }).click();

  const asked = page.waitForRequest("**/chat/messages");
  await page.getByRole("button", { name: "Send" }).click();
  expect((await asked).postDataJSON()).toMatchObject({
    fileId: expect.any(String),
    pick: { number: 3 },
  });
});

test("each page of a PDF becomes a page, and a PDF that cannot be used says why", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await openPageList(page);
  const pdfButton = page.getByRole("button", { name: "PDF", exact: true });
  await pickFixture(pdfButton, "locked.pdf");
  await expect(page.getByText("locked with a password")).toBeVisible();
  await pickFixture(pdfButton, "eleven-pages.pdf");
  await expect(page.getByText("more than 10 pages")).toBeVisible();

  await pickFixture(pdfButton, "two-pages.pdf");
  await expect(
    page.getByRole("heading", { name: "two-pages · page 1" }),
  ).toBeVisible();
  await expect(boxes(page).first()).toBeVisible();
  await page.getByRole("button", { name: "Next page" }).click();
  await expect(
    page.getByRole("heading", { name: "two-pages · page 2" }),
  ).toBeVisible();
  await expect(boxes(page).first()).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await goOffline(page);
  await pdfButton.click();
  await expect(page.getByText("Needs connection")).toBeVisible();
});
