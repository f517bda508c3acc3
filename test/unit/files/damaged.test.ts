import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { withPdf } from "@/server/files/pdf";
import { readTextLayer } from "@/server/files/pdf-text";
import { prepareUpload } from "@/server/files/prepare";
import { pageFixture } from "@/test/support/files";

const folder = await mkdtemp(join(tmpdir(), "sorudas-test-"));
afterAll(() => rm(folder, { recursive: true }));
const small = sharp(pageFixture("two-columns.jpg")).resize(120);

async function outcomeOf(bytes: Buffer): Promise<string> {
  const path = join(folder, "upload");
  await writeFile(path, bytes);
  const { type, content } = await prepareUpload(path);
  if (type === "image") return (await sharp(content).metadata()).format;
  const { text } = await withPdf(content, ({ withPage }) =>
    withPage(1, readTextLayer),
  );
  // PostgreSQL can store neither of these.
  return text.includes("\0") || !text.isWellFormed() ? "unstorable" : "pdf";
}

test.each([
  ["PDF", async () => pageFixture("two-columns.pdf")],
  ["JPEG", () => small.clone().jpeg().toBuffer()],
  ["PNG", () => small.clone().png().toBuffer()],
])(
  "a damaged %s is opened or refused with a cause, and the next file is unharmed",
  async (_name, make) => {
    const whole = await make();
    const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 30,
      size: "max",
    });
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const bytes = Buffer.from(whole);
        for (const [at, value] of changes) bytes[at] = value;
        expect(await outcomeOf(bytes).catch(({ code }) => code)).toMatch(
          /^(jpeg|pdf|pdf_\w+|image_\w+|file_unsupported)$/,
        );
      }),
      { seed: 1, numRuns: 40 },
    );
    expect(await outcomeOf(whole)).toMatch(/^(jpeg|pdf)$/);
  },
);
