import type { Page } from "@playwright/test";
import sharp from "sharp";
import { intersectionOverUnion } from "@/shared/geometry/box";
import { pageFixture } from "@/test/support/files";
import { openAsNewStudent } from "./support/accounts";
import { press } from "./support/controls";
import { addQuestions, leavePage, syncedCrops } from "./support/mistakes";
import { expect, goOffline, test } from "./support/test";

const clean = () => sharp(pageFixture("two-columns.jpg"));

async function transparentPng() {
  const { data: ink, info } = await clean()
    .greyscale()
    .negate()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Buffer.alloc(4 * ink.length);
  ink.forEach((alpha, at) => (pixels[4 * at + 3] = alpha));
  return sharp(pixels, {
    raw: { width: info.width, height: info.height, channels: 4 },
  })
    .png()
    .toBuffer();
}

const awkwardPhotos = {
  "sideways.jpg": () =>
    clean().rotate(-90).withMetadata({ orientation: 6 }).toBuffer(),
  "soru.HEIC": async () => pageFixture("two-columns.heic"),
  "transparent.png": transparentPng,
  "48-megapixels.jpg": () => clean().resize({ height: 8240 }).toBuffer(),
};

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Photograph a page");
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

/** The mean difference in grey, from 0 to 255, at a size where lines of text can be told apart. */
async function difference(...images: [Uint8Array, Uint8Array]) {
  const [a, b] = await Promise.all(
    images.map((image) =>
      sharp(image).resize(24, 24, { fit: "fill" }).greyscale().raw().toBuffer(),
    ),
  );
  return (
    a!.reduce((sum, value, at) => sum + Math.abs(value - b![at]!), 0) /
    a!.length
  );
}

for (const [name, make] of Object.entries(awkwardPhotos)) {
  test(`${name} gives the same crop as a clean JPEG`, async ({ page }) => {
    const student = await openAsNewStudent(page);
    await choose(page, "clean.jpg", pageFixture("two-columns.jpg"));
    await addQuestions(page, 5, 6);
    await leavePage(page);
    await choose(page, name, await make());
    await addQuestions(page, 5);

    const [awkward, same, another] = await syncedCrops(student.device, 3);
    expect(
      intersectionOverUnion(awkward!.pictures[0]!.box, same!.pictures[0]!.box),
    ).toBeGreaterThan(0.93);
    expect(await difference(awkward!.image, same!.image)).toBeLessThan(
      (await difference(another!.image, same!.image)) / 3,
    );
  });
}

test("a file that cannot be used gets a message that names the cause", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await goOffline(page);
  const pdf = Buffer.concat([
    Buffer.from("%PDF-1.7"),
    Buffer.alloc(15 * 1024 * 1024),
  ]);
  const refusals: [string, Buffer, string][] = [
    ["notes.jpg", Buffer.from("alışveriş listesi"), "not a photo or a PDF"],
    [
      "torn.jpg",
      pageFixture("two-columns.jpg").subarray(0, 40),
      "photo is damaged",
    ],
    ["book.pdf", pdf, "over 15 MB"],
    [
      "soru.HEIC",
      pageFixture("two-columns.heic"),
      "needs a connection to open HEIC",
    ],
  ];
  for (const [name, bytes, message] of refusals) {
    await choose(page, name, bytes);
    await expect(page.getByText(message)).toBeVisible();
  }
});
