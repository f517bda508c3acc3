import type { Page } from "@playwright/test";
import { newPage } from "@/shared/notebook/records";
import { createStudent, openAs } from "./support/accounts";
import { drag, expectStrokes, pointIn, touchScreenOf } from "./support/canvas";
import { expect, test } from "./support/test";

const TEXT = String.raw`Önce kökü bul: \(x=\frac{3}{4}\)`;

async function openPageWithNote(page: Page) {
  const student = await createStudent();
  await student.device.store.write([
    { kind: "notebookPage", id: "page", fields: newPage(new Date()) },
    {
      kind: "mentorNote",
      id: "page~note",
      fields: {
        pageId: "page",
        questionRegion: null,
        text: TEXT,
        x: 100,
        y: 100,
        collapsed: true,
      },
    },
  ]);
  await student.device.sync.run();
  await openAs(page, student, "/app/pages/page");
  return page.getByRole("button", { name: "Mentor note" });
}

test("a note is dragged without opening or drawing, and stays where it was put", async ({
  page,
}) => {
  const note = await openPageWithNote(page);
  const to = { x: 300, y: 500 };
  const isThere = { x: expect.closeTo(to.x, 0), y: expect.closeTo(to.y, 0) };
  await drag(page, [await pointIn(note), { x: 100, y: 220 }, to]);
  await expect.poll(() => pointIn(note)).toEqual(isThere);
  await expect(page.getByRole("button", { name: "Undo" })).toBeEnabled();
  await expect(note).toHaveAttribute("aria-expanded", "false");
  await expectStrokes(page, 0);

  await page.reload();
  await expect.poll(() => pointIn(note)).toEqual(isThere);
});

test("a note opens within the screen with its formula typeset, moves under a finger, and closes", async ({
  newDevice,
}) => {
  const page = await newDevice({ hasTouch: true });
  const note = await openPageWithNote(page);
  const touch = await touchScreenOf(page);
  async function slideBy(x: number, y: number) {
    const from = await pointIn(note);
    await touch("touchStart", [from]);
    for (const share of [0.2, 0.6, 1])
      await touch("touchMove", [
        { x: from.x + share * x, y: from.y + share * y },
      ]);
    await expect
      .poll(async () => (await pointIn(note)).y)
      .toBeCloseTo(from.y + y, 0);
    // A finger lifted at speed is a fling, and Chromium spends the next tap on stopping it.
    await page.waitForTimeout(300);
    await touch("touchEnd");
  }

  await slideBy(290, 100);
  await note.tap();
  await expect(page.getByText("Önce kökü bul")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("frac")).toBeHidden();
  await slideBy(-40, 150);
  await note.tap();
  await expect(page.getByText("Önce kökü bul")).toBeHidden();
});
