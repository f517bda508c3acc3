import { expect, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";
import { readMistakes } from "@/lib/mistakes/groups";
import type { Account } from "@/lib/sync/account";
import { joinMistakes, type Mistake } from "@/shared/mistakes/mistake";
import { isCut } from "@/shared/mistakes/picture";
import { press } from "./controls";

export const card = (page: Page, number: number) =>
  page.getByRole("button", { name: `Question ${number} ·` });

/** Taps the questions with these printed numbers, then the button. */
export async function addQuestions(page: Page, ...numbers: number[]) {
  for (const number of numbers) {
    await page
      .getByRole("checkbox", { name: `Question ${number}`, exact: true })
      // The backend's first page also starts its worker.
      .click({ timeout: 60_000 });
  }
  await press(page, "Add wrong to mistake notebook");
  await expect(page.getByRole("dialog")).toContainText("added");
}

export async function leavePage(page: Page) {
  await press(page, "Close");
  await press(page, "Back");
}

export function expectPictures(within: Page | Locator, count: number) {
  const loaded = () =>
    within
      .getByRole("img", { name: "Picture of the question" })
      .evaluateAll(
        (images: HTMLImageElement[]) =>
          images.filter((image) => image.naturalWidth > 0).length,
      );
  return expect.poll(loaded, { timeout: 30_000 }).toBe(count);
}

/** The notebook as another of the student's devices gets it. */
export async function syncedMistakes(device: Account) {
  await device.sync.run();
  return joinMistakes(await readMistakes(device.store), null);
}

/** Waits until the server has this many mistakes with their crops cut, and gives each with its image. */
export async function syncedCrops(device: Account, count: number) {
  let crops: (Mistake & { image: Uint8Array })[] = [];
  await expect(async () => {
    const mistakes = await syncedMistakes(device);
    expect(mistakes.map(({ pictures }) => pictures.every(isCut))).toEqual(
      Array(count).fill(true),
    );
    crops = await Promise.all(
      mistakes.map(async (mistake) => ({
        ...mistake,
        image: await device.files.bytes(mistake.imagePath),
      })),
    );
  }).toPass({ timeout: 60_000 });
  return crops;
}

/** The fraction of an image that is dark. A transparent pixel counts as dark. */
export async function darkShare(image: Uint8Array) {
  const pixels = await sharp(image).flatten().greyscale().raw().toBuffer();
  return pixels.filter((value) => value < 128).length / pixels.length;
}
