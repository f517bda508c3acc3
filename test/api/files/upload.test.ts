import sharp from "sharp";
import { afterAll, describe, expect, test, vi } from "vitest";
import { files } from "@/drizzle/schema/files";
import * as disk from "@/server/disk";
import { loadAttachment } from "@/server/files/attachment";
import { isFile } from "@/server/files/store";
import { fileLimits, fileRoutes } from "@/shared/files/routes";
import { download, pageFixture, upload } from "@/test/support/files";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);
const student = await server.student();

const page = pageFixture("two-columns.jpg");
const pdf = pageFixture("two-pages.pdf");
const padded = (bytes: Buffer, size: number) => Buffer.concat([bytes], size);
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "white" } });

async function stored(bytes: Uint8Array): Promise<Buffer> {
  return download(student, (await upload(student, bytes)).id);
}

/** The largest difference in grey between two pictures, each shrunk to 40 × 56. */
async function difference(...pictures: [Buffer, Buffer]): Promise<number> {
  const [a, b] = await Promise.all(
    pictures.map((picture) =>
      sharp(picture)
        .resize(40, 56, { fit: "fill" })
        .greyscale()
        .raw()
        .toBuffer(),
    ),
  );
  return Math.max(...a!.map((grey, at) => Math.abs(grey - b![at]!)));
}

describe("a photo comes back as the same upright, opaque JPEG", () => {
  test.each([
    [
      "sideways",
      () => sharp(page).rotate(-90).withMetadata({ orientation: 6 }).toBuffer(),
    ],
    ["HEIC", async () => pageFixture("two-columns.heic")],
    ["transparent PNG", () => sharp(page).unflatten().png().toBuffer()],
    ["WebP", () => sharp(page).webp({ effort: 0 }).toBuffer()],
    ["48 MP", () => sharp(page).resize(5830).toBuffer()],
  ])("%s", async (_name, make) => {
    const jpeg = await stored(await make());
    const { format, width, height, orientation } = await sharp(jpeg).metadata();
    expect({ format, orientation }).toEqual({ format: "jpeg" });
    expect(height).toBeLessThanOrEqual(fileLimits.storedSide);
    expect(height / width).toBeCloseTo(1.413, 2);
    expect(await difference(jpeg, page)).toBeLessThan(20);
  });
});

test("a photo loses its location", async () => {
  const located = await sharp(page)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 0/1 30/1" } })
    .toBuffer();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  expect((await sharp(await stored(located)).metadata()).exif).toBeUndefined();
});

