import { expect, type Locator, type Page } from "@playwright/test";
import { readPageInk } from "@/lib/notebook/read-page";
import { openTab, radio } from "./controls";
import type { Account } from "@/lib/sync/account";
import type { Point } from "@/shared/geometry/box";

export const paperOf = (page: Page) => page.getByTestId("paper");

export const pageIdOf = (page: Page) =>
  new URL(page.url()).pathname.split("/").at(-1)!;

export const chooseTool = (
  page: Page,
  name: "Pen" | "Eraser" | "Lasso" | "Text" | "Mark wrong",
) => radio(page, name).click();

export async function openPageList(page: Page) {
  await openTab(page, "Notebook");
  await page.getByText("Pages", { exact: true }).click();
}

export async function openBlankPage(page: Page) {
  await openPageList(page);
  await page.getByRole("button", { name: "Blank page" }).click();
  await expect(paperOf(page)).toBeVisible();
}

/** Presses the button, and answers its picker with a page from the fixtures. */
export async function pickFixture(opener: Locator, name: string) {
  const chooser = opener.page().waitForEvent("filechooser");
  await opener.click();
  await (await chooser).setFiles(`test/fixtures/pages/${name}`);
}

export async function photographPage(page: Page, fixture = "two-columns.jpg") {
  await pickFixture(
    page.getByRole("button", { name: "Photograph a page" }),
    fixture,
  );
  await expect(paperOf(page)).toBeVisible();
}

/** A place on screen, given in fractions of an element. */
export async function pointIn(
  element: Locator,
  x = 0.5,
  y = 0.5,
): Promise<Point> {
  const box = (await element.boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Drags the mouse through points on screen. One point alone is a tap. */
export async function drag(page: Page, [first, ...rest]: Point[]) {
  await page.mouse.move(first!.x, first!.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

/** Sends all the strokes at once, so that a busy machine cannot leave a pause between two. */
export async function write(
  page: Page,
  strokes: Point[][],
  pointerType: "mouse" | "pen" = "mouse",
) {
  const input = await page.context().newCDPSession(page);
  const send = (
    type: "mousePressed" | "mouseMoved" | "mouseReleased",
    at: Point,
  ) =>
    input.send("Input.dispatchMouseEvent", {
      type,
      ...at,
      pointerType,
      button: "left",
      clickCount: 1,
    });
  await Promise.all(
    strokes.flatMap((points) => [
      ...points.map((at, index) =>
        send(index === 0 ? "mousePressed" : "mouseMoved", at),
      ),
      send("mouseReleased", points.at(-1)!),
    ]),
  );
}

/** Each call says which fingers are on the screen, and where. */
export async function touchScreenOf(page: Page) {
  const input = await page.context().newCDPSession(page);
  return (
    type: "touchStart" | "touchMove" | "touchEnd",
    fingers: Point[] = [],
  ) =>
    input.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map((at, id) => ({ ...at, id })),
    });
}

export function expectStrokes(page: Page, count: number) {
  const strokesShown = () =>
    paperOf(page)
      .locator("path[fill=none]")
      .evaluateAll(
        (paths) =>
          paths.flatMap((path) => path.getAttribute("d")?.match(/M/g) ?? [])
            .length,
      );
  return expect.poll(strokesShown, { timeout: 30_000 }).toBe(count);
}

/** The page's ink as another of the student's devices gets it. */
export async function syncedInk(device: Account, pageId: string) {
  await device.sync.run();
  return readPageInk(device.store, pageId);
}