test("a PDF comes back unchanged, as a download that cannot run", async () => {
  const file = await upload(student, pdf);
  expect(file).toEqual({ id: expect.any(String), type: "pdf", pages: 2 });
  const response = await student.open(fileRoutes.download, { params: file });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition": expect.stringMatching(/^attachment/),
    "content-security-policy": "default-src 'none'; sandbox",
    "x-content-type-options": "nosniff",
  });
  expect(pdf.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

describe("a refusal names its cause", () => {
  test.each([
    [
      "11 pages",
      "pdf_too_many_pages",
      async () => pageFixture("eleven-pages.pdf"),
    ],
    ["a password", "pdf_locked", async () => pageFixture("locked.pdf")],
    ["half a PDF", "pdf_broken", async () => pdf.subarray(0, 9000)],
    [
      "a PDF just over 15 MB",
      "pdf_too_large",
      async () => padded(pdf, fileLimits.pdfBytes + 1),
    ],
    ["half a JPEG", "image_broken", async () => page.subarray(0, 9000)],
    [
      "a photo over 30 MB",
      "image_too_large",
      async () => padded(page, fileLimits.imageBytes + 1),
    ],
    [
      "81 megapixels",
      "image_too_large",
      () => blank(9000, 9000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
    ["text", "file_unsupported", async () => Buffer.from("soru 1")],
    ["nothing", "file_unsupported", async () => Buffer.alloc(0)],
    [
      "SVG",
      "file_unsupported",
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
  ])("%s: %s", async (_name, code, make) => {
    await expect(upload(student, await make())).rejects.toMatchObject({ code });
  });

  test("a PDF that is cut off at the upload limit", async () => {
    const huge = padded(pdf, fileLimits.imageBytes + 1);
    await expect(
      upload(student, huge, undefined, "Deneme.PDF"),
    ).rejects.toMatchObject({ code: "pdf_too_large" });
  });

  test("a form without a file, or with an unusable id", async () => {
    await expect(student.call(fileRoutes.upload)).rejects.toMatchObject({
      code: "file_missing",
    });
    await expect(upload(student, page, "../x")).rejects.toMatchObject({
      code: "invalid_input",
    });
  });
});

test("repeats of an upload, even at the same time, leave the first file", async () => {
  const replies = await Promise.all(
    [1, 2, 3].map(() => upload(student, pdf, "twice")),
  );
  replies.push(await upload(student, page, "twice"));
  expect(replies).toEqual(
    Array(4).fill({ id: "twice", type: "pdf", pages: 2 }),
  );
});

test("an id names a file within one account only", async () => {
  const other = await server.student();
  await upload(student, pdf, "mine");
  await expect(download(other, "mine")).rejects.toThrow("404");
  await expect(
    loadAttachment(server.context, other.user.id, "mine"),
  ).rejects.toMatchObject({ code: "not_found" });

  expect(await upload(other, page, "mine")).toMatchObject({ type: "image" });
  expect(pdf.equals(await download(student, "mine"))).toBe(true);
});

test("a full account takes no new file, and still confirms an old one", async () => {
  const full = await server.student();
  await upload(full, page, "old");
  await server.db
    .update(files)
    .set({ size: 2 ** 30 })
    .where(isFile(full.user.id, "old"));
  const [row] = await server.db
    .select()
    .from(files)
    .where(isFile(full.user.id, "old"));
  const copies = fileLimits.accountBytes / 2 ** 30 - 1;
  await server.db.insert(files).values(
    Array.from({ length: copies }, (_, copy) => ({
      ...row!,
      id: `copy-${copy}`,
    })),
  );

  await expect(upload(full, page)).rejects.toMatchObject({
    code: "storage_full",
  });
  expect(await upload(full, page, "old")).toMatchObject({ id: "old" });
});

describe("an attachment for the mentor", () => {
  test("holds every page of a PDF, with its text", async () => {
    const { id } = await upload(student, pdf);
    const { pages } = await loadAttachment(
      server.context,
      student.user.id,
      id,
      { longSide: 900 },
    );
    expect(pages).toMatchObject([
      {
        height: 900,
        text: expect.stringContaining("işleminin sonucu kaçtır?"),
      },
      { height: 900, text: expect.stringContaining("Kasabanın tek saatçisi") },
    ]);
  });

  test.each([
    ["a PDF", pdf, /^4\.\sBir kaptaki[^]*olur\?/],
    ["a photo", page, /^$/],
  ])("can be one question of %s", async (_name, bytes, text) => {
    const { id } = await upload(student, bytes);
    const box = { x: 0.52, y: 0.1, w: 0.6, h: 0.15 };
    const { pages } = await loadAttachment(
      server.context,
      student.user.id,
      id,
      { page: 1, box },
    );
    expect(pages).toMatchObject([{ text: expect.stringMatching(text) }]);
    const { width, height } = await sharp(pages[0]!.jpeg).metadata();
    expect(width / height).toBeCloseTo(0.49 / (0.17 * 1.413), 1);
  });
});

test.skipIf(server.context.settings.DATABASE_URL)(
  "an upload is put off while the embedded database's disk is nearly full",
  async () => {
    vi.spyOn(disk, "freeBytes").mockResolvedValueOnce(100e6);
    await expect(upload(student, page)).rejects.toMatchObject({ status: 503 });
    expect(await upload(student, page)).toMatchObject({ type: "image" });
  },
);
